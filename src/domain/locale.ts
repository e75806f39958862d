import type { DecimalSeparator } from './parseDecimal';
import type { Language, Settings } from './schemas/settings';
import type { UnitSystem } from './units';

interface DeviceLanguage {
  languageCode: string | null;
  languageScriptCode: string | null;
  languageRegionCode: string | null;
}

export interface DeviceLocale {
  /** In the user's order of preference. */
  languages: DeviceLanguage[];
  measurementSystem: 'metric' | 'us' | 'uk' | null;
  decimalSeparator: DecimalSeparator;
  uses24HourClock: boolean;
}

const TRADITIONAL_CHINESE_REGIONS = ['TW', 'HK', 'MO'];

function resolveChineseVariant({ languageScriptCode, languageRegionCode }: DeviceLanguage): Language {
  if (languageScriptCode) return languageScriptCode === 'Hant' ? 'zhHant' : 'zhHans';
  // Android reports no script for zh-TW.
  return TRADITIONAL_CHINESE_REGIONS.includes(languageRegionCode ?? '') ? 'zhHant' : 'zhHans';
}

export function resolveLanguage(setting: Settings['language'], deviceLocale: DeviceLocale): Language {
  if (setting !== 'auto') return setting;

  const language = deviceLocale.languages.find(
    ({ languageCode }) => languageCode === 'en' || languageCode === 'zh',
  );
  return language?.languageCode === 'zh' ? resolveChineseVariant(language) : 'en';
}

export function resolveUnitSystem(setting: Settings['unitSystem'], deviceLocale: DeviceLocale): UnitSystem {
  if (setting !== 'auto') return setting;
  return deviceLocale.measurementSystem === 'us' ? 'us' : 'metric';
}
