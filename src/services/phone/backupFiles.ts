import { randomUUID } from 'expo-crypto';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { StorageError } from '@/storage/Repository';

import type { BackupFiles, ExportFile, ImportFile } from '../BackupFiles';

const TEMPORARY_DIRECTORY_NAME = 'backups';

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

/** Each file has its own directory, so that an export cannot replace one that a receiver is still reading. */
function createTemporaryDirectory(): Directory {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return directory;
}

function discardDirectory(directory: Directory, openHandle?: FileHandle): void {
  try {
    openHandle?.close();
    directory.delete();
  } catch {
    // delete() throws for a missing directory. After any other failure the next launch deletes it.
  }
}

/** Deletes the truncated file that a failed copy leaves in `directory`, but never an entry that existed before. */
async function copyWithCleanup(file: File, directory: Directory): Promise<void> {
  const findCopy = (): File | Directory | undefined =>
    directory.list().find(({ name }) => name === file.name);
  const hasExistingEntry = findCopy() !== undefined;
  try {
    await file.copy(directory);
  } catch (error) {
    if (!hasExistingEntry) findCopy()?.delete();
    throw error;
  }
}

/** On a name collision, copies `name.zip` as `name-2.zip`, `name-3.zip` and so on. */
async function copyUnderUnusedName(file: File, directory: Directory): Promise<void> {
  const originalName = file.name;
  try {
    for (let copyNumber = 2; ; copyNumber++) {
      try {
        return await copyWithCleanup(file, directory);
      } catch (error) {
        if (!hasErrorCode(error, 'ERR_DESTINATION_ALREADY_EXISTS')) throw error;
      }
      // A copy into a content:// directory always takes the name of its source.
      file.rename(originalName.replace(/\.zip$/, `-${copyNumber}.zip`));
    }
  } finally {
    if (file.name !== originalName) file.rename(originalName);
  }
}

async function saveToDirectory(file: File): Promise<boolean> {
  try {
    await copyUnderUnusedName(file, await Directory.pickDirectoryAsync());
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'ERR_PICKER_CANCELLED')) return false;
    throw error;
  }
}

function createExportFile(fileName: string): ExportFile {
  const directory = createTemporaryDirectory();
  const file = new File(directory, fileName);
  file.create();
  const handle = file.open(FileMode.WriteOnly);

  return {
    writeBytes: (chunk) => handle.writeBytes(chunk),
    closeFile: () => handle.close(),
    discardFile: () => discardDirectory(directory, handle),
    shareFile: () => shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive' }),
    saveToDirectory: () => saveToDirectory(file),
  };
}

/** A handle cannot seek reliably in a content:// URI, so it is read from a local copy. */
async function copyContentUri({ uri, size = 0 }: DocumentPickerAsset, destination: File): Promise<void> {
  const { availableDiskSpace } = Paths;
  if (size > availableDiskSpace) {
    throw new StorageError(`size=${size} exceeds availableDiskSpace=${availableDiskSpace}`);
  }
  await new File(uri).copy(destination);
}

async function openImportFile(asset: DocumentPickerAsset): Promise<ImportFile> {
  const directory = createTemporaryDirectory();
  const file = new File(directory, 'import.zip');
  try {
    await (Platform.OS === 'android' ? copyContentUri(asset, file) : new File(asset.uri).move(file));
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      readBytes(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      discardFile: () => discardDirectory(directory, handle),
    };
  } catch (error) {
    discardDirectory(directory);
    throw error;
  }
}

/** Also deletes the temporary files of earlier launches. */
export function createPhoneBackupFiles(): BackupFiles {
  discardDirectory(new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME));

  return {
    canSaveToDirectory: Platform.OS === 'android',
    createExportFile,

    async pickFile() {
      // Providers disagree on the MIME type of a zip. On Android the picker's own copy blocks the main thread.
      const { assets } = await getDocumentAsync({
        type: '*/*',
        copyToCacheDirectory: Platform.OS !== 'android',
      });
      const asset = assets?.[0];
      return asset ? { openFile: () => openImportFile(asset) } : null;
    },
  };
}
