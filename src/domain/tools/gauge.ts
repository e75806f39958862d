import { roundToDecimals } from '../numbers';

/** Stitches over a width, or rows over a height. */
interface GaugeInput {
  swatchCount: number;
  swatchSizeCm: number;
  targetSizeCm: number;
}

export function calculateGaugeCount({ swatchCount, swatchSizeCm, targetSizeCm }: GaugeInput): number {
  return roundToDecimals((targetSizeCm * swatchCount) / swatchSizeCm, 0);
}
