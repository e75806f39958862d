import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';

import { useMenu } from '@/components/common/overlays/useMenu';
import type { PhotoImport } from '@/hooks/usePhotoImport';
import { useSnackbar } from '@/providers/SnackbarProvider';

/** Returns the handler of an Add photo button. */
export function usePhotoSourceMenu({ isAtLimit, photoLimit, addPhotos }: PhotoImport): () => void {
  const { t } = useTranslation();
  const openMenu = useMenu();
  const showSnackbar = useSnackbar();

  return () => {
    if (isAtLimit) {
      showSnackbar({ message: t('photos.limitReached', { limit: photoLimit }) });
      return;
    }
    openMenu(t('photos.add'), [
      { label: t('photos.sources.library'), icon: Images, onPress: () => addPhotos('library') },
      { label: t('photos.sources.camera'), icon: Camera, onPress: () => addPhotos('camera') },
    ]);
  };
}
