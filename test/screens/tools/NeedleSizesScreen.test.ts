import { screen, within } from '@testing-library/react-native';

import { fillFields, selectOption } from '../../support/interactions';
import { renderToolScreen } from '../../support/toolScreens';

function getOutputText(text) {
  return within(screen.getByTestId('calculator-output')).getByText(text);
}

beforeEach(() => renderToolScreen('Needle sizes'));

test('the table lists all 29 diameters', () => {
  expect(screen.getAllByText(/^[\d.]+ mm$/)).toHaveLength(29);
});

test('a metric size shows its US size', async () => {
  await fillFields({ 'Metric size': '3.75' });

  expect(getOutputText('US 5')).toBeVisible();
});

test('a US size of zeros shows its diameter', async () => {
  await selectOption('US to metric');
  await fillFields({ 'US size': '000' });

  expect(getOutputText('1.5 mm')).toBeVisible();
});

test('a size with no match shows its neighbors', async () => {
  await fillFields({ 'Metric size': '4.25' });

  expect(getOutputText(/No exact match/)).toBeVisible();
  expect(getOutputText('US 6')).toBeVisible();
  expect(getOutputText('US 7')).toBeVisible();
});
