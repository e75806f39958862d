import { createUsageForm } from '@/domain/projects/usageForm';

const storedAmount = { gramsUsed: 150, lengthUsedM: 600 };

function parseUsage(values, options = {}) {
  const { schema, initialValues } = createUsageForm({
    skein: { gramsPerSkein: 100, lengthPerSkeinM: 400 },
    availableGrams: 200,
    isEditing: false,
    initialMode: 'grams',
    decimalSeparator: '.',
    lengthUnit: 'm',
    ...options,
  });
  return schema.safeParse({ ...initialValues, ...values });
}

test('the length is calculated from the grams', () => {
  expect(parseUsage({ grams: '62' }).data.totalAmount).toEqual({ gramsUsed: 62, lengthUsedM: 248 });
});

test('a length override leaves the grams unchanged', () => {
  expect(parseUsage({ grams: '62', lengthOverride: '300' }).data.totalAmount).toEqual({
    gramsUsed: 62,
    lengthUsedM: 300,
  });
});

test('1.15 skeins of 100 g are 115 g', () => {
  expect(parseUsage({ mode: 'skeins', skeins: '1.15' }).data.totalAmount.gramsUsed).toBe(115);
});

test('6 unopened skeins and 34 g left of ten skeins are 366 g used', () => {
  const { data } = parseUsage(
    { mode: 'leftover', scaleGrams: '34', unopenedSkeins: '6' },
    { availableGrams: 1000 },
  );

  expect(data.totalAmount.gramsUsed).toBe(366);
});

test.each([
  ['34', 166],
  ['60', 140],
])('a leftover of %s g replaces a 150 g usage with %d g', (scaleGrams, expectedGrams) => {
  expect(parseUsage({ mode: 'leftover', scaleGrams }, { storedAmount }).data.totalAmount.gramsUsed).toBe(
    expectedGrams,
  );
});

test('a leftover above availableGrams is reported at scaleGrams', () => {
  expect(parseUsage({ mode: 'leftover', scaleGrams: '201' }).error.issues).toMatchObject([
    { path: ['scaleGrams'], params: { reason: 'leftoverTooLarge', limit: 200 } },
  ]);
});

test('new grams add to storedAmount', () => {
  expect(parseUsage({ grams: '20' }, { storedAmount }).data.totalAmount).toEqual({
    gramsUsed: 170,
    lengthUsedM: 680,
  });
});

test('editing the grams recalculates a length that was not overridden', () => {
  expect(parseUsage({ grams: '160' }, { storedAmount, isEditing: true }).data.totalAmount.lengthUsedM).toBe(
    640,
  );
});

test('editing the grams keeps an overridden length', () => {
  const options = { storedAmount: { gramsUsed: 150, lengthUsedM: 555 }, isEditing: true };

  expect(parseUsage({ grams: '160' }, options).data.totalAmount.lengthUsedM).toBe(555);
});

test('the fields of another mode are ignored', () => {
  expect(parseUsage({ grams: '10', skeins: 'abc' }).success).toBe(true);
});
