import type { TFunction } from 'i18next';

import { findUsNeedleSize } from '@/domain/needles';
import { roundToDecimals } from '@/domain/numbers';
import { convertFromMetric, LENGTH_UNITS, SIZE_UNITS, type Unit, type UnitSystem } from '@/domain/units';

export interface NumberFormatter {
  formatNumber: (value: number, maxDecimalCount?: 0 | 1 | 2) => string;
  formatGrams: (grams: number) => string;
  /** Formats a yarn length in meters or yards. */
  formatLength: (meters: number) => string;
  /** Formats a fabric dimension in centimeters or inches. */
  formatSize: (centimeters: number) => string;
  formatMoney: (amount: number) => string;
  formatNeedle: (millimeters: number) => string;
  formatDuration: (minutes: number) => string;
}

interface NumberFormatterOptions {
  languageTag: string;
  unitSystem: UnitSystem;
  currencySymbol: string;
  t: TFunction;
}

function getSign(value: number): string {
  return value < 0 ? '−' : '';
}

export function createNumberFormatter({
  languageTag,
  unitSystem,
  currencySymbol,
  t,
}: NumberFormatterOptions): NumberFormatter {
  const decimalFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 2 });
  const moneyFormat = new Intl.NumberFormat(languageTag, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  const currencyPrefix = /[A-Za-z]$/.test(currencySymbol) ? `${currencySymbol}\u00A0` : currencySymbol;

  function formatNumber(value: number, maxDecimalCount = 1): string {
    const roundedValue = roundToDecimals(value, maxDecimalCount);
    return getSign(roundedValue) + decimalFormat.format(Math.abs(roundedValue));
  }

  function formatQuantity(metricValue: number, unit: Unit): string {
    return `${formatNumber(convertFromMetric(metricValue, unit))}\u00A0${unit}`;
  }

  return {
    formatNumber,
    formatGrams: (grams) => formatQuantity(grams, 'g'),
    formatLength: (meters) => formatQuantity(meters, LENGTH_UNITS[unitSystem]),
    formatSize: (centimeters) => formatQuantity(centimeters, SIZE_UNITS[unitSystem]),

    formatMoney(amount) {
      const roundedAmount = roundToDecimals(amount, 2);
      return getSign(roundedAmount) + currencyPrefix + moneyFormat.format(Math.abs(roundedAmount));
    },

    formatNeedle(millimeters) {
      const metricSize = `${formatNumber(millimeters, 2)}\u00A0mm`;
      const usSize = findUsNeedleSize(millimeters);
      return usSize === null ? metricSize : t('common.needleWithUsSize', { metricSize, usSize });
    },

    formatDuration(totalMinutes) {
      const wholeMinutes = Math.round(totalMinutes);
      const hours = formatNumber(Math.floor(wholeMinutes / 60));
      const minutes = wholeMinutes % 60;
      if (wholeMinutes < 60) return t('common.duration.minutes', { minutes });
      return minutes === 0
        ? t('common.duration.hours', { hours })
        : t('common.duration.hoursAndMinutes', { hours, minutes });
    },
  };
}
