import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { CountDirection } from '@/domain/counter/counting';
import { useTheme } from '@/providers/ThemeProvider';
import { MOTION_DURATION_MS } from '@/styles/theme';

import { useTapHandlers } from './useTapHandlers';

const ZONE_CLASSES = {
  decrement: 'w-[37%] bg-surface active:bg-background',
  increment: 'w-[63%] bg-tint active:bg-tint-strong',
} as const;

interface TapZoneProps {
  direction: CountDirection;
  step: number;
  onCount: (direction: CountDirection) => void;
  onLongPress: () => void;
}

export function TapZone({ direction, step, onCount, onLongPress }: TapZoneProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const flashOpacity = useSharedValue(0);
  const flashStyle = useAnimatedStyle(() => ({ opacity: flashOpacity.get() }));

  const tapHandlers = useTapHandlers(() => {
    onCount(direction);
    flashOpacity.set(
      withSequence(withTiming(1, { duration: 0 }), withTiming(0, { duration: MOTION_DURATION_MS })),
    );
  });

  return (
    <Pressable
      role="button"
      aria-label={t(`counter.${direction}`, { step })}
      {...tapHandlers}
      onLongPress={() => onLongPress()}
      className={ZONE_CLASSES[direction]}
    >
      <Animated.View
        pointerEvents="none"
        style={[StyleSheet.absoluteFill, { backgroundColor: colors['tint-strong'] }, flashStyle]}
      />
    </Pressable>
  );
}
