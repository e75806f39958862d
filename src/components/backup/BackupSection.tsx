import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/content/ListRow';
import { RowGroup } from '@/components/common/content/RowGroup';
import { Section } from '@/components/common/content/Section';
import { IconBadge } from '@/components/common/IconBadge';
import { useNavigationReset } from '@/hooks/useNavigationReset';
import { useAppStore } from '@/providers/StoreContext';

import { useBackupExport } from './useBackupExport';
import { useBackupImport } from './useBackupImport';

export function BackupSection(): ReactNode {
  const { t } = useTranslation();
  const store = useAppStore();
  const startExport = useBackupExport();
  const startImport = useBackupImport(useNavigationReset());

  return (
    <Section title={t('backup.title')}>
      <RowGroup>
        <ListRow
          title={t('backup.export.action')}
          subtitle={t('backup.export.hint')}
          leading={<IconBadge icon={Share} />}
          hasChevron
          onPress={() => startExport(store.getState())}
        />
        <ListRow
          title={t('backup.import.action')}
          subtitle={t('backup.import.hint')}
          leading={<IconBadge icon={Download} />}
          hasChevron
          onPress={startImport}
        />
      </RowGroup>
    </Section>
  );
}
