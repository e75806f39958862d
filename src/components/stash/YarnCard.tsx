import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ColorDot } from '@/components/common/artwork/ColorDot';
import { Card } from '@/components/common/content/Card';
import { joinDetails } from '@/i18n/joinDetails';
import { useLocale } from '@/providers/LocaleProvider';
import type { StashEntry } from '@/store/selectors/yarnSelectors';

import { BalanceBar } from './BalanceBar';
import { YarnCover } from './YarnCover';

interface YarnCardProps {
  entry: StashEntry;
  onPress: () => void;
}

export function YarnCard({ entry: { yarn, balance }, onPress }: YarnCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatGrams, formatLength } = useLocale();
  const grams = formatGrams(balance.remainingGrams);
  const isOverUsed = balance.remainingGrams < 0;

  return (
    <Card onPress={onPress} className="mx-1.5 mb-3 grow">
      <YarnCover yarn={yarn} className="h-[122px]" />
      <View className="grow gap-1 p-3">
        <AppText variant="strong" numberOfLines={2}>
          {yarn.name}
        </AppText>
        <View className="flex-row items-center gap-1.5">
          {yarn.colorHex !== null && <ColorDot colorHex={yarn.colorHex} />}
          <AppText variant="caption" tone="muted" className="shrink">
            {t(`common.weightClass.${yarn.weightClass}`)}
          </AppText>
        </View>
        <AppText variant="label" tone={isOverUsed ? 'danger' : 'foreground'} className="mb-1 mt-auto">
          {isOverUsed
            ? t('usage.overUsed', { grams })
            : joinDetails(grams, formatLength(balance.remainingLengthM))}
        </AppText>
        <BalanceBar balance={balance} />
      </View>
    </Card>
  );
}
