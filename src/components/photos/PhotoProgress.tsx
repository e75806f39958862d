import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ProgressFill } from '@/components/common/content/ProgressFill';
import { useTheme } from '@/providers/ThemeProvider';

interface PhotoProgressProps {
  label: string;
  percent: number;
}

export function PhotoProgress({ label, percent }: PhotoProgressProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-live="polite"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="overflow-hidden rounded-field bg-tint"
    >
      <ProgressFill percent={percent} tone="tint-strong" />
      <View className="flex-row items-center gap-2.5 px-3.5 py-3">
        <ActivityIndicator aria-hidden color={colors.primary} />
        <AppText variant="note" isTabular className="flex-1">
          {label}
        </AppText>
      </View>
    </View>
  );
}
