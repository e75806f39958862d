import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/controls/IconButton';

// These limits leave room for the focused field between the header and the bar.
const MAX_FONT_SCALE = 1.3;
const SHORT_WINDOW_HEIGHT = 640;

interface KeyboardResultBarProps {
  summary: string | undefined;
  detail: string | undefined;
  onHeightChange: (height: number) => void;
}

/** Repeats the result on top of the keyboard, which may cover the result card. */
export function KeyboardResultBar({ summary, detail, onHeightChange }: KeyboardResultBarProps): ReactNode {
  const { t } = useTranslation();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;

  return (
    <KeyboardStickyView style={{ position: 'absolute', left: 0, right: 0, bottom: 0 }}>
      <View
        testID="keyboard-result-bar"
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
        className="min-h-[52px] flex-row items-center gap-2 border-t border-progress bg-surface pl-4 pr-1"
      >
        <View className="flex-1 py-2">
          {summary !== undefined && (
            <AppText
              variant={isShortWindow ? 'label' : 'heading'}
              numberOfLines={isShortWindow ? 3 : 4}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {summary}
            </AppText>
          )}
          {detail !== undefined && (
            <AppText variant="caption" tone="muted" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {detail}
            </AppText>
          )}
        </View>
        <IconButton
          icon={ChevronDown}
          label={t('tools.calculator.hideKeyboard')}
          onPress={() => Keyboard.dismiss()}
        />
      </View>
    </KeyboardStickyView>
  );
}
