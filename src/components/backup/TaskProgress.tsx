import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { Progress } from '@/backup/progress';
import { AppText } from '@/components/common/AppText';
import { ProgressFill } from '@/components/common/content/ProgressFill';
import { useWakeLock } from '@/hooks/useWakeLock';
import { useLocale } from '@/providers/LocaleProvider';
import { useTheme } from '@/providers/ThemeProvider';

const NO_PROGRESS: Progress = { completedCount: 0, totalCount: 0 };

interface TaskProgressProps {
  label: string;
  photoProgress?: Progress;
}

/** Keeps the screen awake while it is mounted. */
export function TaskProgress({ label, photoProgress = NO_PROGRESS }: TaskProgressProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const { colors } = useTheme();
  useWakeLock(true);

  const { completedCount, totalCount } = photoProgress;
  const hasPhotos = totalCount > 0;
  const percent = hasPhotos ? Math.round((100 * completedCount) / totalCount) : 0;
  const caption = hasPhotos
    ? t('backup.photoProgress', {
        count: totalCount,
        completed: formatNumber(completedCount),
        total: formatNumber(totalCount),
      })
    : t('backup.pleaseWait');

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuetext={caption}
      className="gap-3 rounded-field bg-tint p-3.5"
    >
      <View className="flex-row items-center gap-3">
        <AppText variant="label" isTabular className="flex-1">
          {caption}
        </AppText>
        <ActivityIndicator aria-hidden color={colors.primary} />
      </View>
      <View className="h-2 overflow-hidden rounded-pill bg-tint-strong">
        <ProgressFill percent={percent} tone="primary" endRadius={4} />
      </View>
    </View>
  );
}
