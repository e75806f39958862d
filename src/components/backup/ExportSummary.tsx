import FileArchive from 'lucide-react-native/icons/file-archive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ExportResult } from '@/backup/exportBackup';
import { AppText } from '@/components/common/AppText';
import { Notice } from '@/components/common/content/Notice';
import { Icon } from '@/components/common/Icon';
import { useLocale } from '@/providers/LocaleProvider';

const BYTES_PER_KB = 1000;
const BYTES_PER_MB = 1_000_000;

interface ExportSummaryProps {
  result: ExportResult;
}

export function ExportSummary({ result }: ExportSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { fileName, byteCount, missingPhotoCount } = result;
  const fileSize =
    byteCount < BYTES_PER_MB
      ? `${formatNumber(byteCount / BYTES_PER_KB)}\u00A0kB`
      : `${formatNumber(byteCount / BYTES_PER_MB)}\u00A0MB`;

  return (
    <>
      {missingPhotoCount > 0 && (
        <Notice variant="warning" message={t('backup.export.missingPhotos', { count: missingPhotoCount })} />
      )}
      <View className="flex-row items-center gap-2.5 rounded-field bg-tint px-3.5 py-3">
        <Icon icon={FileArchive} tone="primary" size={20} />
        <View className="flex-1 gap-0.5">
          <AppText variant="caption">{fileName}</AppText>
          <AppText variant="caption" tone="muted">
            {fileSize}
          </AppText>
        </View>
      </View>
    </>
  );
}
