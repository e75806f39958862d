import type { PhotoStore } from './PhotoStore';

/** Resolves to the JPEG bytes of one photo, or to null if its file does not exist. */
export type PhotoReader = () => Promise<Uint8Array | null>;

interface BatchCallbacks {
  isCanceled: () => boolean;
  onProgress: (completedCount: number) => void;
  /** Takes ownership of the file. If it throws, the file is deleted and the photo counts as failed. */
  onPhotoWritten: (filePath: string) => void;
}

/**
 * Writes photos one at a time, because a decoded camera image takes tens of megabytes. A failure does not stop
 * the batch. Resolves to the number of photos that failed.
 */
export async function writePhotoBatch(
  photoStore: PhotoStore,
  readers: readonly PhotoReader[],
  { isCanceled, onProgress, onPhotoWritten }: BatchCallbacks,
): Promise<number> {
  let failedCount = 0;

  for (const [photoIndex, readBytes] of readers.entries()) {
    if (isCanceled()) break;
    onProgress(photoIndex);

    let filePath: string | undefined;
    try {
      const bytes = await readBytes();
      if (bytes === null) throw new Error(`no file exists for photoIndex=${photoIndex}`);
      filePath = await photoStore.writePhoto(bytes);
      if (isCanceled()) photoStore.deletePhotos([filePath]);
      else onPhotoWritten(filePath);
    } catch {
      if (filePath) photoStore.deletePhotos([filePath]);
      failedCount += 1;
    }
  }
  return failedCount;
}
