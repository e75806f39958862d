import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, Pressable, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { CountDirection } from '@/domain/counter/counting';
import { useTheme } from '@/providers/ThemeProvider';
import { MOTION_DURATION_MS } from '@/styles/theme';

const MAX_TAP_DISTANCE = 24;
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
  const touchRef = useRef<{ startX: number; startY: number; isSwipe: boolean }>(null);
  const flashOpacity = useSharedValue(0);
  const flashStyle = useAnimatedStyle(() => ({ opacity: flashOpacity.get() }));

  function handlePressIn({ nativeEvent }: GestureResponderEvent): void {
    touchRef.current = { startX: nativeEvent.pageX, startY: nativeEvent.pageY, isSwipe: false };
  }

  // Pressable reports a press for any touch that ends inside it, however far the touch has moved.
  function handlePressMove({ nativeEvent }: GestureResponderEvent): void {
    const touch = touchRef.current;
    if (
      touch &&
      Math.hypot(nativeEvent.pageX - touch.startX, nativeEvent.pageY - touch.startY) > MAX_TAP_DISTANCE
    ) {
      touch.isSwipe = true;
    }
  }

  function handlePress(event: GestureResponderEvent): void {
    // A screen reader activates the zone without a touch.
    if (touchRef.current) handlePressMove(event);
    const isSwipe = touchRef.current?.isSwipe;
    touchRef.current = null;
    if (isSwipe) return;

    onCount(direction);
    flashOpacity.set(
      withSequence(withTiming(1, { duration: 0 }), withTiming(0, { duration: MOTION_DURATION_MS })),
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={t(`counter.${direction}`, { step })}
      onPressIn={handlePressIn}
      onPressMove={handlePressMove}
      onPress={handlePress}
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
