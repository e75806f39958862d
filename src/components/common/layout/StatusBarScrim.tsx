import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { useTheme } from '@/providers/ThemeProvider';

const FADE_HEIGHT = 36;

/** Fades a cover into the background color, which keeps the status bar legible over any photo. */
export function StatusBarScrim(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const gradientId = useId();

  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute inset-x-0 top-0"
      style={{ height: insets.top + FADE_HEIGHT }}
    >
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.background} stopOpacity={0.9} />
            <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
