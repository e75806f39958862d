import { encodeJpeg } from '@/services/jpegEncoder';
import type { PhotoPicker, PhotoSource } from '@/services/PhotoPicker';

function chooseFiles(source: PhotoSource, maxCount: number): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = source === 'library' && maxCount > 1;
  if (source === 'camera') input.capture = 'environment';

  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/**
 * A file chooser stands in for the photo library and the camera. `?photoPermission=denied` denies both until
 * Open Settings is pressed.
 */
export function createBrowserPhotoPicker(): PhotoPicker {
  let isPermissionDenied = new URL(location.href).searchParams.get('photoPermission') === 'denied';

  return {
    async pickImages(source, maxCount) {
      const files = isPermissionDenied ? [] : await chooseFiles(source, maxCount);
      return { isPermissionDenied, imageUris: files.map((file) => URL.createObjectURL(file)) };
    },

    takePendingImages: async () => [],

    async encodeImage(imageUri) {
      const jpegUri = await encodeJpeg(imageUri).finally(() => URL.revokeObjectURL(imageUri));
      const response = await fetch(jpegUri);
      URL.revokeObjectURL(jpegUri);
      return new Uint8Array(await response.arrayBuffer());
    },

    async openSystemSettings() {
      isPermissionDenied = false;
    },
  };
}
