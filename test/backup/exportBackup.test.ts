import { strFromU8, unzipSync } from 'fflate';

import { AbortError } from '@/backup/progress';
import { StorageError } from '@/storage/Repository';

import { createCompleteDatabase, createRunningTimerSettings } from '../fixtures/completeDatabase';
import { createPhotoFixture, createYarnFixture } from '../fixtures/records';
import {
  createAbortingOptions,
  createPopulatedServices,
  createProgressOptions,
  exportArchive,
} from '../support/backups';

function readDataFile({ bytes }) {
  return JSON.parse(strFromU8(unzipSync(bytes)['data.json']));
}

function listEntryNames({ bytes }) {
  return Object.keys(unzipSync(bytes));
}

test('the file name has the local date', async () => {
  const services = createPopulatedServices();
  services.clock.setTime('2027-03-01T18:00:00');

  expect((await exportArchive(services)).fileName).toBe('woolsage-backup-2027-03-01.zip');
});

test('the archive has data.json and the referenced photos only', async () => {
  const services = createPopulatedServices();
  services.photoStore.files.set('photos/orphan.jpg', new Uint8Array(1));

  expect(listEntryNames(await exportArchive(services))).toEqual([
    'data.json',
    'photos/yarn.jpg',
    'photos/project.jpg',
  ]);
});

test('data.json has the header and each table as an array', async () => {
  const database = createCompleteDatabase();

  expect(readDataFile(await exportArchive(createPopulatedServices()))).toEqual({
    format: 'stash-backup',
    version: 1,
    exportedAt: '2027-01-08T17:00:00.000Z',
    ...database,
    settings: [database.settings],
  });
});

test('byteCount is the size of the file', async () => {
  const { byteCount, bytes } = await exportArchive(createPopulatedServices());

  expect(byteCount).toBe(bytes.length);
});

test('runningTimer is exported as null', async () => {
  const services = createPopulatedServices({ settings: createRunningTimerSettings() });

  expect(readDataFile(await exportArchive(services)).settings[0].runningTimer).toBeNull();
});

test('a save during the export does not reach the archive', async () => {
  const services = createPopulatedServices();
  const options = createProgressOptions({
    onProgress: () => services.repository.saveChanges({ photos: [] }),
  });

  expect(listEntryNames(await exportArchive(services, options))).toHaveLength(3);
});

test('each photo is written before the next is read', async () => {
  const services = createPopulatedServices();
  const operations = [];
  services.backupFiles.beforeOperation = (operation) => operations.push(operation);
  services.photoStore.readPhoto = async () => {
    operations.push('read');
    return new Uint8Array(1);
  };

  await exportArchive(services);

  const operationRuns = operations.filter((operation, index) => operation !== operations[index - 1]);
  expect(operationRuns).toEqual(['write', 'read', 'write', 'read', 'write', 'share']);
});

test('progress counts the photos', async () => {
  const onProgress = jest.fn();

  await exportArchive(createPopulatedServices(), createProgressOptions({ onProgress }));

  expect(onProgress.mock.calls.flat()).toEqual([
    { completedCount: 0, totalCount: 2 },
    { completedCount: 1, totalCount: 2 },
    { completedCount: 2, totalCount: 2 },
  ]);
});

test.each([
  ['missing', async () => null],
  ['unreadable', () => Promise.reject(new Error('EIO'))],
  ['over 32 MiB', async () => new Uint8Array(32 * 1024 * 1024 + 1)],
])('a photo that is %s is left out and counted', async (_condition, readPhoto) => {
  const services = createPopulatedServices();
  jest.spyOn(services.photoStore, 'readPhoto').mockImplementationOnce(readPhoto);

  const result = await exportArchive(services);

  expect(listEntryNames(result)).toEqual(['data.json', 'photos/project.jpg']);
  expect(result.missingPhotoCount).toBe(1);
});

test.each([0, 1, 2])('an abort after %i photos leaves no file', async (photoCount) => {
  const services = createPopulatedServices();

  await expect(exportArchive(services, createAbortingOptions(photoCount))).rejects.toThrow(AbortError);

  expect(services.backupFiles.temporaryFiles.size).toBe(0);
});

test('a failure at any write rejects with StorageError and leaves no file', async () => {
  // Each of the 3 entries has a header, data and a descriptor. The central directory follows them.
  const writeCount = 10;

  for (let faultIndex = 0; faultIndex < writeCount; faultIndex++) {
    const services = createPopulatedServices();
    let writeIndex = 0;
    services.backupFiles.beforeOperation = () => {
      if (writeIndex++ === faultIndex) throw new Error('ENOSPC');
    };

    await expect(exportArchive(services)).rejects.toThrow(StorageError);
    expect(services.backupFiles.temporaryFiles.size).toBe(0);
  }
});

test('a data.json over 64 MiB is refused, because it could not be imported', async () => {
  const yarns = Array(3400).fill(createYarnFixture({ notes: 'k'.repeat(20_000) }));

  await expect(exportArchive(createPopulatedServices({ yarns }))).rejects.toMatchObject({
    reason: 'tooLarge',
  });
});

test('more than 50,000 entries are refused, because they could not be imported', async () => {
  const photo = createPhotoFixture();
  const services = createPopulatedServices();
  services.repository.saveChanges({
    photos: Array.from({ length: 50_000 }, (_, index) => ({ ...photo, filePath: `photos/${index}.jpg` })),
  });

  await expect(exportArchive(services)).rejects.toMatchObject({ reason: 'tooLarge' });
});
