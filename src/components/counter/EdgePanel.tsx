import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SHADOWS } from '@/styles/theme';

interface EdgePanelProps {
  children: ReactNode;
}

/** A panel attached to the left edge of the counter screen. */
export function EdgePanel({ children }: EdgePanelProps): ReactNode {
  return (
    <View
      className="mr-8 min-h-16 flex-row items-center gap-3 self-stretch rounded-r-card border-y border-r border-border bg-surface py-1.5 pl-4 pr-3"
      style={SHADOWS.panel}
    >
      {children}
    </View>
  );
}
