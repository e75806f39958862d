import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Size } from '@/domain/photos/geometry';

import { PhotoPage } from './PhotoPage';
import { usePagerGestures } from './usePagerGestures';

interface PhotoPagerProps {
  photoPaths: string[];
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
}

/** Fills the screen. Mounts only the current photo and its neighbors, because each is decoded at full size. */
export function PhotoPager({ photoPaths, pageIndex, onPageChange }: PhotoPagerProps): ReactNode {
  const viewport = useSafeAreaFrame();
  const [aspectRatios, setAspectRatios] = useState<Record<number, number>>({});
  const { gesture, position, zoom } = usePagerGestures({
    layout: { viewport, aspectRatio: aspectRatios[pageIndex] ?? 1 },
    pageIndex,
    pageCount: photoPaths.length,
    onPageChange,
  });

  function handleLoad(photoIndex: number, { width, height }: Size): void {
    setAspectRatios((ratios) => ({ ...ratios, [photoIndex]: width / height }));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View testID="photo-pager" collapsable={false} className="absolute inset-0 overflow-hidden">
        {photoPaths.map(
          (filePath, photoIndex) =>
            Math.abs(photoIndex - pageIndex) <= 1 && (
              <PhotoPage
                key={filePath}
                filePath={filePath}
                pageIndex={photoIndex}
                pageWidth={viewport.width}
                isCurrent={photoIndex === pageIndex}
                position={position}
                zoom={zoom}
                onLoad={(size) => handleLoad(photoIndex, size)}
              />
            ),
        )}
      </View>
    </GestureDetector>
  );
}
