import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

export function TabHeader({ title, subtitle, action }: TabHeaderProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3 px-4 pb-3 pt-2">
      <View className="flex-1">
        <AppText role="heading" variant="display">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}
