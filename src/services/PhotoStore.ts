/** Photo files. Every `filePath` is relative: `photos/<name>.jpg`. */
export interface PhotoStore {
  /** Returns a URI for an image component, whether or not the file exists. */
  getPhotoUri(filePath: string): string;
  listPhotoPaths(): string[];
  /** Resolves to null if the file does not exist. */
  readPhoto(filePath: string): Promise<Uint8Array | null>;
  /** Writes JPEG bytes unchanged under a generated name and resolves to its filePath. */
  writePhoto(bytes: Uint8Array): Promise<string>;
  /** Never throws: a file that cannot be deleted is removed as an orphan at a later launch. */
  deletePhotos(filePaths: readonly string[]): void;
}
