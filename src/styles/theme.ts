import tokens from './tokens.json';

export type ColorScheme = keyof typeof tokens.colors;
export type Palette = typeof tokens.colors.light;
export type ColorToken = keyof Palette;

export const PALETTES: Record<ColorScheme, Palette> = tokens.colors;
export const SIZES = tokens.size;
export const SPACING = tokens.spacing;
export const TYPOGRAPHY = tokens.typography;

/** The color of artwork for a yarn or project that has none. */
export const DEFAULT_YARN_COLOR = tokens.colors.light.progress;
export const MOTION_DURATION_MS = 200;

export const SHADOWS = {
  panel: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.08)' },
  floating: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.22)' },
} as const;
