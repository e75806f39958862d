import { createI18n, TRANSLATIONS } from '@/i18n/createI18n';

/** Maps each key path to the sorted placeholders of its text. */
function collectPlaceholders(translations, keyPrefix = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, [...new Set(value.match(/{{\w+}}/g))].sort()]]
      : collectPlaceholders(value, `${keyPrefix}${key}.`),
  );
}

test.each(['zhHans', 'zhHant'])('%s has the keys and placeholders of English', (language) => {
  expect(Object.fromEntries(collectPlaceholders(TRANSLATIONS[language]))).toEqual(
    Object.fromEntries(collectPlaceholders(TRANSLATIONS.en)),
  );
});

test('a name that contains i18next syntax stays text', () => {
  const name = '{{count}} $t(common.save) <b> & $&';

  expect(createI18n('en').t('common.deleteTitle', { name, count: 2 })).toBe(`Delete ${name}?`);
});

describe('without Intl.PluralRules, as in Hermes', () => {
  beforeAll(() => {
    delete Intl.PluralRules;
  });

  test.each([
    ['en', 1, '1 entry'],
    ['en', 2, '2 entries'],
    ['zhHans', 1, '1 条记录'],
    ['zhHant', 2, '2 筆紀錄'],
  ])('%s pluralizes count %d as "%s"', (language, count, expectedText) => {
    expect(createI18n(language).t('time.entryCount', { count })).toBe(expectedText);
  });
});
