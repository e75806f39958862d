import { createYarnForm } from '@/domain/stash/yarnForm';

import { createYarnFixture } from '../../fixtures/records';

const { schema, initialValues, switchLengthUnit } = createYarnForm({
  yarn: createYarnFixture({ lengthPerSkeinM: 400 }),
  fiberParts: [],
  lengthUnit: 'yd',
  decimalSeparator: '.',
});

function parseForm(changes) {
  return schema.safeParse({ ...initialValues, ...changes });
}

test('400 m opened and saved in yards is still 400', () => {
  expect(parseForm({}).data.lengthPerSkeinM).toBe(400);
});

test('a typed 220 yd is stored unrounded', () => {
  expect(parseForm({ skeinLength: { amount: '220', unit: 'yd' } }).data.lengthPerSkeinM).toBeCloseTo(
    201.168,
    9,
  );
});

test('switchLengthUnit converts the stored length', () => {
  expect(switchLengthUnit({ amount: '437.4', unit: 'yd' })).toEqual({ amount: '400', unit: 'm' });
});

test('switchLengthUnit keeps a typed amount', () => {
  expect(switchLengthUnit({ amount: '220', unit: 'm' })).toEqual({ amount: '220', unit: 'yd' });
});

test.each([
  ['7f9b63', '#7F9B63'],
  [' #abc ', '#AABBCC'],
  [' ', null],
])('color text %j is stored as %j', (colorHex, expectedColorHex) => {
  expect(parseForm({ colorHex }).data.colorHex).toBe(expectedColorHex);
});

test.each([
  ['', null],
  ['0', 0],
])('price text %j is stored as %j', (pricePerSkein, expectedPrice) => {
  expect(parseForm({ pricePerSkein }).data.pricePerSkein).toBe(expectedPrice);
});

test.each([
  [{ name: ' ' }, ['name']],
  [{ name: 'x'.repeat(101) }, ['name']],
  [{ colorHex: 'green' }, ['colorHex']],
  [{ gramsPerSkein: '0' }, ['gramsPerSkein']],
  [{ skeinLength: { amount: '', unit: 'm' } }, ['skeinLength', 'amount']],
  [{ skeinCount: '1.005' }, ['skeinCount']],
  [{ pricePerSkein: '-1' }, ['pricePerSkein']],
])('%j is rejected at %j', (changes, expectedPath) => {
  expect(parseForm(changes).error.issues).toMatchObject([{ path: expectedPath }]);
});
