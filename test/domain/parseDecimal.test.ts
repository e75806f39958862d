import { parseDecimal } from '@/domain/parseDecimal';

test.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  ['.5', 0.5],
  ['2.', 2],
  [' 1.5 ', 1.5],
  ['１．５', 1.5],
  ['1。5', 1.5],
  ['1,200', 1200],
  ['1,200.5', 1200.5],
  ['1 200', 1200],
  ['0,125', 0.125],
])('parses "%s" as %d with a decimal point locale', (text, expectedValue) => {
  expect(parseDecimal(text, '.').value).toBe(expectedValue);
});

test.each([
  ['1,200', 1.2],
  ['1.5', 1.5],
  ['0.125', 0.125],
  ['1 200,5', 1200.5],
])('parses "%s" as %d with a decimal comma locale', (text, expectedValue) => {
  expect(parseDecimal(text, ',').value).toBe(expectedValue);
});

test('reports "1.200" as ambiguous with a decimal comma locale', () => {
  expect(parseDecimal('1.200', ',').error).toBe('ambiguousNumber');
});

test.each(['', '.', '1e3', '12abc', '1.2.3', '0x10', 'Infinity', '10²', '1½', '1 2'])(
  'rejects "%s"',
  (text) => {
    expect(parseDecimal(text, '.').error).toBe('notANumber');
  },
);
