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
import { selectRecentCounter } from '@/store/selectors/counterSelectors';
import { selectProject } from '@/store/selectors/projectSelectors';

export function RecentCounterCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counter = useDatabase(selectRecentCounter);
  const project = useDatabase((database) => selectProject(database, counter?.projectId));
  if (!counter) return null;

  return (
    <Card
      variant="primary"
      onPress={() => navigation.navigate('Counter', { counterId: counter.id })}
      className="mb-3 flex-row items-center gap-3 px-4 py-3.5"
    >
      <View className="flex-1">
        <AppText variant="caption" tone="on-primary">
          {t('projects.keepCounting')}
        </AppText>
        <AppText variant="heading" tone="on-primary" numberOfLines={2}>
          {joinDetails(project?.name, counter.label)}
        </AppText>
      </View>
      <AppText variant="metric" tone="on-primary" isTabular>
        {counter.value}
      </AppText>
      <Icon icon={ChevronRight} tone="on-primary" size={20} />
    </Card>
  );
}
