import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { PhotoImage } from '@/components/common/artwork/PhotoImage';
import { YarnBall } from '@/components/common/artwork/YarnBall';
import { INITIAL_PHOTO_ZOOM, type PhotoZoom, type Size } from '@/domain/photos/geometry';
import { SPACING } from '@/styles/theme';

interface PhotoPageProps {
  filePath: string;
  pageIndex: number;
  pageWidth: number;
  isCurrent: boolean;
  position: SharedValue<number>;
  zoom: SharedValue<PhotoZoom>;
  onLoad: (size: Size) => void;
}

export function PhotoPage({
  filePath,
  pageIndex,
  pageWidth,
  isCurrent,
  position,
  zoom,
  onLoad,
}: PhotoPageProps): ReactNode {
  const { t } = useTranslation();
  const pageStride = pageWidth + SPACING.gap;
  const pageStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? zoom.get() : INITIAL_PHOTO_ZOOM;
    const pageOffset = (pageIndex - position.get()) * pageStride;
    return { transform: [{ translateX: pageOffset + x }, { translateY: y }, { scale }] };
  });

  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, pageStyle]}>
      <PhotoImage
        filePath={filePath}
        contentFit="contain"
        isZoomable
        onLoad={onLoad}
        fallback={
          <View className="flex-1 items-center justify-center p-8">
            <View className="items-center gap-2 rounded-dialog bg-surface p-6">
              <YarnBall size={140} />
              <AppText tone="muted" className="text-center">
                {t('photos.missing')}
              </AppText>
            </View>
          </View>
        }
      />
    </Animated.View>
  );
}
