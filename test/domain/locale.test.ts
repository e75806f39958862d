import { resolveLanguage, resolveUnitSystem } from '@/domain/locale';

import { createDeviceLocaleFixture } from '../fixtures/records';

test.each([
  ['Hant', 'CN', 'zhHant'],
  ['Hans', 'HK', 'zhHans'],
  [null, 'TW', 'zhHant'],
  [null, 'MO', 'zhHant'],
  [null, 'SG', 'zhHans'],
])(
  'Chinese with script %s and region %s resolves to %s',
  (languageScriptCode, languageRegionCode, expectedLanguage) => {
    const languages = [{ languageCode: 'zh', languageScriptCode, languageRegionCode }];

    expect(resolveLanguage('auto', createDeviceLocaleFixture({ languages }))).toBe(expectedLanguage);
  },
);

test.each([
  [['de', 'zh', 'en'], 'zhHans'],
  [['de', 'en', 'zh'], 'en'],
  [['de'], 'en'],
])('the preference list %j resolves to %s', (languageCodes, expectedLanguage) => {
  const languages = languageCodes.map((languageCode) => ({ languageCode }));

  expect(resolveLanguage('auto', createDeviceLocaleFixture({ languages }))).toBe(expectedLanguage);
});

test.each([
  ['auto', 'us', 'us'],
  ['auto', 'uk', 'metric'],
  ['auto', null, 'metric'],
  ['metric', 'us', 'metric'],
])(
  'unit setting %s with measurementSystem %s resolves to %s',
  (setting, measurementSystem, expectedSystem) => {
    expect(resolveUnitSystem(setting, createDeviceLocaleFixture({ measurementSystem }))).toBe(expectedSystem);
  },
);
