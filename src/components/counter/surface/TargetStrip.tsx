import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ProgressFill } from '@/components/common/content/ProgressFill';
import { calculateTargetPercent } from '@/domain/counter/progress';
import type { Counter } from '@/domain/schemas/counter';

export const TARGET_STRIP_HEIGHT = 32;

interface TargetStripProps {
  counter: Counter;
}

/** Has the same height with and without a target, so that setting one does not move the tap zones. */
export function TargetStrip({ counter }: TargetStripProps): ReactNode {
  const { t } = useTranslation();
  const percent = calculateTargetPercent([counter]);

  return (
    <View className="justify-center bg-background" style={{ height: TARGET_STRIP_HEIGHT }}>
      {percent === null ? (
        <AppText
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={1.4}
          numberOfLines={1}
          className="px-4"
        >
          {t('counter.noTargetHint')}
        </AppText>
      ) : (
        <>
          <ProgressFill
            percent={percent}
            tone="tint-strong"
            endRadius={percent === 100 ? 0 : TARGET_STRIP_HEIGHT / 2}
          />
          <View className="flex-row justify-between px-4">
            <AppText variant="label" isTabular maxFontSizeMultiplier={1.4}>
              {t('counter.fraction', { value: counter.value, total: counter.target })}
            </AppText>
            <AppText variant="label" isTabular maxFontSizeMultiplier={1.4}>{`${percent}%`}</AppText>
          </View>
        </>
      )}
    </View>
  );
}
