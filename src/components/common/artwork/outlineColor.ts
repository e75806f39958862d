import { parseColorChannels } from '@/domain/color';

const NEAR_BLACK_CHANNEL_LIMIT = 56;

/** Returns white for a near-black yarn, on which a black outline would be invisible. */
export function getOutlineColor(colorHex: string): string {
  return Math.max(...parseColorChannels(colorHex)) < NEAR_BLACK_CHANNEL_LIMIT ? '#fff' : '#000';
}
