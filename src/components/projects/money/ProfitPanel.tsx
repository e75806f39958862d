import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { calculateProfit } from '@/domain/projects/cost';
import { sumMinutes } from '@/domain/projects/timeLog';
import { useLocale } from '@/providers/LocaleProvider';
import { useDatabase } from '@/providers/StoreContext';
import { selectTimeEntries } from '@/store/selectors/projectSelectors';

interface ProfitPanelProps {
  projectId: string;
  estimatedValue: number;
  totalCost: number;
}

export function ProfitPanel({ projectId, estimatedValue, totalCost }: ProfitPanelProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const loggedMinutes = useDatabase((database) => sumMinutes(selectTimeEntries(database, projectId)));
  const { amount, amountPerHour } = calculateProfit(estimatedValue, totalCost, loggedMinutes);
  const isLoss = amount < 0;

  return (
    <View
      className={clsx(
        'mb-2.5 mt-1 flex-row flex-wrap items-center justify-between gap-x-3 rounded-field px-3.5 py-3',
        isLoss ? 'bg-danger-tint' : 'bg-tint',
      )}
    >
      <View className="max-w-full">
        <AppText variant="label">{t('money.profit')}</AppText>
        {amountPerHour !== null && (
          <AppText variant="caption" tone="muted">
            {t('money.perHour', { amount: formatMoney(amountPerHour) })}
          </AppText>
        )}
      </View>
      <AppText
        variant="metric"
        tone={isLoss ? 'danger' : 'primary'}
      >{`${amount > 0 ? '+' : ''}${formatMoney(amount)}`}</AppText>
    </View>
  );
}
