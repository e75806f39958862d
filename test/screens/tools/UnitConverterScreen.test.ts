import { screen } from '@testing-library/react-native';

import { createDeviceLocaleFixture } from '../../fixtures/records';
import { fillFields } from '../../support/interactions';
import { renderToolScreen } from '../../support/toolScreens';

test.each([
  ['400', 'Meters', '437.4', 'Yards'],
  ['220', 'Yards', '201.2', 'Meters'],
  ['10', 'Centimeters', '3.9', 'Inches'],
  ['4', 'Inches', '10.2', 'Centimeters'],
  ['100', 'Grams', '3.5', 'Ounces'],
  ['2', 'Ounces', '56.7', 'Grams'],
])('%s in %s shows %s in %s', async (text, sourceLabel, expectedText, resultLabel) => {
  await renderToolScreen('Units');

  await fillFields({ [sourceLabel]: text });

  expect(screen.getByLabelText(resultLabel)).toHaveDisplayValue(expectedText);
});

test('invalid text shows a field message and clears the other field', async () => {
  await renderToolScreen('Units');

  await fillFields({ Meters: '400', Yards: '12abc' });

  expect(screen.getByRole('alert')).toHaveTextContent('Use digits only, like 12 or 1.5.');
  expect(screen.getByLabelText('Meters')).toHaveDisplayValue('');
});

test('the converted text uses the decimal separator of the device', async () => {
  const getDeviceLocale = () => createDeviceLocaleFixture({ decimalSeparator: ',' });
  await renderToolScreen('Units', {}, { getDeviceLocale });

  await fillFields({ Inches: '1,5' });

  expect(screen.getByLabelText('Centimeters')).toHaveDisplayValue('3,8');
});
