import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/domain/locale';

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();

  return {
    languages: locales,
    measurementSystem: locales[0].measurementSystem,
    decimalSeparator: locales[0].decimalSeparator === ',' ? ',' : '.',
    uses24HourClock: getCalendars()[0].uses24hourClock ?? false,
  };
}
