import { createContext, type ReactNode, useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppState } from 'react-native';

import { type DeviceLocale, resolveLanguage, resolveUnitSystem } from '@/domain/locale';
import type { DecimalSeparator } from '@/domain/parseDecimal';
import type { Settings } from '@/domain/schemas/settings';
import type { UnitSystem } from '@/domain/units';
import { createI18n, LANGUAGE_TAGS } from '@/i18n/createI18n';
import { createDateFormatter, type DateFormatter } from '@/i18n/dateFormatter';
import { createNumberFormatter, type NumberFormatter } from '@/i18n/numberFormatter';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

/** The settings with Auto resolved, and the formatters that follow them. */
interface Locale extends NumberFormatter, DateFormatter {
  languageTag: string;
  unitSystem: UnitSystem;
  decimalSeparator: DecimalSeparator;
  currencySymbol: string;
  collator: Intl.Collator;
}

const LocaleContext = createContext<Locale | null>(null);

function useDeviceLocale(): DeviceLocale {
  const { getDeviceLocale } = useServices();
  const [deviceLocale, setDeviceLocale] = useState(getDeviceLocale);

  // Android keeps the app running while the user changes the language or region in system settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') setDeviceLocale(getDeviceLocale());
    });
    return () => subscription.remove();
  }, [getDeviceLocale]);

  return deviceLocale;
}

interface LocaleProviderProps {
  settings: Settings;
  children: ReactNode;
}

export function LocaleProvider({ settings, children }: LocaleProviderProps): ReactNode {
  const deviceLocale = useDeviceLocale();
  const { decimalSeparator, uses24HourClock } = deviceLocale;
  const { currencySymbol } = settings;
  const language = resolveLanguage(settings.language, deviceLocale);
  const unitSystem = resolveUnitSystem(settings.unitSystem, deviceLocale);

  const i18n = useMemo(() => createI18n(language), [language]);
  const locale = useMemo((): Locale => {
    const languageTag = LANGUAGE_TAGS[language];
    return {
      languageTag,
      unitSystem,
      decimalSeparator,
      currencySymbol,
      collator: new Intl.Collator(languageTag, { numeric: true }),
      ...createNumberFormatter({ languageTag, unitSystem, currencySymbol, t: i18n.t }),
      ...createDateFormatter({ languageTag, uses24HourClock, t: i18n.t }),
    };
  }, [i18n, language, unitSystem, decimalSeparator, currencySymbol, uses24HourClock]);

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  );
}

export function useLocale(): Locale {
  return useRequiredContext(LocaleContext, 'LocaleContext');
}
