import { File, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Linking } from 'react-native';

import { encodeJpeg } from '../jpegEncoder';
import type { PhotoPicker, PickResult } from '../PhotoPicker';

const DENIED_RESULT: PickResult = { isPermissionDenied: true, imageUris: [] };
const CANCELED_RESULT: PickResult = { isPermissionDenied: false, imageUris: [] };

function getImageUris({ assets }: ImagePickerResult): string[] {
  return assets?.map((asset) => asset.uri) ?? [];
}

async function pickFromCamera(): Promise<PickResult> {
  // Without this request, the iOS camera rejects and never prompts.
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return DENIED_RESULT;

  try {
    const result = await launchCameraAsync({ mediaTypes: 'images' });
    return { isPermissionDenied: false, imageUris: getImageUris(result) };
  } catch (error) {
    // Below Android 10 the launch also requests the storage permission.
    if (error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS') {
      return DENIED_RESULT;
    }
    throw error;
  }
}

async function pickFromLibrary(maxCount: number): Promise<PickResult> {
  const { granted, accessPrivileges } = await requestMediaLibraryPermissionsAsync();
  if (!granted && accessPrivileges !== 'limited') return DENIED_RESULT;

  const result = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  return { isPermissionDenied: false, imageUris: getImageUris(result) };
}

function deleteCacheFile(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  try {
    new File(uri).delete();
  } catch {
    // The operating system evicts a cache file that remains.
  }
}

export function createPhonePhotoPicker(): PhotoPicker {
  let isPickerOpen = false;

  return {
    async pickImages(source, maxCount) {
      // The library reads selectionLimit: 0 as unlimited.
      if (maxCount < 1) throw new RangeError(`maxCount must be at least 1, got ${maxCount}`);
      // On iOS a second launch leaves the promise of the first one pending.
      if (isPickerOpen) return CANCELED_RESULT;

      isPickerOpen = true;
      try {
        return await (source === 'camera' ? pickFromCamera() : pickFromLibrary(maxCount));
      } finally {
        isPickerOpen = false;
      }
    },

    async takePendingImages() {
      const result = await getPendingResultAsync();
      if (!result) return [];
      if ('code' in result) throw new Error(`pending picker result has code=${result.code}`);
      return getImageUris(result);
    },

    async encodeImage(imageUri) {
      const jpegUri = await encodeJpeg(imageUri).finally(() => deleteCacheFile(imageUri));
      return new File(jpegUri).bytes().finally(() => deleteCacheFile(jpegUri));
    },

    openSystemSettings: () => Linking.openSettings(),
  };
}
