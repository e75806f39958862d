import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupSection } from '@/components/backup/BackupSection';
import { Screen } from '@/components/common/layout/Screen';
import { ScrollContent } from '@/components/common/layout/ScrollContent';
import { TabHeader } from '@/components/common/layout/TabHeader';
import { CurrencyRow } from '@/components/settings/CurrencyRow';
import { PreferenceSections } from '@/components/settings/PreferenceSections';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen>
      <TabHeader title={t('common.tabs.settings')} />
      <ScrollContent>
        <PreferenceSections />
        <CurrencyRow />
        <BackupSection />
      </ScrollContent>
    </Screen>
  );
}
