import type { TextTone } from '../AppText';

interface ControlStyle {
  containerClass: string;
  tone: TextTone;
}

export const CONTROL_VARIANTS = {
  primary: { containerClass: 'border border-primary bg-primary', tone: 'on-primary' },
  secondary: { containerClass: 'border border-tint-strong bg-tint-strong', tone: 'foreground' },
  tint: { containerClass: 'border border-tint bg-tint', tone: 'foreground' },
  outline: { containerClass: 'border border-border bg-surface', tone: 'foreground' },
  danger: { containerClass: 'border border-danger bg-danger', tone: 'on-primary' },
  dangerTint: { containerClass: 'border border-danger-tint bg-danger-tint', tone: 'danger' },
  plain: { containerClass: '', tone: 'foreground' },
} as const satisfies Record<string, ControlStyle>;

export type ControlVariant = keyof typeof CONTROL_VARIANTS;
