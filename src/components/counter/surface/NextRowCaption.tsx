import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { calculateNextRow } from '@/domain/counter/nextRow';
import type { Counter } from '@/domain/schemas/counter';
import { joinDetails } from '@/i18n/joinDetails';

interface NextRowCaptionProps {
  counter: Counter;
  isCompact: boolean;
}

export function NextRowCaption({ counter, isCompact }: NextRowCaptionProps): ReactNode {
  const { t } = useTranslation();
  const { rowNumber, side, repeat } = calculateNextRow(counter);

  return (
    <View pointerEvents="none" className="items-center px-4">
      {counter.isRowCounter && (
        <AppText variant={isCompact ? 'label' : 'heading'} numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {joinDetails(t('counter.nextRow', { rowNumber }), side && t(`counter.nextSide.${side}`))}
        </AppText>
      )}
      {repeat && (
        <AppText variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {t(counter.isRowCounter ? 'counter.repeatRow' : 'counter.repeatPosition', repeat)}
        </AppText>
      )}
    </View>
  );
}
