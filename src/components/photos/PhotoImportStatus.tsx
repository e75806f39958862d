import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/common/content/Notice';
import { Button } from '@/components/common/controls/Button';
import type { PhotoImport } from '@/hooks/usePhotoImport';

import { PhotoProgress } from './PhotoProgress';

interface PhotoImportStatusProps {
  photoImport: PhotoImport;
}

export function PhotoImportStatus({ photoImport }: PhotoImportStatusProps): ReactNode {
  const { t } = useTranslation();
  const { status, photoLimit, openSystemSettings } = photoImport;

  switch (status.kind) {
    case 'idle':
      return null;
    case 'picking':
      return <PhotoProgress label={t('photos.picking')} percent={0} />;
    case 'writing':
      return (
        <PhotoProgress
          label={t('photos.progress', { position: status.completedCount + 1, total: status.totalCount })}
          percent={Math.round((100 * status.completedCount) / status.totalCount)}
        />
      );
    case 'limitExceeded':
      return <Notice variant="warning" message={t('photos.limitExceeded', { limit: photoLimit })} />;
    case 'failed':
      return <Notice variant="danger" message={t('photos.failed', { count: status.failedCount })} />;
    case 'denied':
      return (
        <View className="gap-2">
          <Notice variant="warning" message={t(`photos.denied.${status.source}`)} />
          <Button
            label={t('photos.openSettings')}
            icon={Settings}
            variant="outline"
            size="small"
            onPress={openSystemSettings}
          />
        </View>
      );
  }
}
