import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/content/Card';
import { Metric } from '@/components/common/content/Metric';
import { useLocale } from '@/providers/LocaleProvider';
import { useDatabase } from '@/providers/StoreContext';
import { selectProjectProgress } from '@/store/selectors/projectSelectors';

import { CostMetric } from '../money/CostMetric';

interface ProjectTotalsCardProps {
  projectId: string;
}

export function ProjectTotalsCard({ projectId }: ProjectTotalsCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { rowCount, loggedMinutes } = useDatabase((database) => selectProjectProgress(database, projectId));

  return (
    <Card className="flex-row flex-wrap gap-3 p-4">
      <Metric
        value={formatNumber(rowCount)}
        caption={t('projects.rows', { count: rowCount })}
        className="min-w-[22%] grow"
      />
      <Metric
        value={t('common.duration.hours', { hours: formatNumber(loggedMinutes / 60) })}
        caption={t('projects.knitting')}
        className="min-w-[22%] grow"
      />
      <CostMetric projectId={projectId} className="min-w-[22%] grow" />
    </Card>
  );
}
