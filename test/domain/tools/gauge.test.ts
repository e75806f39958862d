import { calculateGaugeCount } from '@/domain/tools/gauge';

test('22 stitches per 10 cm over 50 cm is 110', () => {
  expect(calculateGaugeCount({ swatchCount: 22, swatchSizeCm: 10, targetSizeCm: 50 })).toBe(110);
});

test('swatchCount may be fractional', () => {
  expect(calculateGaugeCount({ swatchCount: 22.5, swatchSizeCm: 10, targetSizeCm: 40 })).toBe(90);
});

test('19 stitches per 4 in over 10 in rounds 47.5 up to 48', () => {
  expect(calculateGaugeCount({ swatchCount: 19, swatchSizeCm: 4 * 2.54, targetSizeCm: 10 * 2.54 })).toBe(48);
});
