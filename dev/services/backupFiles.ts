import type { BackupFiles } from '@/services/BackupFiles';

export function createBrowserBackupFiles(): BackupFiles {
  return {};
}
