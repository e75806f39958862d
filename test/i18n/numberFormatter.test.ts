import { createI18n } from '@/i18n/createI18n';
import { createNumberFormatter } from '@/i18n/numberFormatter';

function formatValue(methodName, value, options = {}) {
  const formatter = createNumberFormatter({
    languageTag: 'en',
    unitSystem: 'metric',
    currencySymbol: '$',
    t: createI18n('en').t,
    ...options,
  });
  return formatter[methodName](value).replaceAll('\u00A0', ' ');
}

test.each([
  ['formatGrams', 200, '200 g'],
  ['formatGrams', -12, '−12 g'],
  ['formatGrams', -0.01, '0 g'],
  ['formatLength', 1120.84, '1,120.8 m'],
  ['formatMoney', 4.475, '$4.48'],
  ['formatMoney', -1200, '−$1,200.00'],
  ['formatNeedle', 2.25, '2.25 mm (US 1)'],
  ['formatNeedle', 7, '7 mm'],
  ['formatDuration', 45, '45 min'],
  ['formatDuration', 59.6, '1 h'],
  ['formatDuration', 1120, '18 h 40 min'],
])('%s(%d) is "%s"', (methodName, value, expectedText) => {
  expect(formatValue(methodName, value)).toBe(expectedText);
});

test.each([
  ['formatLength', 400, '437.4 yd'],
  ['formatSize', 104, '40.9 in'],
  ['formatGrams', 100, '100 g'],
])('%s(%d) in US units is "%s"', (methodName, value, expectedText) => {
  expect(formatValue(methodName, value, { unitSystem: 'us' })).toBe(expectedText);
});

test('a currency symbol that ends in a letter is followed by a space', () => {
  expect(formatValue('formatMoney', 8, { currencySymbol: 'CHF' })).toBe('CHF 8.00');
});
