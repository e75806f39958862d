import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/content/Card';
import { ListRow } from '@/components/common/content/ListRow';
import { Notice } from '@/components/common/content/Notice';
import { Section } from '@/components/common/content/Section';
import { AddButton } from '@/components/common/controls/AddButton';
import { IconBadge } from '@/components/common/IconBadge';
import type { MenuItem } from '@/components/common/overlays/MenuSheet';
import { useMenu } from '@/components/common/overlays/useMenu';

import { PhotoImportStatus } from './PhotoImportStatus';
import { PhotoStrip } from './PhotoStrip';
import type { PhotoEditor } from './usePhotoEditor';
import { usePhotoSourceMenu } from './usePhotoSourceMenu';

interface PhotosFieldProps {
  editor: PhotoEditor;
}

/** The first field of the yarn and project editors. Progress replaces its Add action during an import. */
export function PhotosField({ editor }: PhotosFieldProps): ReactNode {
  const { photoPaths, photoImport, isRestored, makeCover, removePhoto } = editor;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMenu = useMenu();
  const openSourceMenu = usePhotoSourceMenu(photoImport);
  const canAdd = !photoImport.isImporting;

  function openPhotoMenu(filePath: string, photoIndex: number): void {
    const viewItem: MenuItem = {
      label: t('photos.view'),
      icon: Maximize2,
      onPress: () => navigation.navigate('PhotoViewer', { photoPaths, initialIndex: photoIndex }),
    };
    const coverItem: MenuItem = {
      label: t('photos.makeCover'),
      icon: Star,
      onPress: () => makeCover(filePath),
    };
    const removeItem: MenuItem = {
      label: t('photos.remove'),
      icon: Trash2,
      isDestructive: true,
      onPress: () => removePhoto(filePath),
    };
    openMenu(
      t('photos.numbered', { position: photoIndex + 1, total: photoPaths.length }),
      photoIndex === 0 ? [viewItem, removeItem] : [viewItem, coverItem, removeItem],
    );
  }

  return (
    <>
      {isRestored && <Notice message={t('photos.draftRestored')} />}
      {photoPaths.length > 0 && (
        <Section
          title={t('photos.title')}
          action={canAdd && <AddButton accessibilityLabel={t('photos.add')} onPress={openSourceMenu} />}
        >
          {/* A new cover remounts the strip, which scrolls it back to that photo. */}
          <PhotoStrip key={photoPaths[0]} photoPaths={photoPaths} onOpenMenu={openPhotoMenu} />
        </Section>
      )}
      {photoPaths.length === 0 && canAdd && (
        <Card className="mt-1" onPress={openSourceMenu}>
          <ListRow
            leading={<IconBadge icon={Camera} />}
            title={t('photos.add')}
            subtitle={t('photos.addHint', { limit: photoImport.photoLimit })}
          />
        </Card>
      )}
      <PhotoImportStatus photoImport={photoImport} />
    </>
  );
}
