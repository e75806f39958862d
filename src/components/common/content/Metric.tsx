import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText, type TextTone } from '../AppText';

interface MetricProps {
  value: string;
  caption: string;
  tone?: TextTone;
  className?: string;
}

export function Metric({ value, caption, tone = 'foreground', className }: MetricProps): ReactNode {
  return (
    <View className={clsx('max-w-full gap-0.5', className)}>
      <AppText variant="metric" tone={tone}>
        {value}
      </AppText>
      <AppText variant="caption" tone="muted">
        {caption}
      </AppText>
    </View>
  );
}
