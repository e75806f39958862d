import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ChartsHubCard } from '@/components/charts/ChartsHubCard';
import { Card } from '@/components/common/content/Card';
import { ListRow } from '@/components/common/content/ListRow';
import { FieldRow } from '@/components/common/forms/FieldRow';
import { IconBadge } from '@/components/common/IconBadge';
import { Screen } from '@/components/common/layout/Screen';
import { TabHeader } from '@/components/common/layout/TabHeader';
import { CalculatorTile } from '@/components/tools/hub/CalculatorTile';

export function ToolsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen>
      <TabHeader title={t('common.tabs.tools')} />
      <ScrollView contentContainerClassName="gap-3 px-4 pb-6">
        <ChartsHubCard />
        <FieldRow>
          <CalculatorTile name="gauge" />
          <CalculatorTile name="yarnUsage" />
        </FieldRow>
        <FieldRow>
          <CalculatorTile name="shaping" />
          <CalculatorTile name="heldDouble" />
        </FieldRow>
        <FieldRow>
          <CalculatorTile name="needles" />
          <CalculatorTile name="units" />
        </FieldRow>
        <Card onPress={() => navigation.navigate('SubstitutionNotes')}>
          <ListRow
            leading={<IconBadge icon={NotebookPen} />}
            title={t('tools.notes.title')}
            subtitle={t('tools.notes.subtitle')}
            hasChevron
          />
        </Card>
      </ScrollView>
    </Screen>
  );
}
