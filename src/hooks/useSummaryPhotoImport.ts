import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/providers/ServicesContext';
import { useSnackbar } from '@/providers/SnackbarProvider';
import { useActions, useAppStore, useDatabase } from '@/providers/StoreContext';
import { selectPhotoPaths } from '@/store/selectors/photoSelectors';

import { type PhotoImport, usePhotoImport } from './usePhotoImport';

interface SummaryPhotos {
  photoPaths: string[];
  photoImport: PhotoImport;
}

/** The finish summary has no Save button, so each photo is saved to the project as soon as it is written. */
export function useSummaryPhotoImport(projectId: string, isRestored: boolean): SummaryPhotos {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const navigation = useNavigation();
  const { draftStore } = useServices();
  const store = useAppStore();
  const { updateProject } = useActions();
  const photoPaths = useDatabase((database) => selectPhotoPaths(database, 'project', projectId));

  const photoImport = usePhotoImport({
    ownerType: 'project',
    photoCount: photoPaths.length,
    isRestored,
    saveDraft: () => draftStore.saveDraft({ kind: 'finishSummary', projectId }),
    onPhotoWritten(filePath) {
      const currentPaths = selectPhotoPaths(store.getState(), 'project', projectId);
      updateProject(projectId, {}, { photoPaths: [...currentPaths, filePath] });
    },
  });
  const { isImporting } = photoImport;

  // Leaving the screen would cancel the photos that are not written yet.
  usePreventRemove(isImporting, () => showSnackbar({ message: t('photos.stillAdding') }));

  useEffect(() => {
    if (isImporting) return;
    return navigation.addListener('beforeRemove', () => draftStore.clearDraft());
  }, [isImporting, navigation, draftStore]);

  return { photoPaths, photoImport };
}
