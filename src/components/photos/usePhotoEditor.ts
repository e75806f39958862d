import { useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { useExitGuard } from '@/components/common/forms/useExitGuard';
import type { Photo } from '@/domain/schemas/photo';
import { type FormDraftOptions, useFormDraft } from '@/hooks/useFormDraft';
import { type PhotoImport, usePhotoImport } from '@/hooks/usePhotoImport';
import { useServices } from '@/providers/ServicesContext';
import { useSnackbar } from '@/providers/SnackbarProvider';
import { useAppStore, useDatabase } from '@/providers/StoreContext';
import { deleteUnreferencedPhotos } from '@/store/photoFiles';
import { selectPhotoPaths } from '@/store/selectors/photoSelectors';

interface PhotoEditorOptions<Input extends FieldValues, Output> extends FormDraftOptions<Input, Output> {
  ownerType: Photo['ownerType'];
  /** Undefined for a new record. */
  ownerId: string | undefined;
  /** The record whose photo files a duplicate copies. */
  sourceOwnerId?: string;
}

export interface PhotoEditor {
  photoPaths: string[];
  photoImport: PhotoImport;
  isRestored: boolean;
  removePhoto: (filePath: string) => void;
  makeCover: (filePath: string) => void;
  /** Returns false, and tells the user, if saving now would omit photos that are still being added. */
  checkImportFinished: () => boolean;
  /** Call before leaving the screen after a save or a delete. */
  allowExit: () => void;
}

/** The unsaved photos of an editor screen, with its draft and exit guard. Leaving deletes the unsaved files. */
export function usePhotoEditor<Input extends FieldValues, Output>(
  options: PhotoEditorOptions<Input, Output>,
): PhotoEditor {
  const { form, restoredDraft, ownerType, ownerId, sourceOwnerId } = options;
  const { t } = useTranslation();
  const { photoStore } = useServices();
  const store = useAppStore();
  const showSnackbar = useSnackbar();
  const storedPaths = useDatabase((database) => selectPhotoPaths(database, ownerType, ownerId));
  const pathsToCopy = useDatabase((database) => selectPhotoPaths(database, ownerType, sourceOwnerId));
  const [photoPaths, setPhotoPaths] = useState(restoredDraft?.photoPaths ?? storedPaths);
  const writtenPathsRef = useRef(restoredDraft?.photoPaths ?? []);
  const { saveDraft, clearDraft } = useFormDraft(options, photoPaths);
  const isRestored = restoredDraft !== undefined;

  const photoImport = usePhotoImport({
    ownerType,
    photoCount: photoPaths.length,
    isRestored,
    pathsToCopy,
    saveDraft,
    onPhotoWritten(filePath) {
      writtenPathsRef.current = [...writtenPathsRef.current, filePath];
      setPhotoPaths((paths) => [...paths, filePath]);
    },
  });

  const allowExit = useExitGuard(form.control, {
    hasOtherChanges: photoImport.isImporting || !shallow(photoPaths, storedPaths),
    onExit() {
      clearDraft();
      deleteUnreferencedPhotos(photoStore, store.getState(), writtenPathsRef.current);
    },
  });

  return {
    photoPaths,
    photoImport,
    isRestored,
    allowExit,
    removePhoto: (filePath) => setPhotoPaths((paths) => paths.filter((path) => path !== filePath)),
    makeCover: (filePath) =>
      setPhotoPaths((paths) => [filePath, ...paths.filter((path) => path !== filePath)]),
    checkImportFinished() {
      if (photoImport.isImporting) showSnackbar({ message: t('photos.stillAdding') });
      return !photoImport.isImporting;
    },
  };
}
