import type { Database } from '@/domain/database';
import type { Photo } from '@/domain/schemas/photo';
import type { ByteSource } from '@/services/BackupFiles';
import type { PhotoStore } from '@/services/PhotoStore';
import { StorageError } from '@/storage/Repository';

import { type BackupContent, DATA_FILE_NAME, parseDataFile } from './dataFile';
import { MAX_DATA_FILE_BYTES, MAX_PHOTO_BYTES } from './limits';
import { processSequentially, type ProgressOptions } from './progress';
import { type ArchiveReader, openArchive } from './zip/archiveReader';

export interface ValidatedBackup extends BackupContent {
  archive: ArchiveReader;
  /** The number of photo records that have no entry in `archive`. They are omitted from `database`. */
  missingPhotoCount: number;
}

interface ImportTarget {
  photoStore: PhotoStore;
  replaceDatabase: (database: Database) => void;
}

/** Validates everything except the content of the photos, and writes nothing. Throws BackupError. */
export function validateBackup(source: ByteSource): ValidatedBackup {
  const archive = openArchive(source, DATA_FILE_NAME);
  const { exportedAt, database } = parseDataFile(archive.readEntry(DATA_FILE_NAME, MAX_DATA_FILE_BYTES));
  const photos = database.photos.filter((photo) => archive.hasEntry(photo.filePath));
  const missingPhotoCount = database.photos.length - photos.length;
  if (missingPhotoCount > 0) archive.verifyEntryNames();

  return { exportedAt, database: { ...database, photos }, archive, missingPhotoCount };
}

/**
 * Extracts the photos under new names, saves once, and only then deletes the previous photos. Rejects with
 * BackupError, StorageError or AbortError; no record and no photo has then changed.
 */
export async function importBackup(
  { database, archive }: ValidatedBackup,
  { photoStore, replaceDatabase }: ImportTarget,
  progressOptions: ProgressOptions,
): Promise<void> {
  const previousPhotoPaths = photoStore.listPhotoPaths();
  const photos: Photo[] = [];

  async function extractPhoto(photo: Photo): Promise<void> {
    const bytes = archive.readEntry(photo.filePath, MAX_PHOTO_BYTES);
    try {
      photos.push({ ...photo, filePath: await photoStore.writePhoto(bytes) });
    } catch (cause) {
      throw new StorageError(`failed to write photo id=${photo.id}`, { cause });
    }
  }

  try {
    await processSequentially(database.photos, progressOptions, extractPhoto);
    replaceDatabase({ ...database, photos });
  } catch (error) {
    photoStore.deletePhotos(photos.map((photo) => photo.filePath));
    throw error;
  }
  photoStore.deletePhotos(previousPhotoPaths);
}
