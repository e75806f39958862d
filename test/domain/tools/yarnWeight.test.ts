import { calculateMetersPer100Grams, estimateWeightClass } from '@/domain/tools/yarnWeight';

test('a skein of 210 m and 25 g has 840 m per 100 g', () => {
  expect(calculateMetersPer100Grams({ gramsPerSkein: 25, lengthPerSkeinM: 210 })).toBe(840);
});

test.each([
  [600, 'lace', 'fingering'],
  [360, 'fingering', 'sport'],
  [270, 'sport', 'dk'],
  [215, 'dk', 'worsted'],
  [180, 'worsted', 'aran'],
  [135, 'aran', 'bulky'],
  [90, 'bulky', 'superBulky'],
])('%d m per 100 g is the boundary between %s and %s', (meters, thinnerClass, thickerClass) => {
  expect([meters, meters - 0.1].map(estimateWeightClass)).toEqual([thinnerClass, thickerClass]);
});

test('estimateWeightClass ignores float error at a boundary', () => {
  expect(estimateWeightClass(359.99999999999994)).toBe('fingering');
});
