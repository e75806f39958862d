import type { Database } from '@/domain/database';
import type { Photo } from '@/domain/schemas/photo';

import { createChildLookup } from './tableIndexes';

const findPhotosByOwner = createChildLookup<Photo>((photo) => photo.ownerId);

/** Returns the owner's file paths in display order. The first is the cover. */
export function selectPhotoPaths(
  database: Database,
  ownerType: Photo['ownerType'],
  ownerId: string | undefined,
): string[] {
  if (ownerId === undefined) return [];
  return findPhotosByOwner(database.photos, ownerId)
    .filter((photo) => photo.ownerType === ownerType)
    .sort((first, second) => first.sortOrder - second.sortOrder)
    .map((photo) => photo.filePath);
}
