import type { Database } from '@/domain/database';
import { MAX_PHOTOS } from '@/domain/limits';
import { type Photo, photoSchema } from '@/domain/schemas/photo';

import type { ActionContext } from '../ActionContext';
import { deleteUnreferencedPhotos } from '../photoFiles';

interface OwnerPhotos extends Pick<Photo, 'ownerType' | 'ownerId'> {
  /** Files that are already written, in display order. Undefined leaves the owner's photos unchanged. */
  photoPaths: readonly string[] | undefined;
}

/** Saves `changes` and the owner's photo records in one write, and only then deletes the removed files. */
export function saveWithPhotos(
  { getDatabase, saveChanges, getTimestamp, generateId, photoStore }: ActionContext,
  changes: Partial<Database>,
  { ownerType, ownerId, photoPaths }: OwnerPhotos,
): void {
  if (!photoPaths) {
    saveChanges(changes);
    return;
  }
  if (photoPaths.length > MAX_PHOTOS[ownerType]) {
    throw new RangeError(
      `photoPaths must have at most ${MAX_PHOTOS[ownerType]} items, got ${photoPaths.length}`,
    );
  }

  const { photos } = getDatabase();
  const isOwned = (photo: Photo): boolean => photo.ownerType === ownerType && photo.ownerId === ownerId;
  const previousPhotos = new Map(photos.filter(isOwned).map((photo) => [photo.filePath, photo]));
  const nextPhotos = photoPaths.map((filePath, sortOrder) => {
    const { id, createdAt } = previousPhotos.get(filePath) ?? { id: generateId(), createdAt: getTimestamp() };
    return photoSchema.parse({ id, ownerType, ownerId, filePath, sortOrder, createdAt });
  });

  saveChanges({ ...changes, photos: [...photos.filter((photo) => !isOwned(photo)), ...nextPhotos] });
  deleteUnreferencedPhotos(photoStore, getDatabase(), [...previousPhotos.keys()]);
}
