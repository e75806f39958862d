import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';

interface SectionProps {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View>
      <View className="min-h-11 flex-row items-center gap-3">
        <AppText role="heading" variant="label" tone="muted" className="shrink">
          {title}
        </AppText>
        <View className="h-px flex-1 bg-border" />
        {action}
      </View>
      <View className="gap-3">{children}</View>
    </View>
  );
}
