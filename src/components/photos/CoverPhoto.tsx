import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoImage } from '@/components/common/artwork/PhotoImage';
import { Touchable } from '@/components/common/controls/Touchable';

interface CoverPhotoProps {
  photoPaths: string[];
  /** Rendered when `photoPaths` is empty or its first file cannot be loaded. */
  artwork: ReactNode;
}

/** Fills its parent with the first photo, which opens full screen when pressed. */
export function CoverPhoto({ photoPaths, artwork }: CoverPhotoProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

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
