import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FailureLayout } from '@/components/backup/FailureLayout';
import { useBackupExport } from '@/components/backup/useBackupExport';
import { useBackupImport } from '@/components/backup/useBackupImport';
import { Button } from '@/components/common/controls/Button';
import { TextButton } from '@/components/common/controls/TextButton';
import { StoreContext } from '@/providers/StoreContext';

interface ErrorScreenProps {
  onRetry: () => void;
}

/** Also offers export and import, because an error that recurs makes Settings unreachable. */
export function ErrorScreen({ onRetry }: ErrorScreenProps): ReactNode {
  const { t } = useTranslation();
  const store = use(StoreContext);
  const startExport = useBackupExport();
  const startImport = useBackupImport(onRetry);

  return (
    <FailureLayout
      icon={TriangleAlert}
      title={t('recovery.error.title')}
      message={t('recovery.error.message')}
    >
      <Button label={t('recovery.error.retry')} icon={RotateCcw} onPress={onRetry} />
      <View className="max-w-full flex-row flex-wrap justify-center gap-x-6">
        {store && (
          <TextButton label={t('backup.export.action')} onPress={() => startExport(store.getState())} />
        )}
        <TextButton label={t('backup.import.action')} onPress={startImport} />
      </View>
    </FailureLayout>
  );
}
