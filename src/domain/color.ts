import * as z from 'zod';

import { colorHexSchema } from './schemas/fields';

export const YARN_COLOR_PRESETS = [
  { name: 'snow', colorHex: '#FFFFFF' },
  { name: 'oat', colorHex: '#EADFCB' },
  { name: 'camel', colorHex: '#B8926A' },
  { name: 'walnut', colorHex: '#6B4A35' },
  { name: 'stone', colorHex: '#9A9C98' },
  { name: 'charcoal', colorHex: '#2B2D30' },
  { name: 'blush', colorHex: '#E5B3B0' },
  { name: 'rosehip', colorHex: '#B23A42' },
  { name: 'rust', colorHex: '#BC6844' },
  { name: 'mustard', colorHex: '#D6A545' },
  { name: 'moss', colorHex: '#7F9B63' },
  { name: 'forest', colorHex: '#35573F' },
  { name: 'teal', colorHex: '#3F8483' },
  { name: 'sky', colorHex: '#9DBBD6' },
  { name: 'denim', colorHex: '#4A6088' },
  { name: 'navy', colorHex: '#26324F' },
  { name: 'lilac', colorHex: '#B3A2CC' },
  { name: 'plum', colorHex: '#96627D' },
] as const;

/** Parses a typed color of 3 or 6 hex digits, in any case or width and with or without `#`, to `#RRGGBB`. */
export const colorInputSchema = z
  .string()
  .transform((text) => {
    const digits = text.normalize('NFKC').trim().replace(/^#/, '').toUpperCase();
    return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
  })
  .refine((colorHex) => colorHexSchema.safeParse(colorHex).success, { params: { reason: 'invalidColor' } });

/** Returns the red, green and blue channels (0 to 255) of a `#RRGGBB` color. */
export function parseColorChannels(colorHex: string): [number, number, number] {
  const rgb = Number.parseInt(colorHex.slice(1), 16);
  return [rgb >> 16, (rgb >> 8) & 0xff, rgb & 0xff];
}
