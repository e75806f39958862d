import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createPhoneBackupFiles } from '@/services/phone/backupFiles';
import { StorageError } from '@/storage/Repository';

// expo-file-system runs on the in-memory file system that it ships for jest-expo.
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE_NAME = 'woolsage-backup-2027-01-08.zip';
const isAndroid = Platform.OS === 'android';
const temporaryDirectory = new Directory(Paths.cache, 'backups');
const userDirectory = new Directory(Paths.document, 'downloads');

let backupFiles;

beforeEach(() => {
  userDirectory.create({ overwrite: true });
  backupFiles = createPhoneBackupFiles();
});

afterEach(() => jest.restoreAllMocks());

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

function writeExportFile(chunks = [[1, 2], [3]]) {
  const file = backupFiles.createExportFile(FILE_NAME);
  for (const chunk of chunks) file.writeBytes(new Uint8Array(chunk));
  file.closeFile();
  return file;
}

async function shareExportFile(exportFile) {
  await exportFile.shareFile();
  return new File(shareAsync.mock.lastCall[0]);
}

function pickUserFile(assetOverrides = {}) {
  const file = new File(userDirectory, FILE_NAME);
  file.write(new Uint8Array([10, 11, 12, 13]));
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, size: 4, ...assetOverrides }],
  });
  return backupFiles.pickFile();
}

describe('an export', () => {
  test('is shared as a zip under its file name', async () => {
    await writeExportFile().shareFile();

    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringContaining(`/${FILE_NAME}`), {
      mimeType: 'application/zip',
      UTI: 'public.zip-archive',
    });
  });

  test('keeps its content after sharing and after a second export', async () => {
    const sharedFile = await shareExportFile(writeExportFile());

    writeExportFile([[9]]);

    expect([...sharedFile.bytesSync()]).toEqual([1, 2, 3]);
  });

  test('is deleted at the next launch', async () => {
    const sharedFile = await shareExportFile(writeExportFile());

    createPhoneBackupFiles();

    expect(sharedFile.exists).toBe(false);
  });

  test('is deleted by discardFile', () => {
    backupFiles.createExportFile(FILE_NAME).discardFile();

    expect(temporaryDirectory.list()).toEqual([]);
  });
});

describe('saveToDirectory', () => {
  beforeEach(() => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(userDirectory);
  });

  test('is offered on Android only', () => {
    expect(backupFiles.canSaveToDirectory).toBe(isAndroid);
  });

  test('copies the file into the picked directory', async () => {
    await expect(writeExportFile().saveToDirectory()).resolves.toBe(true);

    expect([...new File(userDirectory, FILE_NAME).bytesSync()]).toEqual([1, 2, 3]);
  });

  test('resolves to false when the picker is canceled', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(createCodedError('ERR_PICKER_CANCELLED'));

    await expect(writeExportFile().saveToDirectory()).resolves.toBe(false);
  });

  test('rejects when the copy fails', async () => {
    jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(createCodedError('ERR_UNABLE_TO_COPY'));

    await expect(writeExportFile().saveToDirectory()).rejects.toThrow('ERR_UNABLE_TO_COPY');
  });

  test('deletes the truncated file of a failed copy', async () => {
    jest.spyOn(File.prototype, 'copy').mockImplementationOnce(async () => {
      new File(userDirectory, FILE_NAME).write(new Uint8Array([1]));
      throw createCodedError('ERR_UNABLE_TO_COPY');
    });

    await expect(writeExportFile().saveToDirectory()).rejects.toThrow();

    expect(userDirectory.list()).toEqual([]);
  });

  test('keeps an existing file of the same name when the copy fails', async () => {
    const existingFile = new File(userDirectory, FILE_NAME);
    existingFile.write(new Uint8Array([7]));
    jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(createCodedError('ERR_UNABLE_TO_COPY'));

    await expect(writeExportFile().saveToDirectory()).rejects.toThrow();

    expect([...existingFile.bytesSync()]).toEqual([7]);
  });

  describe('after a name collision', () => {
    beforeEach(() => {
      jest
        .spyOn(File.prototype, 'copy')
        .mockRejectedValueOnce(createCodedError('ERR_DESTINATION_ALREADY_EXISTS'));
    });

    test('numbers the copy', async () => {
      await writeExportFile().saveToDirectory();

      expect(userDirectory.list().map((file) => file.name)).toEqual(['woolsage-backup-2027-01-08-2.zip']);
    });

    test('leaves the export at its shared URI', async () => {
      const exportFile = writeExportFile();
      const sharedFile = await shareExportFile(exportFile);

      await exportFile.saveToDirectory();

      expect(sharedFile.exists).toBe(true);
    });
  });
});

describe('pickFile', () => {
  test('accepts any type, and lets the picker copy on iOS only', async () => {
    await pickUserFile();

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: !isAndroid });
  });

  test('resolves to null when the picker is canceled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    await expect(backupFiles.pickFile()).resolves.toBeNull();
  });
});

describe('a picked file', () => {
  test('is read at any offset', async () => {
    const file = await (await pickUserFile()).openFile();

    expect([...file.readBytes(file.size - 2, 2), ...file.readBytes(0, 1)]).toEqual([12, 13, 10]);
  });

  test('is opened only as a temporary copy', async () => {
    const openSpy = jest.spyOn(File.prototype, 'open');

    await (await pickUserFile()).openFile();

    expect(openSpy.mock.contexts.map((file) => file.uri)).toEqual([
      expect.stringContaining('/cache/backups/'),
    ]);
  });

  test('leaves no temporary copy after discardFile', async () => {
    const file = await (await pickUserFile()).openFile();

    file.discardFile();

    expect(temporaryDirectory.list()).toEqual([]);
  });

  // On iOS the picked URI is already the picker's copy.
  if (isAndroid) {
    test('stays where the user keeps it', async () => {
      const file = await (await pickUserFile()).openFile();

      file.discardFile();

      expect(new File(userDirectory, FILE_NAME).exists).toBe(true);
    });

    test('rejects with StorageError when it exceeds the free space', async () => {
      const pickedFile = await pickUserFile({ size: Paths.availableDiskSpace + 1 });

      await expect(pickedFile.openFile()).rejects.toThrow(StorageError);
    });
  }
});
