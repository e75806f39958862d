import { screen } from '@testing-library/react-native';

import { createUsageFixture, createYarnFixture } from '../fixtures/records';
import { fillFields, openTab, pressButton } from '../support/interactions';
import { renderProjectScreen } from '../support/projectScreens';

test('logging 150 g of a 200 g yarn leaves 50 g and 200 m', async () => {
  await renderProjectScreen({ yarns: [createYarnFixture()] });

  await pressButton('Add yarn used');
  await pressButton('Moss Merino');
  await fillFields({ 'Grams used': '150' });
  await pressButton('Save');
  await pressButton('Back');
  await openTab('Stash');

  expect(screen.getByText('50 g · 200 m')).toBeVisible();
});

test('deleting the project restores 200 g', async () => {
  await renderProjectScreen({
    yarns: [createYarnFixture()],
    yarnUsages: [createUsageFixture({ gramsUsed: 150 })],
  });

  await pressButton('More');
  await pressButton('Delete project');
  await pressButton('Delete');
  await openTab('Stash');

  expect(screen.getByText('200 g · 800 m')).toBeVisible();
});
