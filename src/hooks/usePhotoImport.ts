import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_PHOTOS } from '@/domain/limits';
import type { Photo } from '@/domain/schemas/photo';
import { useServices } from '@/providers/ServicesContext';
import { useSnackbar } from '@/providers/SnackbarProvider';
import type { PhotoSource } from '@/services/PhotoPicker';
import { type PhotoReader, writePhotoBatch } from '@/services/writePhotoBatch';

type ImportStatus =
  | { kind: 'idle' | 'picking' | 'limitExceeded' }
  | { kind: 'writing'; completedCount: number; totalCount: number }
  | { kind: 'failed'; failedCount: number }
  | { kind: 'denied'; source: PhotoSource };

interface PhotoImportOptions {
  ownerType: Photo['ownerType'];
  photoCount: number;
  /** On mount, imports the images that were picked while the app was not running. */
  isRestored: boolean;
  /** Stored files to copy on mount, unless `isRestored`. */
  pathsToCopy?: readonly string[];
  /** Called before another app opens, because the phone may then end this one. Returns false on failure. */
  saveDraft: () => boolean;
  onPhotoWritten: (filePath: string) => void;
}

export interface PhotoImport {
  status: ImportStatus;
  isImporting: boolean;
  isAtLimit: boolean;
  photoLimit: number;
  addPhotos: (source: PhotoSource) => void;
  openSystemSettings: () => void;
}

/** Picks, re-encodes and writes photos. Unmounting cancels the photos that are not written yet. */
export function usePhotoImport({
  ownerType,
  photoCount,
  isRestored,
  pathsToCopy = [],
  saveDraft,
  onPhotoWritten,
}: PhotoImportOptions): PhotoImport {
  const { t } = useTranslation();
  const { photoPicker, photoStore } = useServices();
  const showSnackbar = useSnackbar();
  const [status, setStatus] = useState<ImportStatus>({ kind: 'idle' });
  const isMountedRef = useRef(false);
  const photoLimit = MAX_PHOTOS[ownerType];
  const availableCount = Math.max(0, photoLimit - photoCount);

  async function writePhotos(readers: PhotoReader[]): Promise<void> {
    const acceptedReaders = readers.slice(0, availableCount);
    const totalCount = acceptedReaders.length;
    const failedCount = await writePhotoBatch(photoStore, acceptedReaders, {
      isCanceled: () => !isMountedRef.current,
      onProgress: (completedCount) => setStatus({ kind: 'writing', completedCount, totalCount }),
      onPhotoWritten,
    });

    if (failedCount > 0) setStatus({ kind: 'failed', failedCount });
    else setStatus({ kind: readers.length > totalCount ? 'limitExceeded' : 'idle' });
  }

  function importImages(imageUris: string[]): Promise<void> {
    return writePhotos(imageUris.map((imageUri) => () => photoPicker.encodeImage(imageUri)));
  }

  async function pickPhotos(source: PhotoSource): Promise<void> {
    setStatus({ kind: 'picking' });
    const { isPermissionDenied, imageUris } = await photoPicker.pickImages(source, availableCount);
    if (isPermissionDenied) setStatus({ kind: 'denied', source });
    else await importImages(imageUris);
  }

  async function openSettings(): Promise<void> {
    await photoPicker.openSystemSettings();
    setStatus({ kind: 'idle' });
  }

  function handlePickerError(): void {
    setStatus({ kind: 'idle' });
    showSnackbar({ message: t('common.actionFailed'), isError: true });
  }

  function runAfterSavingDraft(openOtherApp: () => Promise<void>): void {
    if (saveDraft()) openOtherApp().catch(handlePickerError);
    else showSnackbar({ message: t('common.saveFailed'), isError: true });
  }

  const startInitialImport = useEffectEvent(() => {
    if (isRestored) {
      photoPicker.takePendingImages().then(importImages).catch(handlePickerError);
    } else if (pathsToCopy.length > 0) {
      void writePhotos(pathsToCopy.map((filePath) => () => photoStore.readPhoto(filePath)));
    }
  });

  useEffect(() => {
    isMountedRef.current = true;
    startInitialImport();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return {
    status,
    photoLimit,
    isImporting: status.kind === 'picking' || status.kind === 'writing',
    isAtLimit: availableCount === 0,
    addPhotos: (source) => runAfterSavingDraft(() => pickPhotos(source)),
    openSystemSettings: () => runAfterSavingDraft(openSettings),
  };
}
