import { screen } from '@testing-library/react-native';

import {
  createCostLineFixture,
  createDeviceLocaleFixture,
  createProjectFixture,
  createYarnFixture,
} from '../../fixtures/records';
import { getTab, openTab, pressButton, selectOption } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

test('Auto units follow a US phone', async () => {
  await renderApp(
    { yarns: [createYarnFixture({ skeinCount: 1 })] },
    { getDeviceLocale: () => createDeviceLocaleFixture({ measurementSystem: 'us' }) },
  );

  expect(screen.getByText('100 g · 437.4 yd')).toBeVisible();
});

test('Auto language follows the phone', async () => {
  const languages = [{ languageCode: 'zh', languageScriptCode: 'Hans', languageRegionCode: 'CN' }];

  await renderApp({}, { getDeviceLocale: () => createDeviceLocaleFixture({ languages }) });

  expect(getTab('毛线库')).toBeVisible();
});

test('the Dark theme applies at once', async () => {
  await renderApp();
  await openTab('Settings');

  await selectOption('Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: 'rgba(235, 240, 230, 1)' });
});

test('the currency symbol applies to amounts', async () => {
  await renderApp({
    projects: [createProjectFixture()],
    costLines: [createCostLineFixture({ amount: 6.5 })],
  });
  await openTab('Settings');

  await pressButton('Currency symbol');
  await selectOption('€');
  await pressButton('Save');
  await openTab('Projects');
  await pressButton('Harbor Cardigan');

  expect(screen.getByRole('button', { name: 'Buttons' })).toHaveTextContent(/€6\.50/);
});
