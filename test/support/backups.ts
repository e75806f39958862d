import { readFileSync } from 'node:fs';
import path from 'node:path';

import { strFromU8, strToU8, zipSync } from 'fflate';

import { serializeDataFile } from '@/backup/dataFile';
import { exportBackup } from '@/backup/exportBackup';
import { importBackup, validateBackup } from '@/backup/importBackup';

import { createByteSource } from '../fakes/backupFiles';
import { createFakeServices } from '../fakes/services';
import { createCompleteDatabase } from '../fixtures/completeDatabase';

/** The content is unique to `filePath` and contains ZIP signatures, as a real photo can. */
export function createPhotoBytes(filePath) {
  return strToU8(`PK\x03\x04PK\x07\x08${filePath}PK\x01\x02PK\x05\x06`, true);
}

export function writePhotoFiles({ repository, photoStore }) {
  for (const { filePath } of repository.loadDatabase().photos) {
    photoStore.files.set(filePath, createPhotoBytes(filePath));
  }
}

/** Returns fake services that hold the complete database, with `tables` replaced, and its photo files. */
export function createPopulatedServices(tables = {}) {
  const services = createFakeServices(createCompleteDatabase(tables));
  writePhotoFiles(services);
  return services;
}

/** Returns the stored database with each photo's bytes instead of its filePath, which an import regenerates. */
export function readStoredState({ repository, photoStore }) {
  const database = repository.loadDatabase();
  const photos = database.photos.map(({ filePath, ...photo }) => ({
    ...photo,
    bytes: [...photoStore.files.get(filePath)],
  }));
  return { ...database, photos };
}

export function createProgressOptions(overrides = {}) {
  return { signal: new AbortController().signal, onProgress: () => {}, ...overrides };
}

export function createAbortingOptions(abortedAtCount) {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress: ({ completedCount }) => completedCount === abortedAtCount && controller.abort(),
  };
}

/** Resolves to the result of exportBackup and the `bytes` of the file. */
export async function exportArchive(services, progressOptions = createProgressOptions()) {
  const result = await exportBackup(services.repository.loadDatabase(), services, progressOptions);
  await result.file.shareFile();
  return { ...result, bytes: services.backupFiles.sharedFiles.at(-1).bytes };
}

export async function importArchive(
  bytes,
  { repository, photoStore },
  progressOptions = createProgressOptions(),
) {
  const backup = validateBackup(createByteSource(bytes));
  await importBackup(backup, { photoStore, replaceDatabase: repository.replaceDatabase }, progressOptions);
}

/** Imports `bytes` into a fresh install and resolves to its stored state. */
export async function readImportedState(bytes) {
  const services = createFakeServices();
  await importArchive(bytes, services);
  return readStoredState(services);
}

export function readBackupFixture(fileName) {
  return new Uint8Array(readFileSync(path.join(__dirname, '../fixtures/backups', fileName)));
}

/** Returns the data.json of the complete database, with `overrides` applied to its top-level keys. */
export function createDataFile(overrides = {}) {
  const bytes = serializeDataFile({
    exportedAt: '2026-12-29T03:30:00.000Z',
    database: createCompleteDatabase(),
  });
  return strToU8(JSON.stringify({ ...JSON.parse(strFromU8(bytes)), ...overrides }));
}

/** Returns the content of each file in a backup of the complete database, by path. */
export function createArchiveFiles(dataOverrides = {}) {
  return {
    'data.json': createDataFile(dataOverrides),
    'photos/yarn.jpg': createPhotoBytes('photos/yarn.jpg'),
    'photos/project.jpg': createPhotoBytes('photos/project.jpg'),
  };
}

export function createArchive(dataOverrides = {}) {
  return zipSync(createArchiveFiles(dataOverrides));
}
