import { roundToDecimals } from '@/domain/numbers';

test.each([
  [0.5 * 8.95, 2, 4.48],
  [1.005, 2, 1.01],
  [-4.475, 2, -4.48],
  [33.4 + 33.3 + 33.3, 2, 100],
])('roundToDecimals(%d, %d) is %d', (value, decimalCount, expectedValue) => {
  expect(roundToDecimals(value, decimalCount)).toBe(expectedValue);
});

test('roundToDecimals never returns -0', () => {
  expect(roundToDecimals(-0.01, 1)).toBe(0);
});
