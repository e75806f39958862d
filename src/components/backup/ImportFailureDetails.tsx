import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InvalidDataError } from '@/backup/BackupError';
import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/content/Notice';

interface ImportFailureDetailsProps {
  error: unknown;
}

export function ImportFailureDetails({ error }: ImportFailureDetailsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      {error instanceof InvalidDataError && (
        <AppText variant="note" tone="muted">
          {error.valuePath === null
            ? t('backup.import.invalidJson')
            : t('backup.import.invalidValue', { valuePath: error.valuePath })}
        </AppText>
      )}
      <Notice message={t('backup.import.unchanged')} />
    </>
  );
}
