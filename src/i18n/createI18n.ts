import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/domain/schemas/settings';

import { en } from './en';
import { zhHans } from './zhHans';
import { zhHant } from './zhHant';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGE_TAGS: Record<Language, string> = { en: 'en', zhHans: 'zh-Hans', zhHant: 'zh-Hant' };

export const TRANSLATIONS: Record<Language, typeof en> = { en, zhHans, zhHant };

export function createI18n(language: Language): i18n {
  const languageTag = LANGUAGE_TAGS[language];
  const instance = createInstance();
  // With bundled resources and initAsync: false, init completes before it returns.
  void instance.init({
    lng: languageTag,
    fallbackLng: false,
    resources: { [languageTag]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
