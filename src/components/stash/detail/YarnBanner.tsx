import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { YarnBall } from '@/components/common/artwork/YarnBall';
import { CoverPhoto } from '@/components/photos/CoverPhoto';
import type { Yarn } from '@/domain/schemas/yarn';

import { getArtworkColors } from '../yarnColors';

interface YarnBannerProps {
  yarn: Yarn;
  photoPaths: string[];
  /** The visible height below the status bar. */
  height: number;
}

export function YarnBanner({ yarn, photoPaths, height }: YarnBannerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { colorHex, backgroundColor } = getArtworkColors(yarn);

  const artwork = (
    <View className="flex-1 items-center" style={{ backgroundColor, paddingTop: insets.top }}>
      <YarnBall colorHex={colorHex} size={height} />
    </View>
  );

  return <CoverPhoto photoPaths={photoPaths} artwork={artwork} />;
}
