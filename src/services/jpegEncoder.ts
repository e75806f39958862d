import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { calculateDownscaledSize } from '@/domain/photos/geometry';

const JPEG_QUALITY = 0.85;

/**
 * Writes a JPEG of at most 2048 px on the long edge to the cache and returns its URI. A small JPEG is also
 * re-encoded, which removes its GPS metadata.
 */
export async function encodeJpeg(imageUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(imageUri);
  let originalImage: ImageRef | undefined;
  let resizedImage: ImageRef | undefined;

  try {
    // The rendered size includes the EXIF rotation, which the size reported by the picker may not.
    originalImage = await context.renderAsync();
    const downscaledSize = calculateDownscaledSize(originalImage);
    if (downscaledSize) resizedImage = await context.resize(downscaledSize).renderAsync();

    const { uri } = await (resizedImage ?? originalImage).saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return uri;
  } finally {
    resizedImage?.release();
    originalImage?.release();
    context.release();
  }
}
