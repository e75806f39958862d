import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { createPhotoPath, PHOTO_DIRECTORY_NAME } from '@/domain/schemas/photo';

import type { PhotoStore } from '../PhotoStore';

function getPhotoFile(filePath: string): File {
  return new File(Paths.document, filePath);
}

export function createPhonePhotoStore(): PhotoStore {
  const photoDirectory = new Directory(Paths.document, PHOTO_DIRECTORY_NAME);

  function deletePhotos(filePaths: readonly string[]): void {
    for (const filePath of filePaths) {
      try {
        getPhotoFile(filePath).delete();
      } catch {
        // delete() throws for a missing file. Any other failure leaves an orphan for a later launch.
      }
    }
  }

  return {
    deletePhotos,

    getPhotoUri: (filePath) => getPhotoFile(filePath).uri,

    listPhotoPaths() {
      if (!photoDirectory.exists) return [];
      return photoDirectory.list().map((entry) => `${PHOTO_DIRECTORY_NAME}/${entry.name}`);
    },

    async readPhoto(filePath) {
      const file = getPhotoFile(filePath);
      return file.exists ? file.bytes() : null;
    },

    async writePhoto(bytes) {
      const filePath = createPhotoPath(randomUUID());
      const file = getPhotoFile(filePath);
      try {
        file.create({ intermediates: true });
        file.write(bytes);
      } catch (error) {
        deletePhotos([filePath]);
        throw error;
      }
      return filePath;
    },
  };
}
