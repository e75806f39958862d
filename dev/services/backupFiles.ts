import type { BackupFiles, ExportFile, ImportFile } from '@/services/BackupFiles';
import { getDocumentAsync } from 'expo-document-picker';

/** A download stands in for both the share sheet and the directory picker. */
function createExportFile(fileName: string): ExportFile {
  const chunks: BlobPart[] = [];
  let blob = new Blob();

  function downloadFile(): void {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  }

  return {
    writeBytes: (chunk) => void chunks.push(chunk.slice()),
    closeFile() {
      blob = new Blob(chunks, { type: 'application/zip' });
    },
    discardFile: () => undefined,
    shareFile: async () => downloadFile(),
    async saveToDirectory() {
      downloadFile();
      return true;
    },
  };
}

async function openImportFile(file: File): Promise<ImportFile> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  return {
    size: bytes.length,
    readBytes: (offset, length) => bytes.subarray(offset, offset + length),
    discardFile: () => undefined,
  };
}

export function createBrowserBackupFiles(): BackupFiles {
  return {
    // Emulating an Android device in the browser previews "Save to folder".
    canSaveToDirectory: navigator.userAgent.includes('Android'),
    createExportFile,

    async pickFile() {
      const { assets } = await getDocumentAsync({ base64: false });
      const file = assets?.[0]?.file;
      return file ? { openFile: () => openImportFile(file) } : null;
    },
  };
}
