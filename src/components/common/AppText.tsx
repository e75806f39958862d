import { clsx } from 'clsx';
import { Children, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

const VARIANTS = {
  display: { sizeClass: 'text-display', font: 'serif', maxScale: 1.4 },
  title: { sizeClass: 'text-title', font: 'serif', maxScale: 1.5 },
  heading: { sizeClass: 'text-heading', font: 'semibold', maxScale: 2 },
  body: { sizeClass: 'text-body', font: 'regular', maxScale: 2 },
  strong: { sizeClass: 'text-body', font: 'semibold', maxScale: 2 },
  label: { sizeClass: 'text-label', font: 'semibold', maxScale: 2 },
  note: { sizeClass: 'text-label', font: 'regular', maxScale: 2 },
  caption: { sizeClass: 'text-caption', font: 'regular', maxScale: 2 },
  tab: { sizeClass: 'text-xs', font: 'semibold', maxScale: 1.3 },
  metric: { sizeClass: 'text-metric', font: 'bold', maxScale: 1.5 },
} as const;

// The bundled fonts have no Han glyphs, and a fallback font would not inherit their weight.
const FONT_CLASSES = {
  regular: { bundled: 'font-body', system: 'font-normal' },
  semibold: { bundled: 'font-body-semibold', system: 'font-semibold' },
  bold: { bundled: 'font-body-bold', system: 'font-bold' },
  serif: { bundled: 'font-display', system: 'font-bold' },
} as const;

const TONE_CLASSES = {
  foreground: 'text-foreground',
  background: 'text-background',
  muted: 'text-muted',
  primary: 'text-primary',
  'on-primary': 'text-on-primary',
  warning: 'text-warning',
  danger: 'text-danger',
} as const;

const HAN_CHARACTER = /[\u3400-\u9FFF]/;
const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export type TextTone = keyof typeof TONE_CLASSES;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: TextTone;
  /** Gives every digit the same width, for a number that changes. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'foreground',
  isTabular = false,
  className,
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const { sizeClass, font, maxScale } = VARIANTS[variant];
  const hasHanText = Children.toArray(children).some(
    (child) => typeof child === 'string' && HAN_CHARACTER.test(child),
  );
  const fontClass = FONT_CLASSES[font][hasHanText ? 'system' : 'bundled'];

  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      className={clsx(sizeClass, fontClass, TONE_CLASSES[tone], className)}
      style={isTabular ? StyleSheet.flatten([TABULAR_STYLE, style]) : style}
      {...textProps}
    >
      {children}
    </Text>
  );
}
