import type { FlashListRef } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CHART_ARTWORK } from '@/components/charts/chartArtwork';
import { ChartCard } from '@/components/charts/ChartCard';
import { ChartThumbnail } from '@/components/charts/ChartThumbnail';
import { useChartMenu } from '@/components/charts/sheets/useChartMenu';
import { useNewChartSheet } from '@/components/charts/sheets/useNewChartSheet';
import { EmptyState } from '@/components/common/content/EmptyState';
import { Button } from '@/components/common/controls/Button';
import { FLOATING_BUTTON_CLEARANCE, FloatingAddButton } from '@/components/common/controls/FloatingAddButton';
import { RecordList } from '@/components/common/layout/RecordList';
import { Screen } from '@/components/common/layout/Screen';
import { ScreenHeader } from '@/components/common/layout/ScreenHeader';
import type { PixelChart } from '@/domain/schemas/pixelChart';
import { useColumnCount } from '@/hooks/useColumnCount';
import type { RouteProps } from '@/navigation/routes';
import { useDatabase } from '@/providers/StoreContext';
import { selectChartsNewestFirst } from '@/store/selectors/chartSelectors';
import { SPACING } from '@/styles/theme';

export function ChartsScreen({ navigation }: RouteProps<'Charts'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const charts = useDatabase(selectChartsNewestFirst);
  const columnCount = useColumnCount();
  const listRef = useRef<FlashListRef<PixelChart>>(null);
  const openNewChartSheet = useNewChartSheet(null);
  const openChartMenu = useChartMenu({
    onDuplicated: () => listRef.current?.scrollToTop({ animated: true }),
  });

  return (
    <Screen>
      <ScreenHeader title={t('charts.title')} />
      {charts.length === 0 ? (
        <EmptyState
          title={t('charts.empty.title')}
          message={t('charts.empty.message')}
          artwork={<ChartThumbnail chart={CHART_ARTWORK} className="h-full w-full" />}
        >
          <Button label={t('charts.newChart')} icon={Plus} onPress={openNewChartSheet} />
        </EmptyState>
      ) : (
        <>
          <RecordList
            key={columnCount}
            ref={listRef}
            data={charts}
            numColumns={columnCount}
            keyExtractor={(chart) => chart.id}
            renderItem={({ item: chart }) => (
              <ChartCard
                chart={chart}
                onPress={() => navigation.navigate('ChartEditor', { chartId: chart.id })}
                onMenuPress={() => openChartMenu(chart)}
              />
            )}
            contentContainerStyle={{
              paddingHorizontal: SPACING.screen - SPACING.gap / 2,
              paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE,
            }}
          />
          <View
            pointerEvents="box-none"
            className="absolute inset-x-0 top-0"
            style={{ bottom: insets.bottom }}
          >
            <FloatingAddButton label={t('charts.newChart')} onPress={openNewChartSheet} />
          </View>
        </>
      )}
    </Screen>
  );
}
