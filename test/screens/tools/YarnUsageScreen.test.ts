import { screen } from '@testing-library/react-native';

import { createProjectFixture, createUsageFixture, createYarnFixture } from '../../fixtures/records';
import { fillFields, pressButton, selectOption } from '../../support/interactions';
import { pickStashYarn, renderToolScreen, US_UNIT_TABLES } from '../../support/toolScreens';

const SWATCH_AND_TARGET = { 'Swatch weight': '5', 'Target width': '50', 'Target height': '60' };

async function renderWithStashYarn(gramsUsed) {
  await renderToolScreen('Yarn usage', {
    yarns: [createYarnFixture()],
    projects: [createProjectFixture()],
    yarnUsages: [createUsageFixture({ gramsUsed })],
  });
  await fillFields(SWATCH_AND_TARGET);
  await pickStashYarn('Your yarn', 'Moss Merino');
}

test('5 g of a 400 m/100 g yarn over 10 × 10 cm is 600 m for 50 × 60 cm', async () => {
  await renderToolScreen('Yarn usage');

  await fillFields({ ...SWATCH_AND_TARGET, 'Grams per skein': '100', 'Length per skein': '400' });

  expect(screen.getByText('600 m')).toBeVisible();
});

test('a swatch given by length needs no yarn label', async () => {
  await renderToolScreen('Yarn usage', US_UNIT_TABLES);

  await selectOption('By length');
  await fillFields({ 'Yarn in the swatch': '20', 'Target width': '20', 'Target height': '24' });

  expect(screen.getByText('600 yd')).toBeVisible();
});

test('a stash yarn gives grams and skeins', async () => {
  await renderWithStashYarn(10);

  expect(screen.getByText('150 g')).toBeVisible();
  expect(screen.getByText('1.5')).toBeVisible();
});

test.each([
  [10, 'You have enough, with 40 g to spare.'],
  [50, 'You have just enough, with nothing to spare.'],
  [170, 'You are 120 g short. Get 2 more skeins.'],
])('with gramsUsed=%d of 200 g the coverage is "%s"', async (gramsUsed, expectedMessage) => {
  await renderWithStashYarn(gramsUsed);

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('removing the stash yarn makes the label fields required', async () => {
  await renderWithStashYarn(10);

  await pressButton('Remove Moss Merino');

  expect(screen.getByText('Still needed: Grams per skein, Length per skein')).toBeVisible();
});
