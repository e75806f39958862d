import { roundToDecimals } from '../numbers';
import type { Skein } from './yarnWeight';

interface YarnEstimateInput {
  swatchLengthM: number;
  swatchAreaCm2: number;
  pieceAreaCm2: number;
}

export interface YarnAmount {
  grams: number;
  skeinCount: number;
}

export type StashCoverage =
  | { kind: 'exact' }
  | { kind: 'surplus'; grams: number }
  | { kind: 'shortfall'; grams: number; wholeSkeinCount: number };

export function estimateYarnLength({
  swatchLengthM,
  swatchAreaCm2,
  pieceAreaCm2,
}: YarnEstimateInput): number {
  return (pieceAreaCm2 * swatchLengthM) / swatchAreaCm2;
}

export function calculateYarnAmount(lengthM: number, skein: Skein): YarnAmount {
  const skeinCount = lengthM / skein.lengthPerSkeinM;
  return { grams: skeinCount * skein.gramsPerSkein, skeinCount };
}

/** Treats a negative `remainingGrams` as 0. */
export function calculateStashCoverage(
  requiredGrams: number,
  remainingGrams: number,
  skein: Skein,
): StashCoverage {
  // The difference is rounded as it is displayed, so that a shortfall never reads "0 g".
  const surplusGrams = roundToDecimals(Math.max(remainingGrams, 0) - requiredGrams, 1);
  if (surplusGrams === 0) return { kind: 'exact' };
  if (surplusGrams > 0) return { kind: 'surplus', grams: surplusGrams };

  const skeinCount = roundToDecimals(-surplusGrams / skein.gramsPerSkein, 7);
  return { kind: 'shortfall', grams: -surplusGrams, wholeSkeinCount: Math.ceil(skeinCount) };
}
