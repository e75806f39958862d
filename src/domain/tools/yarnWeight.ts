import { roundToDecimals } from '../numbers';
import type { WeightClass, Yarn } from '../schemas/yarn';
import { convertGramsToMeters } from '../stash/balance';

export type Skein = Pick<Yarn, 'gramsPerSkein' | 'lengthPerSkeinM'>;

/** Ordered from thinnest to thickest. No standard defines these bounds, so they give only an estimate. */
export const WEIGHT_CLASS_BOUNDS: { weightClass: WeightClass; minMetersPer100Grams: number }[] = [
  { weightClass: 'lace', minMetersPer100Grams: 600 },
  { weightClass: 'fingering', minMetersPer100Grams: 360 },
  { weightClass: 'sport', minMetersPer100Grams: 270 },
  { weightClass: 'dk', minMetersPer100Grams: 215 },
  { weightClass: 'worsted', minMetersPer100Grams: 180 },
  { weightClass: 'aran', minMetersPer100Grams: 135 },
  { weightClass: 'bulky', minMetersPer100Grams: 90 },
  { weightClass: 'superBulky', minMetersPer100Grams: 0 },
];

export function calculateMetersPer100Grams(skein: Skein): number {
  return convertGramsToMeters(100, skein);
}

export function estimateWeightClass(metersPer100Grams: number): WeightClass {
  const roundedMeters = roundToDecimals(metersPer100Grams, 1);
  const bound = WEIGHT_CLASS_BOUNDS.find(({ minMetersPer100Grams }) => roundedMeters >= minMetersPer100Grams);
  return bound?.weightClass ?? 'other';
}
