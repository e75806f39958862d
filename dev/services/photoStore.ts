import { createPhotoPath } from '@/domain/schemas/photo';
import type { PhotoStore } from '@/services/PhotoStore';
import { createStore, delMany, entries, set } from 'idb-keyval';

/** Fails to decode without a network request, as a missing file does on a phone. */
const MISSING_PHOTO_URI = 'data:image/jpeg;base64,';

/** Keeps photos in IndexedDB, so that they survive a reload. */
export async function createBrowserPhotoStore(): Promise<PhotoStore> {
  const blobStore = createStore('woolsage-photos', 'photos');
  const photos = new Map<string, { blob: Blob; uri: string }>();

  function registerPhoto(filePath: string, blob: Blob): void {
    photos.set(filePath, { blob, uri: URL.createObjectURL(blob) });
  }

  for (const [filePath, blob] of await entries<string, Blob>(blobStore)) registerPhoto(filePath, blob);

  return {
    getPhotoUri: (filePath) => photos.get(filePath)?.uri ?? MISSING_PHOTO_URI,
    listPhotoPaths: () => [...photos.keys()],

    async readPhoto(filePath) {
      const photo = photos.get(filePath);
      return photo ? new Uint8Array(await photo.blob.arrayBuffer()) : null;
    },

    async writePhoto(bytes) {
      const filePath = createPhotoPath(crypto.randomUUID());
      const blob = new Blob([bytes.slice()], { type: 'image/jpeg' });
      await set(filePath, blob, blobStore);
      registerPhoto(filePath, blob);
      return filePath;
    },

    deletePhotos(filePaths) {
      for (const filePath of filePaths) photos.delete(filePath);
      void delMany([...filePaths], blobStore);
    },
  };
}
