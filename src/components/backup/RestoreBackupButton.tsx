import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/common/controls/TextButton';
import { useNavigationReset } from '@/hooks/useNavigationReset';

import { useBackupImport } from './useBackupImport';

export function RestoreBackupButton(): ReactNode {
  const { t } = useTranslation();
  const startImport = useBackupImport(useNavigationReset());

  return <TextButton label={t('backup.restore')} onPress={startImport} />;
}
