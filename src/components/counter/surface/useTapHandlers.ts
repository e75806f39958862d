import { useRef } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';

const MAX_TAP_DISTANCE = 24;

/**
 * Returns Pressable props that call `onTap` for a press, unless its touch moved more than MAX_TAP_DISTANCE.
 * Pressable alone reports a press for any touch that ends inside it, however far the touch has moved.
 */
export function useTapHandlers(onTap: () => void): PressableProps {
  const touchRef = useRef<{ startX: number; startY: number; isSwipe: boolean }>(null);

  // onPressIn cannot supply the start position: it is called again when a touch re-enters the Pressable.
  function handleTouchCapture({ nativeEvent }: GestureResponderEvent): boolean {
    touchRef.current = { startX: nativeEvent.pageX, startY: nativeEvent.pageY, isSwipe: false };
    return false;
  }

  function handlePressMove({ nativeEvent }: GestureResponderEvent): void {
    const touch = touchRef.current;
    if (!touch) return;

    const distance = Math.hypot(nativeEvent.pageX - touch.startX, nativeEvent.pageY - touch.startY);
    if (distance > MAX_TAP_DISTANCE) touch.isSwipe = true;
  }

  function handlePress(): void {
    if (!touchRef.current?.isSwipe) onTap();
  }

  // Called after handlePress. A screen reader presses without a touch, so isSwipe must not outlast its touch.
  function handleTouchEnd(): void {
    touchRef.current = null;
  }

  return {
    onStartShouldSetResponderCapture: handleTouchCapture,
    onPressMove: handlePressMove,
    onPress: handlePress,
    onTouchEnd: handleTouchEnd,
    onTouchCancel: handleTouchEnd,
  };
}
