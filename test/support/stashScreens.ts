import { fillFields, pressButton } from './interactions';
import { renderApp } from './renderApp';
import { createFakePhotoStore } from '../fakes/photoStore';
import { createPhotoFixture, createYarnFixture } from '../fixtures/records';

export const STORED_PHOTO_BYTES = Uint8Array.of(1, 2, 3);

export function createPhotoStoreFixture(filePaths) {
  const photoStore = createFakePhotoStore();
  for (const filePath of filePaths) photoStore.files.set(filePath, STORED_PHOTO_BYTES);
  return photoStore;
}

/** Returns records for photos/stored-1.jpg, photos/stored-2.jpg and so on. */
export function createPhotoFixtures(photoCount, overrides = {}) {
  return Array.from({ length: photoCount }, (_, sortOrder) => {
    const id = `stored-${sortOrder + 1}`;
    return createPhotoFixture({ id, filePath: `photos/${id}.jpg`, sortOrder, ...overrides });
  });
}

export function loadPhotoPaths(repository) {
  return repository.loadDatabase().photos.map((photo) => photo.filePath);
}

export function fillRequiredYarnFields(name = 'Moss Merino') {
  return fillFields({ Name: name, 'Grams per skein': '100', 'Length per skein': '400', Skeins: '2' });
}

/** Renders the app with an empty stash and opens the yarn editor with its required fields filled. */
export async function renderNewYarnEditor() {
  const services = await renderApp();
  await pressButton('Add yarn');
  await fillRequiredYarnFields();
  return services;
}

/** Renders the app with Moss Merino (yarn-1) and a file for each photo record, and opens the yarn's screen. */
export async function renderYarnScreen({ photos = [], ...tables } = {}) {
  const photoStore = createPhotoStoreFixture(photos.map((photo) => photo.filePath));
  const services = await renderApp({ yarns: [createYarnFixture()], photos, ...tables }, { photoStore });
  await pressButton('Moss Merino');
  return services;
}

export async function renderYarnEditor(tables = {}) {
  const services = await renderYarnScreen(tables);
  await pressButton('Edit yarn');
  return services;
}

export async function addPhoto(sourceLabel = 'Choose from library') {
  await pressButton('Add photo');
  await pressButton(sourceLabel);
}

export async function addFiberRow(position, fiber, percent) {
  await pressButton('Add fiber');
  await fillFields({ [`Fiber ${position}`]: fiber, [`Fiber ${position} percent`]: percent });
}
