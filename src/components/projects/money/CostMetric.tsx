import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Metric } from '@/components/common/content/Metric';
import { useLocale } from '@/providers/LocaleProvider';
import { useDatabase } from '@/providers/StoreContext';
import { selectProjectCost, selectUnpricedUsages } from '@/store/selectors/projectSelectors';

interface CostMetricProps {
  projectId: string;
  className: string;
}

export function CostMetric({ projectId, className }: CostMetricProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useLocale();
  const { totalCost } = useDatabase((database) => selectProjectCost(database, projectId));
  const isIncomplete = useDatabase((database) => selectUnpricedUsages(database, projectId).length > 0);

  return (
    <Metric
      value={formatMoney(totalCost)}
      caption={t(isIncomplete ? 'money.incompleteCost' : 'money.cost')}
      className={className}
    />
  );
}
