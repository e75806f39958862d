import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { BackupError } from '@/backup/BackupError';
import { exportBackup, type ExportResult } from '@/backup/exportBackup';
import type { Database } from '@/domain/database';
import { useServices } from '@/providers/ServicesContext';
import { useSnackbar } from '@/providers/SnackbarProvider';
import type { ExportFile } from '@/services/BackupFiles';
import { StorageError } from '@/storage/Repository';

import { ExportSummary } from './ExportSummary';
import { type PromptAction, type PromptContent, type TaskControls, useTaskDialog } from './useTaskDialog';

type Destination = 'shareSheet' | 'directory';

function classifyError(error: unknown): 'diskFull' | 'tooLarge' | 'unexpected' {
  if (error instanceof StorageError) return 'diskFull';
  return error instanceof BackupError ? 'tooLarge' : 'unexpected';
}

function describeFailure(error: unknown, t: TFunction): PromptContent {
  const reason = classifyError(error);
  if (reason === 'unexpected') console.error(error);
  return {
    title: t(reason === 'diskFull' ? 'backup.diskFullTitle' : 'backup.export.failureTitle'),
    message: t(`backup.export.failure.${reason}`),
  };
}

/** Returns a function that exports `database` and offers the file to the user. */
export function useBackupExport(): (database: Database) => void {
  const { t } = useTranslation();
  const services = useServices();
  const showSnackbar = useSnackbar();
  const startTask = useTaskDialog({ canceledMessage: t('backup.export.canceled'), describeFailure });
  const { canSaveToDirectory } = services.backupFiles;

  function requestDestination(task: TaskControls, result: ExportResult): Promise<Destination | null> {
    const shareAction = {
      label: t('backup.export.share'),
      variant: 'primary',
      choice: 'shareSheet',
    } as const;
    const actions: PromptAction<Destination>[] = canSaveToDirectory
      ? [
          { label: t('backup.export.saveToDirectory'), variant: 'secondary', choice: 'directory' },
          shareAction,
          { label: t('common.close'), variant: 'plain', choice: null },
        ]
      : [{ label: t('common.cancel'), variant: 'secondary', choice: null }, shareAction];

    return task.showPrompt({
      title: t('backup.export.readyTitle'),
      message: t('backup.export.readyMessage'),
      content: <ExportSummary result={result} />,
      actions,
    });
  }

  function shareFile(file: ExportFile): Promise<unknown> {
    return file
      .shareFile()
      .catch(() => showSnackbar({ message: t('backup.export.shareFailed'), isError: true }));
  }

  async function saveFile(task: TaskControls, file: ExportFile): Promise<boolean> {
    task.showProgress({ title: t('backup.export.saving'), isCancelable: false });
    try {
      const isSaved = await file.saveToDirectory();
      if (isSaved) showSnackbar({ message: t('backup.export.saved') });
      return isSaved;
    } catch {
      showSnackbar({ message: t('backup.export.saveFailed'), isError: true });
      return false;
    }
  }

  async function offerShareSheet(task: TaskControls, result: ExportResult): Promise<void> {
    const isDeclined = result.missingPhotoCount > 0 && (await requestDestination(task, result)) === null;
    if (isDeclined) return;

    task.hideDialog();
    await shareFile(result.file);
  }

  /** The share sheet reports no outcome, so the prompt repeats until it is dismissed or the file is saved. */
  async function offerBothDestinations(task: TaskControls, result: ExportResult): Promise<void> {
    let isSaved = false;
    while (!isSaved) {
      const destination = await requestDestination(task, result);
      if (destination === null) return;
      if (destination === 'shareSheet') await shareFile(result.file);
      else isSaved = await saveFile(task, result.file);
    }
  }

  async function runExport(task: TaskControls, database: Database): Promise<void> {
    const title = t('backup.export.progress');
    task.showProgress({ title });
    const result = await exportBackup(database, services, {
      signal: task.signal,
      onProgress: (photoProgress) => task.showProgress({ title, photoProgress }),
    });
    await (canSaveToDirectory ? offerBothDestinations(task, result) : offerShareSheet(task, result));
  }

  return (database) => startTask((task) => runExport(task, database));
}
