import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { ScrollingRow } from '@/components/common/layout/ScrollingRow';

import { PhotoThumbnail } from './PhotoThumbnail';

interface PhotoStripProps {
  photoPaths: string[];
  /** Set by an editor. Without it, a press opens the photo full screen. */
  onOpenMenu?: (filePath: string, photoIndex: number) => void;
}

/** A row of thumbnails that extends through the screen margin, and scrolls to a photo that is added. */
export function PhotoStrip({ photoPaths, onOpenMenu }: PhotoStripProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const previousCountRef = useRef(photoPaths.length);
  if (photoPaths.length === 0) return null;

  function handleContentSizeChange(): void {
    if (photoPaths.length > previousCountRef.current) scrollRef.current?.scrollToEnd();
    previousCountRef.current = photoPaths.length;
  }

  function handlePress(filePath: string, photoIndex: number): void {
    if (onOpenMenu) onOpenMenu(filePath, photoIndex);
    else navigation.navigate('PhotoViewer', { photoPaths, initialIndex: photoIndex });
  }

  return (
    <ScrollingRow ref={scrollRef} onContentSizeChange={handleContentSizeChange}>
      {photoPaths.map((filePath, photoIndex) => (
        <PhotoThumbnail
          key={filePath}
          filePath={filePath}
          label={t('photos.numbered', { position: photoIndex + 1, total: photoPaths.length })}
          hasMenu={onOpenMenu !== undefined}
          hasCoverBadge={onOpenMenu !== undefined && photoIndex === 0}
          onPress={() => handlePress(filePath, photoIndex)}
        />
      ))}
    </ScrollingRow>
  );
}
