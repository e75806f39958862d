import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyRow } from '@/components/common/content/EmptyRow';
import { ListRow } from '@/components/common/content/ListRow';
import { RowGroup } from '@/components/common/content/RowGroup';
import { Section } from '@/components/common/content/Section';
import { AddButton } from '@/components/common/controls/AddButton';
import { useDatabase } from '@/providers/StoreContext';
import { selectProjectCharts } from '@/store/selectors/chartSelectors';

import { ChartThumbnail } from './ChartThumbnail';
import { formatChartSize } from './formatChartSize';
import { useNewChartSheet } from './sheets/useNewChartSheet';

interface ProjectChartsSectionProps {
  projectId: string;
}

export function ProjectChartsSection({ projectId }: ProjectChartsSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openNewChartSheet = useNewChartSheet(projectId);
  const charts = useDatabase((database) => selectProjectCharts(database, projectId));

  return (
    <Section
      title={t('charts.section.title')}
      action={<AddButton accessibilityLabel={t('charts.section.add')} onPress={openNewChartSheet} />}
    >
      {charts.length === 0 ? (
        <EmptyRow message={t('charts.section.empty')} onPress={openNewChartSheet} />
      ) : (
        <RowGroup>
          {charts.map((chart) => (
            <ListRow
              key={chart.id}
              leading={<ChartThumbnail chart={chart} className="h-12 w-12 rounded-field" />}
              title={chart.name}
              subtitle={formatChartSize(chart)}
              hasChevron
              onPress={() => navigation.navigate('ChartEditor', { chartId: chart.id })}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
