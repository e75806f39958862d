import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/content/Card';
import { Metric } from '@/components/common/content/Metric';
import { Notice } from '@/components/common/content/Notice';
import type { Yarn } from '@/domain/schemas/yarn';
import { calculateYarnBalance } from '@/domain/stash/balance';
import { useLocale } from '@/providers/LocaleProvider';
import { useDatabase } from '@/providers/StoreContext';
import { selectYarnUsages } from '@/store/selectors/yarnSelectors';

import { BalanceBar } from '../BalanceBar';

interface BalanceCardProps {
  yarn: Yarn;
}

export function BalanceCard({ yarn }: BalanceCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatGrams, formatLength, formatNumber } = useLocale();
  const usages = useDatabase((database) => selectYarnUsages(database, yarn.id));
  const balance = calculateYarnBalance(yarn, usages);
  const { totalGrams, remainingGrams, remainingLengthM } = balance;
  const tone = remainingGrams < 0 ? 'danger' : 'foreground';

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap gap-3">
        <Metric
          value={formatGrams(remainingGrams)}
          caption={t('stash.detail.leftOf', { total: formatGrams(totalGrams) })}
          tone={tone}
          className="grow"
        />
        <Metric
          value={formatLength(remainingLengthM)}
          caption={t('stash.detail.leftOf', { total: formatLength(yarn.lengthPerSkeinM * yarn.skeinCount) })}
          tone={tone}
          className="grow"
        />
        <Metric
          value={formatNumber(remainingGrams / yarn.gramsPerSkein, 2)}
          caption={t('stash.detail.ofSkeins', {
            count: yarn.skeinCount,
            total: formatNumber(yarn.skeinCount, 2),
          })}
          tone={tone}
          className="grow"
        />
      </View>
      <BalanceBar balance={balance} />
      {remainingGrams === 0 && <Notice message={t('stash.detail.usedUp')} />}
      {remainingGrams < 0 && (
        <Notice
          variant="danger"
          message={t('stash.detail.overUsed', { grams: formatGrams(-remainingGrams) })}
        />
      )}
    </Card>
  );
}
