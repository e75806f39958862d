import type { Database } from '@/domain/database';
import type { Draft } from '@/domain/draft';
import type { PhotoStore } from '@/services/PhotoStore';

/** Deletes those of `filePaths` that no Photo record references. */
export function deleteUnreferencedPhotos(
  photoStore: PhotoStore,
  database: Database,
  filePaths: readonly string[],
): void {
  const referencedPaths = new Set(database.photos.map((photo) => photo.filePath));
  photoStore.deletePhotos(filePaths.filter((filePath) => !referencedPaths.has(filePath)));
}

/** Deletes every file that neither a record nor `draft` references. `database` must come from a valid load. */
export function deleteOrphanedPhotos(photoStore: PhotoStore, database: Database, draft: Draft | null): void {
  const draftPaths = new Set(draft && 'photoPaths' in draft ? draft.photoPaths : []);
  try {
    const filePaths = photoStore.listPhotoPaths().filter((filePath) => !draftPaths.has(filePath));
    deleteUnreferencedPhotos(photoStore, database, filePaths);
  } catch {
    // An unreadable photo directory must not stop the launch. The next launch retries.
  }
}
