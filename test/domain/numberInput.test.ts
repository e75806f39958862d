import { createNumberInput } from '@/domain/numberInput';
import { moneySchema, quantitySchema } from '@/domain/schemas/fields';

const yardOptions = { decimalSeparator: '.', unit: 'yd' };

test('unchanged text keeps storedValue', () => {
  const { schema } = createNumberInput(quantitySchema, { ...yardOptions, storedValue: 400 });

  expect(schema.parse('437.4')).toBe(400);
});

test('220 yd reads back as 220', () => {
  const storedValue = createNumberInput(quantitySchema, yardOptions).schema.parse('220');

  expect(createNumberInput(quantitySchema, { ...yardOptions, storedValue }).initialText).toBe('220');
});

test('initialText uses the decimal separator and no grouping', () => {
  const { initialText } = createNumberInput(moneySchema, {
    decimalSeparator: ',',
    storedValue: 1200.5,
    isMoney: true,
  });

  expect(initialText).toBe('1200,50');
});

test.each([
  [' ', null],
  ['0', 0],
])('an optional field parses "%s" as %s', (text, expectedValue) => {
  expect(createNumberInput(moneySchema.nullable(), { decimalSeparator: '.' }).schema.parse(text)).toBe(
    expectedValue,
  );
});

test('the maximum is reported in the unit of the field', () => {
  const { schema } = createNumberInput(quantitySchema, { decimalSeparator: '.', unit: 'in' });

  expect(schema.safeParse('500000').error.issues).toMatchObject([{ code: 'too_big', maximum: 393_700 }]);
});
