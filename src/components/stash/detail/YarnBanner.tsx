import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PhotoImage } from '@/components/common/artwork/PhotoImage';
import { YarnBall } from '@/components/common/artwork/YarnBall';
import { Touchable } from '@/components/common/controls/Touchable';
import type { Yarn } from '@/domain/schemas/yarn';

import { getArtworkColors } from '../yarnColors';

interface YarnBannerProps {
  yarn: Yarn;
  photoPaths: string[];
  /** The visible height below the status bar. */
  height: number;
}

/** The cover photo, which opens full screen, or the artwork. */
export function YarnBanner({ yarn, photoPaths, height }: YarnBannerProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { colorHex, backgroundColor } = getArtworkColors(yarn);

  const artwork = (
    <View className="flex-1 items-center" style={{ backgroundColor, paddingTop: insets.top }}>
      <YarnBall colorHex={colorHex} size={height} />
    </View>
  );

  if (photoPaths.length === 0) return artwork;
  return (
    <Touchable
      aria-label={t('photos.view')}
      onPress={() => navigation.navigate('PhotoViewer', { photoPaths, initialIndex: 0 })}
      className="flex-1"
    >
      <PhotoImage filePath={photoPaths[0]} fallback={artwork} />
    </Touchable>
  );
}
