import { screen } from '@testing-library/react-native';

import {
  createCostLineFixture,
  createProjectFixture,
  createTimeEntryFixture,
  createUsageFixture,
  createYarnFixture,
} from '../../fixtures/records';
import { fillFields, pressButton } from '../../support/interactions';
import { renderProjectScreen } from '../../support/projectScreens';

const projects = [createProjectFixture({ estimatedValue: 100 })];

test('an estimated value gives the difference and its hourly rate', async () => {
  await renderProjectScreen({
    yarns: [createYarnFixture({ pricePerSkein: 24 })],
    yarnUsages: [createUsageFixture({ gramsUsed: 150 })],
    costLines: [createCostLineFixture({ amount: 4 })],
    timeEntries: [createTimeEntryFixture({ minutes: 240 })],
  });

  await pressButton('Estimated value');
  await fillFields({ 'What the finished piece is worth': '100' });
  await pressButton('Save');

  expect(screen.getByText('+$60.00')).toBeVisible();
  expect(screen.getByText('$15.00 per hour knitted')).toBeVisible();
});

test('a cost above the value gives a negative difference', async () => {
  await renderProjectScreen({ projects, costLines: [createCostLineFixture({ amount: 130 })] });

  expect(screen.getByText('−$30.00')).toBeVisible();
});

test('a yarn without a price is named', async () => {
  await renderProjectScreen({ yarns: [createYarnFixture()], yarnUsages: [createUsageFixture()] });

  expect(screen.getByText('Moss Merino has no price, so it is not in the total.')).toBeVisible();
});

test.each([
  ['a stash yarn', 'yarn-1', { 'Price per skein': '24' }],
  ['a deleted yarn', null, { 'Cost of the 150 g used': '36' }],
])('Add price includes %s in the total', async (_description, yarnId, textByLabel) => {
  await renderProjectScreen({
    projects,
    yarns: [createYarnFixture()],
    yarnUsages: [createUsageFixture({ yarnId })],
  });

  await pressButton('Add price');
  await fillFields(textByLabel);
  await pressButton('Save');

  expect(screen.getByText('+$64.00')).toBeVisible();
});
