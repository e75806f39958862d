import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/providers/ThemeProvider';
import { type ColorToken, MOTION_DURATION_MS } from '@/styles/theme';

interface ProgressFillProps {
  percent: number;
  tone?: ColorToken;
  endRadius?: number;
}

/** Fills its parent from the left, behind the parent's other children. */
export function ProgressFill({ percent, tone = 'tint', endRadius = 0 }: ProgressFillProps): ReactNode {
  const { colors } = useTheme();
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: MOTION_DURATION_MS }),
  }));

  return (
    <Animated.View
      style={[
        { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors[tone] },
        { borderTopRightRadius: endRadius, borderBottomRightRadius: endRadius },
        widthStyle,
      ]}
    />
  );
}
