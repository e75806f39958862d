import type { DeviceLocale } from '@/domain/locale';

export function getBrowserLocale(): DeviceLocale {
  const languages = navigator.languages.map((languageTag) => {
    const { language, script, region } = new Intl.Locale(languageTag);
    return { languageCode: language, languageScriptCode: script ?? null, languageRegionCode: region ?? null };
  });
  const timeFormat = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' });

  return {
    languages,
    // A browser exposes no measurement system, so Auto resolves to metric.
    measurementSystem: null,
    decimalSeparator: (1.5).toLocaleString(navigator.language).includes(',') ? ',' : '.',
    uses24HourClock: !timeFormat.resolvedOptions().hour12,
  };
}
