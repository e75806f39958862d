import { screen } from '@testing-library/react-native';

import { createYarnFixture } from '../fixtures/records';
import { getTab, openTab, selectOption } from '../support/interactions';
import { renderApp } from '../support/renderApp';

beforeEach(async () => {
  await renderApp({ yarns: [createYarnFixture({ name: 'Moss Merino' })] });
  await openTab('Settings');
  await selectOption('繁體中文');
});

test('tabs and labels switch to Traditional Chinese', () => {
  for (const tabName of ['毛線庫', '作品', '工具', '設定']) expect(getTab(tabName)).toBeVisible();
  expect(screen.getByText('貨幣符號')).toBeVisible();
});

test('the yarn name is not translated', async () => {
  await openTab('毛線庫');

  expect(screen.getByText('Moss Merino')).toBeVisible();
});
