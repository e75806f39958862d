import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '../controls/Touchable';

const VARIANT_CLASSES = {
  surface: 'border-border bg-surface',
  tint: 'border-tint bg-tint',
  primary: 'border-primary bg-primary',
} as const;

interface CardProps {
  children: ReactNode;
  variant?: keyof typeof VARIANT_CLASSES;
  className?: string;
  onPress?: () => void;
}

export function Card({ children, variant = 'surface', className, onPress }: CardProps): ReactNode {
  const cardClass = clsx('overflow-hidden rounded-card border', VARIANT_CLASSES[variant], className);

  if (!onPress) return <View className={cardClass}>{children}</View>;
  return (
    <Touchable onPress={() => onPress()} className={cardClass}>
      {children}
    </Touchable>
  );
}
