import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { MOTION_DURATION_MS, TYPOGRAPHY } from '@/styles/theme';

const SIGN_COLUMN_WIDTH = 68;
const SIGN_SIZE = 44;
/** The advance width of a tabular Figtree Bold digit, as a fraction of the font size, rounded up. */
const DIGIT_ADVANCE_EM = 0.66;
const ROLL_DISTANCE = 22;

interface CountReadoutProps {
  value: number;
  step: number;
  height: number;
}

/** The count between its two signs. The number rolls up when it increases and down when it decreases. */
export function CountReadout({ value, step, height }: CountReadoutProps): ReactNode {
  const { width } = useSafeAreaFrame();
  const previousValueRef = useRef(value);
  const rollOffset = useSharedValue(0);
  const rollStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.6 * Math.abs(rollOffset.get()),
    transform: [{ translateY: rollOffset.get() * ROLL_DISTANCE }],
  }));

  useLayoutEffect(() => {
    const direction = Math.sign(value - previousValueRef.current);
    previousValueRef.current = value;
    rollOffset.set(
      withSequence(withTiming(direction, { duration: 0 }), withTiming(0, { duration: MOTION_DURATION_MS })),
    );
  }, [value, rollOffset]);

  const widthLimitedSize = (width - 2 * SIGN_COLUMN_WIDTH) / (String(value).length * DIGIT_ADVANCE_EM);
  const heightLimitedSize = (height * TYPOGRAPHY.counter.fontSize) / TYPOGRAPHY.counter.lineHeight;
  const fontSize = Math.floor(Math.min(widthLimitedSize, heightLimitedSize));

  function renderSign(icon: LucideIcon): ReactNode {
    return (
      <View aria-hidden className="items-center" style={{ width: SIGN_COLUMN_WIDTH }}>
        <Icon icon={icon} tone="primary" size={SIGN_SIZE} />
        {step > 1 && (
          <AppText variant="metric" tone="primary" className="absolute top-full">
            {step}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <View pointerEvents="none" className="flex-row items-center justify-between" style={{ height }}>
      {renderSign(Minus)}
      <Animated.View style={rollStyle}>
        <AppText
          testID="count"
          variant="metric"
          isTabular
          allowFontScaling={false}
          style={{ fontSize, lineHeight: height }}
        >
          {value}
        </AppText>
      </Animated.View>
      {renderSign(Plus)}
    </View>
  );
}
