import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/common/content/Card';
import { Divider } from '@/components/common/content/Divider';
import { Metric } from '@/components/common/content/Metric';
import { addUsageAmounts } from '@/domain/projects/usage';
import { useLocale } from '@/providers/LocaleProvider';
import { useDatabase } from '@/providers/StoreContext';
import { selectProjectProgress, selectProjectUsages } from '@/store/selectors/projectSelectors';

import { CostMetric } from '../money/CostMetric';

const METRIC_CLASS = 'min-w-[40%] grow items-center';

interface SummaryTotalsCardProps {
  projectId: string;
}

export function SummaryTotalsCard({ projectId }: SummaryTotalsCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatDuration, formatGrams, formatLength } = useLocale();
  const { rowCount, loggedMinutes } = useDatabase((database) => selectProjectProgress(database, projectId));
  const usages = useDatabase((database) => selectProjectUsages(database, projectId));
  const { gramsUsed, lengthUsedM } = usages.reduce(addUsageAmounts, { gramsUsed: 0, lengthUsedM: 0 });

  return (
    <Card className="gap-3.5 p-4">
      <View className="flex-row flex-wrap gap-y-3">
        <Metric
          value={formatNumber(rowCount)}
          caption={t('projects.rows', { count: rowCount })}
          className={METRIC_CLASS}
        />
        <Metric
          value={formatDuration(loggedMinutes)}
          caption={t('projects.knitting')}
          className={METRIC_CLASS}
        />
      </View>
      <Divider />
      <View className="flex-row flex-wrap gap-y-3">
        <Metric
          value={formatGrams(gramsUsed)}
          caption={t('projects.summary.yarnLength', { length: formatLength(lengthUsedM) })}
          className={METRIC_CLASS}
        />
        <CostMetric projectId={projectId} className={METRIC_CLASS} />
      </View>
    </Card>
  );
}
