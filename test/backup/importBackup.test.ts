import { zipSync } from 'fflate';

import { AbortError } from '@/backup/progress';
import { StorageError } from '@/storage/Repository';

import { createPhotoFixture } from '../fixtures/records';
import {
  createAbortingOptions,
  createArchive,
  createArchiveFiles,
  createPopulatedServices,
  exportArchive,
  importArchive,
} from '../support/backups';

const OLD_PHOTO_PATHS = ['photos/yarn.jpg', 'photos/project.jpg'];
const NEW_PHOTO_PATHS = ['photos/photo-1.jpg', 'photos/photo-2.jpg'];

let services;

beforeEach(() => {
  services = createPopulatedServices();
});

function listReferencedPaths() {
  return services.repository.loadDatabase().photos.map((photo) => photo.filePath);
}

function expectNoChange() {
  expect(services.repository.writeCount).toBe(0);
  expect(services.photoStore.listPhotoPaths()).toEqual(OLD_PHOTO_PATHS);
}

test('photos get generated names', async () => {
  await importArchive(createArchive(), services);

  expect(listReferencedPaths()).toEqual(NEW_PHOTO_PATHS);
});

test('only the referenced photos of the backup remain', async () => {
  await importArchive(zipSync({ ...createArchiveFiles(), 'photos/extra.jpg': new Uint8Array(1) }), services);

  expect(services.photoStore.listPhotoPaths()).toEqual(NEW_PHOTO_PATHS);
});

test('the single save happens while both the old and the new photos exist', async () => {
  const photoPathsAtEachSave = [];
  services.repository.replaceDatabase = () => photoPathsAtEachSave.push(services.photoStore.listPhotoPaths());

  await importArchive(createArchive(), services);

  expect(photoPathsAtEachSave).toEqual([[...OLD_PHOTO_PATHS, ...NEW_PHOTO_PATHS]]);
});

test('records that share a file each get their own', async () => {
  const photos = [createPhotoFixture(), createPhotoFixture({ id: 'photo-2', ownerId: 'yarn-2' })];
  const { bytes } = await exportArchive(createPopulatedServices({ photos }));

  await importArchive(bytes, services);

  expect(listReferencedPaths()).toEqual(NEW_PHOTO_PATHS);
});

test('a failed save changes nothing', async () => {
  services.repository.isFailing = true;

  await expect(importArchive(createArchive(), services)).rejects.toThrow(StorageError);

  expectNoChange();
});

test('a failed write of the second photo changes nothing', async () => {
  const { writePhoto } = services.photoStore;
  services.photoStore.writePhoto = jest
    .fn()
    .mockImplementationOnce(writePhoto)
    .mockRejectedValue(new Error('ENOSPC'));

  await expect(importArchive(createArchive(), services)).rejects.toThrow(StorageError);

  expectNoChange();
});

test.each([0, 1, 2])('an abort after %i photos changes nothing', async (photoCount) => {
  const options = createAbortingOptions(photoCount);

  await expect(importArchive(createArchive(), services, options)).rejects.toThrow(AbortError);

  expectNoChange();
});
