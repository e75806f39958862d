import type { Database } from '@/domain/database';
import { getLocalDate } from '@/domain/dates';
import type { ExportFile } from '@/services/BackupFiles';
import type { Services } from '@/services/Services';
import { StorageError } from '@/storage/Repository';

import { assertWithinLimit } from './BackupError';
import { DATA_FILE_NAME, serializeDataFile } from './dataFile';
import { MAX_DATA_FILE_BYTES, MAX_ENTRY_COUNT, MAX_PHOTO_BYTES } from './limits';
import { processSequentially, type ProgressOptions, yieldToEventLoop } from './progress';
import { createArchiveWriter } from './zip/archiveWriter';

export interface ExportResult {
  file: ExportFile;
  fileName: string;
  byteCount: number;
  missingPhotoCount: number;
}

function runFileOperation<Result>(fileName: string, operation: () => Result): Result {
  try {
    return operation();
  } catch (cause) {
    throw new StorageError(`failed to write fileName=${fileName}`, { cause });
  }
}

/**
 * Writes `database`, which is immutable and therefore one snapshot, with one photo in memory at a time. Rejects
 * with StorageError, AbortError, or BackupError if an import would refuse the size; no file then remains.
 */
export async function exportBackup(
  database: Database,
  { backupFiles, photoStore, clock }: Pick<Services, 'backupFiles' | 'photoStore' | 'clock'>,
  progressOptions: ProgressOptions,
): Promise<ExportResult> {
  await yieldToEventLoop(progressOptions.signal);

  const exportedAt = clock.getCurrentTime().toISOString();
  const dataBytes = serializeDataFile({ exportedAt, database });
  const photoPaths = [...new Set(database.photos.map((photo) => photo.filePath))];
  assertWithinLimit(`${DATA_FILE_NAME} size`, dataBytes.length, MAX_DATA_FILE_BYTES);
  assertWithinLimit('entryCount', photoPaths.length + 1, MAX_ENTRY_COUNT);

  const fileName = `woolsage-backup-${getLocalDate(exportedAt)}.zip`;
  const file = runFileOperation(fileName, () => backupFiles.createExportFile(fileName));
  const writer = createArchiveWriter((chunk) => runFileOperation(fileName, () => file.writeBytes(chunk)));
  let missingPhotoCount = 0;

  async function addPhoto(filePath: string): Promise<void> {
    // One unusable photo must not prevent a backup of everything else.
    const bytes = await photoStore.readPhoto(filePath).catch(() => null);
    if (bytes && bytes.length <= MAX_PHOTO_BYTES) writer.addEntry(filePath, bytes);
    else missingPhotoCount += 1;
  }

  try {
    writer.addEntry(DATA_FILE_NAME, dataBytes);
    await processSequentially(photoPaths, progressOptions, addPhoto);
    const byteCount = writer.finishArchive();
    runFileOperation(fileName, () => file.closeFile());
    return { file, fileName, byteCount, missingPhotoCount };
  } catch (error) {
    file.discardFile();
    throw error;
  }
}
