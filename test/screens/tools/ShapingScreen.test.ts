import { screen } from '@testing-library/react-native';

import { fillFields, selectOption } from '../../support/interactions';
import { renderToolScreen } from '../../support/toolScreens';

async function enterDecrease(stitchText, changeText) {
  await selectOption('Decrease');
  await fillFields({ 'Stitches now': stitchText, 'Decrease by': changeText });
}

beforeEach(() => renderToolScreen('Increase / decrease'));

test('a decrease shows the instruction, the final count and the interval', async () => {
  await enterDecrease('50', '8');

  expect(screen.getByText('[(K4, k2tog) 3 times, k5, k2tog] 2 times.')).toBeVisible();
  expect(screen.getByText('42')).toBeVisible();
  expect(screen.getByText('6–7')).toBeVisible();
});

test('selecting Flat rewrites the instruction', async () => {
  await fillFields({ 'Stitches now': '48', 'Increase by': '12' });

  await selectOption('Flat');

  expect(screen.getByText('K2, (M1, k4) 11 times, M1, k2.')).toBeVisible();
});

test('decreasing by the whole stitch count shows a field message', async () => {
  await enterDecrease('10', '10');

  expect(screen.getByRole('alert')).toHaveTextContent('Decrease by fewer stitches than you have now.');
});

test('a fractional stitch count shows a field message', async () => {
  await enterDecrease('10.5', '2');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number.');
});

test('decreasing by more than half suggests two rounds', async () => {
  await enterDecrease('10', '6');

  expect(screen.getByText(/over two rounds: 3 in the first, then 3/)).toBeVisible();
});

test('more increases than stitches suggests two rows', async () => {
  await selectOption('Flat');
  await fillFields({ 'Stitches now': '10', 'Increase by': '15' });

  expect(screen.getByText(/over two rows: 7 in the first, then 8/)).toBeVisible();
});

test('a truncated diagram states the total stitch count', async () => {
  await enterDecrease('99999', '33333');

  expect(screen.getByText(/^The first \d+ of 66,666 stitches$/)).toBeVisible();
});
