import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ValidatedBackup } from '@/backup/importBackup';
import { Notice } from '@/components/common/content/Notice';
import type { Database } from '@/domain/database';
import { selectProject } from '@/store/selectors/projectSelectors';

import { RecordCountTable } from './RecordCountTable';

interface ImportPreviewProps {
  backup: ValidatedBackup;
  /** Null when the stored data could not be loaded. */
  currentDatabase: Database | null;
}

/** The warnings come first, so that a small screen shows them without scrolling. */
export function ImportPreview({ backup, currentDatabase }: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { database, missingPhotoCount } = backup;
  const timedProject =
    currentDatabase && selectProject(currentDatabase, currentDatabase.settings.runningTimer?.projectId);

  return (
    <>
      {timedProject && (
        <Notice variant="warning" message={t('backup.import.runningTimer', { name: timedProject.name })} />
      )}
      {missingPhotoCount > 0 && (
        <Notice variant="warning" message={t('backup.import.missingPhotos', { count: missingPhotoCount })} />
      )}
      <RecordCountTable currentDatabase={currentDatabase} backupDatabase={database} />
    </>
  );
}
