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
      className="min-h-16 w-[97%] max-w-[358px] flex-row items-center gap-2 self-start rounded-r-card border-y border-r border-border bg-surface py-1.5 pl-4 pr-3"
      style={SHADOWS.panel}
    >
      {children}
    </View>
  );
}
