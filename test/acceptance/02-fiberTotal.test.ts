import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/interactions';
import { addFiberRow, renderNewYarnEditor } from '../support/stashScreens';

async function submitIncompleteBlend() {
  const services = await renderNewYarnEditor();
  await addFiberRow(1, 'wool', '70');
  await addFiberRow(2, 'silk', '20');
  await pressButton('Save');
  return services;
}

test('70% wool and 20% silk blocks Save and shows a total of 90%', async () => {
  const { repository } = await submitIncompleteBlend();

  expect(screen.getByText('Total 90%. Add 10% more to save.')).toBeVisible();
  expect(repository.loadDatabase().yarns).toEqual([]);
});

test('adding 10% nylon allows saving', async () => {
  const { repository } = await submitIncompleteBlend();

  await addFiberRow(3, 'nylon', '10');
  await pressButton('Save');

  expect(repository.loadDatabase().fiberParts).toMatchObject([
    { fiber: 'wool', percent: 70 },
    { fiber: 'silk', percent: 20 },
    { fiber: 'nylon', percent: 10 },
  ]);
});
