import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { Database } from '@/domain/database';
import { useLocale } from '@/providers/LocaleProvider';

const PRIMARY_TABLE_NAMES = ['yarns', 'projects', 'photos'] as const;
/** Listed only when either database has a record in them. */
const SECONDARY_TABLE_NAMES = ['pixelCharts', 'substitutionNotes'] as const;
// Wide enough for its header at 200% font size, so that the other column stays aligned.
const BACKUP_COLUMN_CLASS = 'min-w-[34%] text-right';

interface RecordCountTableProps {
  /** Null when the stored data could not be loaded. */
  currentDatabase: Database | null;
  backupDatabase: Database;
}

export function RecordCountTable({ currentDatabase, backupDatabase }: RecordCountTableProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const secondaryTableNames = SECONDARY_TABLE_NAMES.filter(
    (tableName) => backupDatabase[tableName].length > 0 || currentDatabase?.[tableName].length,
  );
  const rows = [...PRIMARY_TABLE_NAMES, ...secondaryTableNames].map((tableName) => ({
    label: t(`backup.counts.${tableName}`),
    currentCount: currentDatabase && formatNumber(currentDatabase[tableName].length),
    backupCount: formatNumber(backupDatabase[tableName].length),
  }));

  return (
    <View className="gap-1.5 rounded-field bg-tint px-3.5 py-3">
      <View aria-hidden className="flex-row justify-end gap-2">
        {currentDatabase && (
          <AppText variant="caption" tone="muted">
            {t('backup.counts.current')}
          </AppText>
        )}
        <AppText variant="caption" tone="muted" className={BACKUP_COLUMN_CLASS}>
          {t('backup.counts.backup')}
        </AppText>
      </View>
      {rows.map((row) => (
        <View
          key={row.label}
          accessible
          role="group"
          aria-label={t(currentDatabase ? 'backup.counts.comparison' : 'backup.counts.backupOnly', row)}
          className="flex-row items-center gap-2"
        >
          <AppText className="flex-1">{row.label}</AppText>
          {currentDatabase && <AppText isTabular>{row.currentCount}</AppText>}
          <AppText variant="strong" isTabular className={BACKUP_COLUMN_CLASS}>
            {row.backupCount}
          </AppText>
        </View>
      ))}
    </View>
  );
}
