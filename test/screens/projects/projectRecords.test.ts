import { screen } from '@testing-library/react-native';

import {
  createCostLineFixture,
  createMeasurementFixture,
  createSettingsFixture,
  createUsageFixture,
  createYarnFixture,
} from '../../fixtures/records';
import { fillFields, pressButton } from '../../support/interactions';
import { renderProjectScreen } from '../../support/projectScreens';

test.each([
  ['yarnUsages', 'Moss Merino', createUsageFixture()],
  ['measurements', 'Chest', createMeasurementFixture()],
  ['costLines', 'Buttons', createCostLineFixture()],
])('Undo restores a row deleted from %s', async (tableName, rowName, record) => {
  const { repository } = await renderProjectScreen({ yarns: [createYarnFixture()], [tableName]: [record] });
  await pressButton(rowName);
  await pressButton('Delete');
  expect(repository.loadDatabase()[tableName]).toEqual([]);

  await pressButton('Undo');

  expect(repository.loadDatabase()[tableName]).toEqual([record]);
});

test('a measurement typed in inches is stored in centimeters', async () => {
  const { repository } = await renderProjectScreen({ settings: createSettingsFixture({ unitSystem: 'us' }) });
  await pressButton('Add measurement');

  await fillFields({ Label: 'Chest', Size: '40' });
  await pressButton('Save');

  expect(repository.loadDatabase().measurements).toMatchObject([{ label: 'Chest', valueCm: 101.6 }]);
});

test('a failed write keeps the sheet open with its text', async () => {
  const { repository } = await renderProjectScreen();
  await pressButton('Add cost');
  await fillFields({ Label: 'Buttons', Amount: '6.5' });
  repository.isFailing = true;

  await pressButton('Save');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('6.5');
});

test('closing an edited sheet asks first', async () => {
  await renderProjectScreen();
  await pressButton('Add cost');
  await fillFields({ Label: 'Buttons' });

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('an open sheet hides the screen from screen readers', async () => {
  await renderProjectScreen();

  await pressButton('Add cost');

  expect(screen.queryByRole('button', { name: 'Mark finished' })).toBeNull();
});
