import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/content/Card';
import { Icon } from '@/components/common/Icon';
import { joinDetails } from '@/i18n/joinDetails';
import { useDatabase } from '@/providers/StoreContext';
import { selectChartsNewestFirst } from '@/store/selectors/chartSelectors';

import { CHART_ARTWORK } from './chartArtwork';
import { ChartThumbnail } from './ChartThumbnail';

export function ChartsHubCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const charts = useDatabase(selectChartsNewestFirst);

  return (
    <Card
      variant="tint"
      onPress={() => navigation.navigate('Charts')}
      className="flex-row items-center gap-3 p-3"
    >
      <ChartThumbnail chart={charts[0] ?? CHART_ARTWORK} className="h-[84px] w-[84px] rounded-field" />
      <View className="flex-1 gap-0.5">
        <AppText variant="heading">{t('charts.title')}</AppText>
        <AppText variant="caption" tone="muted">
          {joinDetails(
            t('charts.tagline'),
            charts.length > 0 && t('charts.savedCount', { chartCount: charts.length }),
          )}
        </AppText>
      </View>
      <Icon icon={ChevronRight} tone="muted" size={20} />
    </Card>
  );
}
