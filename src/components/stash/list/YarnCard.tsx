import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ColorDot } from '@/components/common/artwork/ColorDot';
import { Card } from '@/components/common/content/Card';
import type { StashEntry } from '@/domain/stash/stashList';
import { joinDetails } from '@/i18n/joinDetails';
import { useLocale } from '@/providers/LocaleProvider';

import { BalanceBar } from '../BalanceBar';
import { YarnCover } from '../YarnCover';

interface YarnCardProps {
  entry: StashEntry;
}

export function YarnCard({ entry: { yarn, balance } }: YarnCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatGrams, formatLength } = useLocale();
  const navigation = useNavigation();
  const isOverUsed = balance.remainingGrams < 0;

  function formatBalance(): string {
    const grams = formatGrams(balance.remainingGrams);
    if (balance.remainingGrams > 0) return joinDetails(grams, formatLength(balance.remainingLengthM));
    return t(isOverUsed ? 'usage.overUsed' : 'stash.usedUp', { grams });
  }

  return (
    <Card onPress={() => navigation.navigate('Yarn', { yarnId: yarn.id })} className="mx-1.5 mb-3 grow">
      <YarnCover yarn={yarn} className="h-[122px]" />
      <View className="grow gap-1 p-3">
        <AppText variant="strong" numberOfLines={2}>
          {yarn.name}
        </AppText>
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
          {yarn.colorHex !== null && <ColorDot colorHex={yarn.colorHex} />}
          {yarn.colorway !== null && (
            <AppText variant="caption" numberOfLines={1} className="max-w-[82%] grow">
              {yarn.colorway}
            </AppText>
          )}
          <AppText variant="caption" tone="muted" className="max-w-full">
            {t(`common.weightClass.${yarn.weightClass}`)}
          </AppText>
        </View>
        <AppText variant="label" tone={isOverUsed ? 'danger' : 'foreground'} className="mb-1 mt-auto">
          {formatBalance()}
        </AppText>
        <BalanceBar balance={balance} />
      </View>
    </Card>
  );
}
