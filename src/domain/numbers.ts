const FLOAT_TOLERANCE = 1e-6;

/** Rounds half away from zero and never returns -0. Tolerates float error: 0.5 * 8.95 rounds to 4.48. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  const magnitude = Math.round(Math.abs(value) * factor + FLOAT_TOLERANCE) / factor;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function sumValues<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}
