import { clsx } from 'clsx';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS, SPACING } from '@/styles/theme';

import { AppText } from '../AppText';
import { OverlayFrame } from './OverlayFrame';
import { IconButton } from '../controls/IconButton';
import { FormScrollView } from '../forms/FormScrollView';

const ENTRY_OFFSET = 320;
const DRAG_ACTIVATION_DISTANCE = 12;
const DRAG_CLOSE_DISTANCE = 80;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** IconButtons beside Close. */
  headerActions?: ReactNode;
  /** Stays visible above the keyboard while the content scrolls. */
  footer?: ReactNode;
  /** Gives the sheet a fixed height and no scroll view, for a child that is a list. */
  hasList?: boolean;
}

export function Sheet({
  title,
  onClose,
  children,
  headerActions,
  footer,
  hasList = false,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
      if (translationY > DRAG_CLOSE_DISTANCE) onClose();
    });

  return (
    <OverlayFrame label={title} entryOffset={ENTRY_OFFSET} onClose={onClose}>
      <Animated.View pointerEvents="box-none" style={[{ flex: 1, justifyContent: 'flex-end' }, dragStyle]}>
        <View
          className={clsx('shrink rounded-t-dialog bg-surface', hasList && 'h-[640px]')}
          style={{ paddingBottom: insets.bottom + SPACING.gap }}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="px-4 pb-3 pt-2">
              <View className="mb-2.5 h-1 w-9 self-center rounded-pill bg-border" />
              <View className="flex-row items-center gap-2">
                <AppText role="heading" variant="title" numberOfLines={2} className="min-w-0 flex-1">
                  {title}
                </AppText>
                {headerActions}
                <IconButton icon={X} label={t('common.close')} variant="tint" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {hasList ? (
            children
          ) : (
            <FormScrollView isInOverlay contentStyle={{ paddingHorizontal: SPACING.screen }}>
              {children}
            </FormScrollView>
          )}
          {footer && <View className="px-4 pt-4">{footer}</View>}
        </View>
      </Animated.View>
    </OverlayFrame>
  );
}
