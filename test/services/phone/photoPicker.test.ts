import { Linking } from 'react-native';

import { createPhonePhotoPicker } from '@/services/phone/photoPicker';

jest.mock('expo-file-system', () =>
  jest.requireActual('../../fakes/photoFileSystem').createFakePhotoFileSystem(),
);
jest.mock('expo-image-picker', () => ({}));
jest.mock('@/services/jpegEncoder', () => ({ encodeJpeg: async () => 'file:///cache/encoded.jpg' }));

const { files } = jest.requireMock('expo-file-system');
const imagePicker = jest.requireMock('expo-image-picker');
const PICKED_URI = 'file:///cache/picked.heic';
const PICKED_RESULT = { canceled: false, assets: [{ uri: PICKED_URI }] };
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8);

let picker;

beforeEach(() => {
  files.clear();
  Object.assign(imagePicker, {
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
    requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
    launchCameraAsync: jest.fn(async () => PICKED_RESULT),
    launchImageLibraryAsync: jest.fn(async () => PICKED_RESULT),
    getPendingResultAsync: jest.fn(async () => null),
  });
  picker = createPhonePhotoPicker();
});

describe.each([
  ['camera', 'requestCameraPermissionsAsync', 'launchCameraAsync'],
  ['library', 'requestMediaLibraryPermissionsAsync', 'launchImageLibraryAsync'],
])('pickImages from the %s', (source, requestName, launchName) => {
  test('requests permission at first use', async () => {
    expect(imagePicker[requestName]).not.toHaveBeenCalled();

    await picker.pickImages(source, 1);

    expect(imagePicker[requestName]).toHaveBeenCalledTimes(1);
  });

  test('returns the picked URIs', async () => {
    expect(await picker.pickImages(source, 1)).toEqual({
      isPermissionDenied: false,
      imageUris: [PICKED_URI],
    });
  });

  test('does not launch after a denial', async () => {
    imagePicker[requestName].mockResolvedValue({ granted: false });

    expect(await picker.pickImages(source, 1)).toEqual({ isPermissionDenied: true, imageUris: [] });
    expect(imagePicker[launchName]).not.toHaveBeenCalled();
  });

  test('returns no URIs when canceled', async () => {
    imagePicker[launchName].mockResolvedValue({ canceled: true, assets: null });

    expect(await picker.pickImages(source, 1)).toEqual({ isPermissionDenied: false, imageUris: [] });
  });

  test('does not launch while a picker is open', async () => {
    await Promise.all([picker.pickImages(source, 1), picker.pickImages(source, 1)]);

    expect(imagePicker[launchName]).toHaveBeenCalledTimes(1);
  });

  test('launches again after a rejection', async () => {
    imagePicker[launchName].mockRejectedValueOnce(new Error('no activity'));
    await expect(picker.pickImages(source, 1)).rejects.toThrow('no activity');

    expect((await picker.pickImages(source, 1)).imageUris).toEqual([PICKED_URI]);
  });
});

test('limited library access counts as granted', async () => {
  imagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({
    granted: false,
    accessPrivileges: 'limited',
  });

  expect((await picker.pickImages('library', 1)).imageUris).toEqual([PICKED_URI]);
});

test('a storage permission rejected at camera launch counts as a denial', async () => {
  imagePicker.launchCameraAsync.mockRejectedValue(
    Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
  );

  expect((await picker.pickImages('camera', 1)).isPermissionDenied).toBe(true);
});

test('maxCount limits the library selection', async () => {
  await picker.pickImages('library', 7);

  expect(imagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 7 }),
  );
});

test('maxCount 0, which the library reads as unlimited, is rejected', async () => {
  await expect(picker.pickImages('library', 0)).rejects.toThrow(RangeError);
});

test.each([
  [PICKED_RESULT, [PICKED_URI]],
  [null, []],
])('takePendingImages maps %j to %j', async (pendingResult, expectedUris) => {
  imagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await picker.takePendingImages()).toEqual(expectedUris);
});

test('takePendingImages rejects for an error result', async () => {
  imagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: '' });

  await expect(picker.takePendingImages()).rejects.toThrow('code=ERR_READ');
});

describe('encodeImage', () => {
  beforeEach(() => {
    files.set('file:///cache/encoded.jpg', JPEG_BYTES);
  });

  test('returns the re-encoded bytes', async () => {
    expect(await picker.encodeImage(PICKED_URI)).toEqual(JPEG_BYTES);
  });

  test('deletes both cache files', async () => {
    files.set(PICKED_URI, Uint8Array.of(1));

    await picker.encodeImage(PICKED_URI);

    expect(files.size).toBe(0);
  });

  test('keeps a source file outside the cache', async () => {
    files.set('file:///DCIM/original.jpg', Uint8Array.of(1));

    await picker.encodeImage('file:///DCIM/original.jpg');

    expect([...files.keys()]).toEqual(['file:///DCIM/original.jpg']);
  });
});

test('openSystemSettings opens the settings of the app', async () => {
  await picker.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
