import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const PHONE_SIZE = { width: 390, height: 844 };
const MAX_PHONE_WIDTH = 500;
const MIN_NOTCHED_PHONE_HEIGHT = 700;
const NOTCHED_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const STATUS_BAR_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

interface PhoneFrameProps {
  children: ReactNode;
}

/** Supplies a phone's safe area, and limits the app to a phone's size in a wide window. */
export function PhoneFrame({ children }: PhoneFrameProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const isWideWindow = width > MAX_PHONE_WIDTH;
  const size = isWideWindow
    ? { width: PHONE_SIZE.width, height: Math.min(height, PHONE_SIZE.height) }
    : { width, height };
  const insets = size.height >= MIN_NOTCHED_PHONE_HEIGHT ? NOTCHED_INSETS : STATUS_BAR_INSETS;

  return (
    <View style={styles.page}>
      <View style={[size, isWideWindow && styles.phone]}>
        <SafeAreaFrameContext value={{ x: 0, y: 0, ...size }}>
          <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: '#DADDD3',
  },
  phone: { borderRadius: 36, overflow: 'hidden', boxShadow: '0 12px 48px rgba(30, 40, 28, 0.2)' },
});
