export interface ByteSource {
  size: number;
  readBytes(offset: number, length: number): Uint8Array;
}

/** A temporary copy of the file that the user picked. */
export interface ImportFile extends ByteSource {
  /** Closes and deletes the copy. Never throws. */
  discardFile(): void;
}

interface PickedFile {
  /** Rejects with StorageError if there is no space for the copy. */
  openFile(): Promise<ImportFile>;
}

/** A temporary file. Unless discarded it exists until the next launch, because a receiver may read it later. */
export interface ExportFile {
  writeBytes(chunk: Uint8Array): void;
  closeFile(): void;
  /** Closes and deletes an incomplete file. Never throws. */
  discardFile(): void;
  /** Resolves when the share sheet closes, whether or not the file was shared. */
  shareFile(): Promise<void>;
  /** Resolves to false if the user picks no directory. Never overwrites an existing file. */
  saveToDirectory(): Promise<boolean>;
}

export interface BackupFiles {
  /** True where the share sheet may have no local target, so that `saveToDirectory` is also offered. */
  canSaveToDirectory: boolean;
  createExportFile(fileName: string): ExportFile;
  /** Resolves to null if the user picks no file. */
  pickFile(): Promise<PickedFile | null>;
}
