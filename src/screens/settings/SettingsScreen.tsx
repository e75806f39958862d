import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupSection } from '@/components/backup/BackupSection';
import { Card } from '@/components/common/content/Card';
import { ListRow } from '@/components/common/content/ListRow';
import { Screen } from '@/components/common/layout/Screen';
import { ScrollContent } from '@/components/common/layout/ScrollContent';
import { TabHeader } from '@/components/common/layout/TabHeader';
import { CurrencyRow } from '@/components/settings/CurrencyRow';
import { PreferenceSections } from '@/components/settings/PreferenceSections';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen>
      <TabHeader title={t('common.tabs.settings')} />
      <ScrollContent>
        <PreferenceSections />
        <CurrencyRow />
        <BackupSection />
        <Card>
          <ListRow title={t('about.title')} hasChevron onPress={() => navigation.navigate('About')} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
