import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { PhotoImage } from '@/components/common/artwork/PhotoImage';
import { YarnBall } from '@/components/common/artwork/YarnBall';
import { Touchable } from '@/components/common/controls/Touchable';
import { Icon } from '@/components/common/Icon';
import { joinDetails } from '@/i18n/joinDetails';

interface PhotoThumbnailProps {
  filePath: string;
  label: string;
  hasMenu: boolean;
  hasCoverBadge: boolean;
  onPress: () => void;
}

export function PhotoThumbnail({
  filePath,
  label,
  hasMenu,
  hasCoverBadge,
  onPress,
}: PhotoThumbnailProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={joinDetails(label, hasCoverBadge && t('photos.cover'))}
      onPress={() => onPress()}
      className="h-[100px] w-[100px] items-center justify-center overflow-hidden rounded-card bg-tint"
    >
      <PhotoImage filePath={filePath} fallback={<YarnBall size="80%" />} />
      {hasMenu && (
        <View className="absolute right-1.5 top-1.5 rounded-pill bg-surface p-1">
          <Icon icon={Ellipsis} size={16} />
        </View>
      )}
      {hasCoverBadge && (
        <View className="absolute bottom-1.5 left-1.5 rounded-pill bg-surface px-2 py-0.5">
          <AppText variant="tab">{t('photos.cover')}</AppText>
        </View>
      )}
    </Touchable>
  );
}
