export type UnitSystem = 'metric' | 'us';

/** The size of each unit in the metric unit that records store: m, cm or g. */
const METRIC_FACTORS = { m: 1, yd: 0.9144, cm: 1, in: 2.54, g: 1, oz: 28.3495 } as const;

export type Unit = keyof typeof METRIC_FACTORS;

/** Units for yarn length. */
export const LENGTH_UNITS = { metric: 'm', us: 'yd' } as const;
/** Units for fabric dimensions. */
export const SIZE_UNITS = { metric: 'cm', us: 'in' } as const;

export function convertToMetric(value: number, unit: Unit): number {
  return value * METRIC_FACTORS[unit];
}

export function convertFromMetric(metricValue: number, unit: Unit): number {
  return metricValue / METRIC_FACTORS[unit];
}
