export function createByteSource(bytes) {
  return { size: bytes.length, readBytes: (offset, length) => bytes.slice(offset, offset + length) };
}

export function createFakeBackupFiles() {
  const backupFiles = {
    canSaveToDirectory: false,
    /** The content of the file that the user picks. Null cancels the picker. */
    pickedBytes: null,
    /** While false, the user cancels the directory picker. */
    isDirectoryPicked: true,
    /** Runs with 'open', 'write', 'share' or 'save' before that operation, and may throw. */
    beforeOperation: () => {},
    /** The temporary files that have not been discarded. */
    temporaryFiles: new Set(),
    sharedFiles: [],
    savedFiles: [],

    createExportFile(fileName) {
      const chunks = [];
      const readFile = () => ({ fileName, bytes: new Uint8Array(Buffer.concat(chunks)) });

      return registerTemporaryFile({
        writeBytes(chunk) {
          backupFiles.beforeOperation('write');
          chunks.push(chunk.slice());
        },
        closeFile() {},
        async shareFile() {
          backupFiles.beforeOperation('share');
          backupFiles.sharedFiles.push(readFile());
        },
        async saveToDirectory() {
          if (!backupFiles.isDirectoryPicked) return false;
          backupFiles.beforeOperation('save');
          backupFiles.savedFiles.push(readFile());
          return true;
        },
      });
    },

    pickFile: async () => backupFiles.pickedBytes && { openFile: openPickedFile },
  };

  function registerTemporaryFile(file) {
    backupFiles.temporaryFiles.add(file);
    return { ...file, discardFile: () => backupFiles.temporaryFiles.delete(file) };
  }

  async function openPickedFile() {
    backupFiles.beforeOperation('open');
    return registerTemporaryFile(createByteSource(backupFiles.pickedBytes));
  }

  return backupFiles;
}

export function failFileOperation(backupFiles, failingOperation) {
  backupFiles.beforeOperation = (operation) => {
    if (operation === failingOperation) throw new Error(`injected failure of operation=${operation}`);
  };
}
