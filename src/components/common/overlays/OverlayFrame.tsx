import { NavigationContext } from '@react-navigation/native';
import { clsx } from 'clsx';
import { type ReactNode, use, useEffect, useId, useSyncExternalStore } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useOverlayStack } from '@/providers/OverlayProvider';
import { MOTION_DURATION_MS } from '@/styles/theme';

/** Returns whether the screen that opened the overlay has focus. True outside a navigator. */
function useOwnerFocus(): boolean {
  const navigation = use(NavigationContext);

  function subscribeToFocus(onChange: () => void): () => void {
    const removeFocusListener = navigation?.addListener('focus', onChange);
    const removeBlurListener = navigation?.addListener('blur', onChange);
    return () => {
      removeFocusListener?.();
      removeBlurListener?.();
    };
  }

  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}

interface OverlayFrameProps {
  label: string;
  /** The distance in points from which the content rises. */
  entryOffset: number;
  onClose: () => void;
  children: ReactNode;
}

/**
 * The behavior that Sheet and Dialog share: scrim, entry animation, keyboard avoidance and Android Back. It is
 * hidden, with its state intact, while another screen covers the one that opened it.
 */
export function OverlayFrame({ label, entryOffset, onClose, children }: OverlayFrameProps): ReactNode {
  const overlayId = useId();
  const insets = useSafeAreaInsets();
  const { topOverlayId, registerOverlay } = useOverlayStack();
  const isVisible = useOwnerFocus();
  const isTopOverlay = topOverlayId === overlayId;
  const entryProgress = useSharedValue(0);

  useEffect(
    () => (isVisible ? registerOverlay(overlayId) : undefined),
    [isVisible, overlayId, registerOverlay],
  );
  useEffect(() => {
    entryProgress.set(withTiming(1, { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [entryProgress]);
  useAndroidBack(isTopOverlay, onClose);

  const scrimStyle = useAnimatedStyle(() => ({ opacity: entryProgress.get() }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - entryProgress.get()) * entryOffset }],
  }));

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-hidden={!isTopOverlay}
      onAccessibilityEscape={onClose}
      className={clsx('absolute inset-0 overflow-hidden', !isVisible && 'hidden')}
    >
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          className="flex-1 bg-black/55"
        />
      </Animated.View>
      {/* The keyboard covers the bottom inset, which the content already includes. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={{ flex: 1 }}
      >
        <Animated.View pointerEvents="box-none" style={[{ flex: 1, paddingTop: insets.top }, contentStyle]}>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}
