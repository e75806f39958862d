import type { ReactNode } from 'react';

import { ChartEditor } from '@/components/charts/editor/ChartEditor';
import { MissingRecordScreen } from '@/components/common/layout/MissingRecordScreen';
import type { RouteProps } from '@/navigation/routes';
import { useDatabase } from '@/providers/StoreContext';
import { selectChart } from '@/store/selectors/chartSelectors';

export function ChartEditorScreen({ route }: RouteProps<'ChartEditor'>): ReactNode {
  const chart = useDatabase((database) => selectChart(database, route.params.chartId));
  return chart ? <ChartEditor key={chart.id} chart={chart} /> : <MissingRecordScreen />;
}
