import { screen } from '@testing-library/react-native';

import { createYarnFixture } from '../fixtures/records';
import { openTab, selectOption } from '../support/interactions';
import { renderApp } from '../support/renderApp';

test('US units display 400 m as 437.4 yd without changing the record', async () => {
  const yarn = createYarnFixture({ lengthPerSkeinM: 400, skeinCount: 1 });
  const { repository } = await renderApp({ yarns: [yarn] });

  await openTab('Settings');
  await selectOption('US');
  await openTab('Stash');

  expect(screen.getByText('100 g · 437.4 yd')).toBeVisible();
  expect(repository.loadDatabase().yarns).toEqual([yarn]);
});
