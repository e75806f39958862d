import { createPhonePhotoStore } from '@/services/phone/photoStore';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../fakes/photoFileSystem').createFakePhotoFileSystem(),
);
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));

const { files, File, Paths } = jest.requireMock('expo-file-system');
const BYTES = Uint8Array.of(1, 2, 3);

afterEach(() => {
  files.clear();
  jest.restoreAllMocks();
});

test('writePhoto returns a path relative to the document directory', async () => {
  expect(await createPhonePhotoStore().writePhoto(BYTES)).toBe('photos/uuid.jpg');
  expect(files.get('file:///documents/photos/uuid.jpg')).toEqual(BYTES);
});

test('a failed writePhoto leaves no partial file', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  await expect(createPhonePhotoStore().writePhoto(BYTES)).rejects.toThrow('ENOSPC');
  expect(files.size).toBe(0);
});

test('getPhotoUri follows a changed iOS container path', () => {
  jest.replaceProperty(Paths, 'document', { uri: 'file:///updated-container/' });

  expect(createPhonePhotoStore().getPhotoUri('photos/a.jpg')).toBe('file:///updated-container/photos/a.jpg');
});

test('readPhoto returns the written bytes', async () => {
  const photoStore = createPhonePhotoStore();

  expect(await photoStore.readPhoto(await photoStore.writePhoto(BYTES))).toEqual(BYTES);
});

test('readPhoto resolves to null for a missing file', async () => {
  expect(await createPhonePhotoStore().readPhoto('photos/missing.jpg')).toBeNull();
});

test('listPhotoPaths is empty before the photo directory exists', () => {
  expect(createPhonePhotoStore().listPhotoPaths()).toEqual([]);
});

test('listPhotoPaths excludes the MMKV files in the document directory', () => {
  files.set('file:///documents/mmkv/replica-a', BYTES).set('file:///documents/photos/a.jpg', BYTES);

  expect(createPhonePhotoStore().listPhotoPaths()).toEqual(['photos/a.jpg']);
});

test('deletePhotos continues after a missing file', () => {
  files.set('file:///documents/photos/a.jpg', BYTES);

  createPhonePhotoStore().deletePhotos(['photos/missing.jpg', 'photos/a.jpg']);

  expect(files.size).toBe(0);
});
