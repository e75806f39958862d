import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureLayout } from '@/components/backup/FailureLayout';
import { useBackupImport } from '@/components/backup/useBackupImport';
import { Button } from '@/components/common/controls/Button';
import { TextButton } from '@/components/common/controls/TextButton';
import { useConfirmation } from '@/components/common/overlays/useConfirmation';
import { useSaving } from '@/hooks/useSaving';
import { useServices } from '@/providers/ServicesContext';
import type { LoadFailureReason } from '@/storage/Repository';

const REASON_ICONS = { damaged: TriangleAlert, newerVersion: ArrowUp };

interface RecoveryScreenProps {
  reason: LoadFailureReason;
  /** Called once the repository holds a valid database. */
  onRecovered: () => void;
}

export function RecoveryScreen({ reason, onRecovered }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation();
  const { repository, photoStore, draftStore } = useServices();
  const { trySave } = useSaving();
  const requestConfirmation = useConfirmation();
  const startImport = useBackupImport(onRecovered);

  function resetDatabase(): void {
    const isSaved = trySave(() => repository.replaceDatabase(repository.initialDatabase));
    if (!isSaved) return;

    photoStore.deletePhotos(photoStore.listPhotoPaths());
    draftStore.clearDraft();
    onRecovered();
  }

  function handleStartEmpty(): void {
    requestConfirmation({
      title: t('recovery.startEmpty.title'),
      message: t('recovery.startEmpty.message'),
      confirmLabel: t('recovery.startEmpty.confirm'),
      onConfirm: resetDatabase,
    });
  }

  return (
    <FailureLayout
      icon={REASON_ICONS[reason]}
      title={t(`recovery.${reason}.title`)}
      message={t(`recovery.${reason}.message`)}
    >
      <Button label={t('backup.import.action')} icon={Download} onPress={startImport} />
      <TextButton label={t('recovery.startEmpty.action')} tone="danger" onPress={handleStartEmpty} />
    </FailureLayout>
  );
}
