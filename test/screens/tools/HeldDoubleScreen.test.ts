import { screen } from '@testing-library/react-native';

import { createYarnFixture } from '../../fixtures/records';
import { fillFields } from '../../support/interactions';
import { pickStashYarn, renderToolScreen, US_UNIT_TABLES } from '../../support/toolScreens';

test('a stash yarn of 210 m/25 g with 400 m/100 g gives 271 m/100 g', async () => {
  await renderToolScreen('Held double', {
    yarns: [createYarnFixture({ gramsPerSkein: 25, lengthPerSkeinM: 210 })],
  });

  await pickStashYarn('First strand', 'Moss Merino');
  await fillFields({ 'Second strand': '400' });

  expect(screen.getByText('271 m/100 g')).toBeVisible();
});

test('the weight class of lengths typed in yards is estimated from meters', async () => {
  await renderToolScreen('Held double', US_UNIT_TABLES);

  await fillFields({ 'First strand': '440', 'Second strand': '440' });

  expect(screen.getByText('220 yd/100 g')).toBeVisible();
  expect(screen.getByText('About Worsted weight')).toBeVisible();
});

describe('with strands of 470 and 848 m/100 g', () => {
  beforeEach(async () => {
    await renderToolScreen('Held double');
    await fillFields({ 'First strand': '470', 'Second strand': '848' });
  });

  test('a finished weight of 380 g splits into 244.5 g and 135.5 g', async () => {
    await fillFields({ 'Finished weight': '380' });

    expect(screen.getByText('244.5 g')).toBeVisible();
    expect(screen.getByText('135.5 g')).toBeVisible();
  });

  test('an invalid finished weight keeps the combined length', async () => {
    await fillFields({ 'Finished weight': '-5' });

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number above 0.');
    expect(screen.getByText('302.4 m/100 g')).toBeVisible();
  });
});
