/** Written photos get the fixed paths photos/photo-1.jpg, photos/photo-2.jpg and so on. */
export function createFakePhotoStore() {
  const files = new Map();
  let writeCount = 0;

  return {
    /** Bytes by filePath. */
    files,
    getPhotoUri: (filePath) => `file:///documents/${filePath}`,
    listPhotoPaths: () => [...files.keys()],
    readPhoto: async (filePath) => files.get(filePath) ?? null,
    async writePhoto(bytes) {
      writeCount += 1;
      const filePath = `photos/photo-${writeCount}.jpg`;
      files.set(filePath, bytes);
      return filePath;
    },
    deletePhotos: (filePaths) => filePaths.forEach((filePath) => files.delete(filePath)),
  };
}
