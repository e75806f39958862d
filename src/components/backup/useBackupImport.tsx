import type { TFunction } from 'i18next';
import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupError, type BackupFailureReason } from '@/backup/BackupError';
import { importBackup, validateBackup, type ValidatedBackup } from '@/backup/importBackup';
import { yieldToEventLoop } from '@/backup/progress';
import { getLocalDate } from '@/domain/dates';
import { resolveLanguage } from '@/domain/locale';
import { createI18n } from '@/i18n/createI18n';
import { useLocale } from '@/providers/LocaleProvider';
import { useServices } from '@/providers/ServicesContext';
import { useSnackbar } from '@/providers/SnackbarProvider';
import { StoreContext } from '@/providers/StoreContext';
import type { ByteSource } from '@/services/BackupFiles';
import { StorageError } from '@/storage/Repository';

import { ImportFailureDetails } from './ImportFailureDetails';
import { ImportPreview } from './ImportPreview';
import { type PromptContent, type TaskControls, useTaskDialog } from './useTaskDialog';

function classifyError(error: unknown): BackupFailureReason | 'diskFull' | 'unexpected' {
  if (error instanceof StorageError) return 'diskFull';
  return error instanceof BackupError ? error.reason : 'unexpected';
}

function describeFailure(error: unknown, t: TFunction): PromptContent {
  const reason = classifyError(error);
  if (reason === 'unexpected') console.error(error);
  return {
    title: t(reason === 'diskFull' ? 'backup.diskFullTitle' : 'backup.import.failureTitle'),
    message: t(`backup.import.failure.${reason}`),
    content: <ImportFailureDetails error={error} />,
  };
}

/** Returns a function that picks, confirms and imports a backup. It also works after a failed load. */
export function useBackupImport(onImported: () => void): () => void {
  const { t } = useTranslation();
  const { formatFullDate } = useLocale();
  const { backupFiles, draftStore, photoStore, repository, getDeviceLocale } = useServices();
  const store = use(StoreContext);
  const showSnackbar = useSnackbar();
  const startTask = useTaskDialog({ canceledMessage: t('backup.import.canceled'), describeFailure });

  function requestConfirmation(task: TaskControls, backup: ValidatedBackup): Promise<boolean | null> {
    return task.showPrompt({
      title: t('backup.import.confirmTitle'),
      message: t('backup.import.confirmMessage', { date: formatFullDate(getLocalDate(backup.exportedAt)) }),
      content: <ImportPreview backup={backup} currentDatabase={store?.getState() ?? null} />,
      actions: [
        { label: t('common.cancel'), variant: 'secondary', choice: null },
        { label: t('backup.import.confirm'), variant: 'danger', choice: true },
      ],
    });
  }

  async function importSource(task: TaskControls, source: ByteSource): Promise<void> {
    await yieldToEventLoop(task.signal);
    const backup = validateBackup(source);
    const isConfirmed = await requestConfirmation(task, backup);
    if (!isConfirmed) return;

    const { replaceDatabase } = store?.getState() ?? repository;
    await importBackup(
      backup,
      { photoStore, replaceDatabase },
      {
        signal: task.signal,
        onProgress: (photoProgress) =>
          task.showProgress({ title: t('backup.import.progress'), photoProgress }),
      },
    );
    draftStore.clearDraft();

    // `t` is bound to the previous language, which the imported settings may have replaced.
    const i18n = createI18n(resolveLanguage(backup.database.settings.language, getDeviceLocale()));
    showSnackbar({ message: i18n.t('backup.import.done') });
    onImported();
  }

  async function runImport(task: TaskControls): Promise<void> {
    const pickedFile = await backupFiles.pickFile();
    if (!pickedFile) return;

    task.showProgress({ title: t('backup.import.validating') });
    const file = await pickedFile.openFile();
    await importSource(task, file).finally(() => file.discardFile());
  }

  return () => startTask(runImport);
}
