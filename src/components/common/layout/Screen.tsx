import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/styles/theme';

interface ScreenProps {
  children: ReactNode;
  background?: 'background' | 'surface';
}

/** Applies the top and side insets. Scrolling content applies the bottom inset with useContentPadding. */
export function Screen({ children, background = 'background' }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View
      className={clsx('flex-1', background === 'surface' ? 'bg-surface' : 'bg-background')}
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {children}
    </View>
  );
}

/** Returns the padding of a screen's scrolling content, whose end must clear the home bar. */
export function useContentPadding(): Pick<ViewStyle, 'paddingHorizontal' | 'paddingBottom'> {
  const insets = useSafeAreaInsets();
  return { paddingHorizontal: SPACING.screen, paddingBottom: insets.bottom + SPACING.section };
}
