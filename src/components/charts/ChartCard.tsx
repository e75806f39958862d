import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/content/Card';
import { IconButton } from '@/components/common/controls/IconButton';
import type { PixelChart } from '@/domain/schemas/pixelChart';
import { useDatabase } from '@/providers/StoreContext';
import { selectProject } from '@/store/selectors/projectSelectors';

import { ChartThumbnail } from './ChartThumbnail';
import { formatChartSize } from './formatChartSize';

interface ChartCardProps {
  chart: PixelChart;
  onPress: () => void;
  onMenuPress: () => void;
}

export function ChartCard({ chart, onPress, onMenuPress }: ChartCardProps): ReactNode {
  const { t } = useTranslation();
  const project = useDatabase((database) => selectProject(database, chart.projectId));

  return (
    <View className="mx-1.5 mb-3 grow">
      <Card onPress={onPress} className="grow">
        <ChartThumbnail chart={chart} className="aspect-square w-full" />
        <View className="grow gap-0.5 p-3">
          <AppText variant="strong" numberOfLines={2}>
            {chart.name}
          </AppText>
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            {project?.name ?? t('charts.project.none')}
          </AppText>
          <AppText variant="label" className="mt-auto pr-7 pt-1.5">
            {formatChartSize(chart)}
          </AppText>
        </View>
      </Card>
      {/* A screen reader cannot reach a button inside another, so this one is a sibling of the card. */}
      <View className="absolute bottom-0 right-0.5">
        <IconButton
          icon={Ellipsis}
          label={t('charts.menu.open', { name: chart.name })}
          onPress={onMenuPress}
        />
      </View>
    </View>
  );
}
