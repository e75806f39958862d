import type { BackupFiles } from '../BackupFiles';

export function createPhoneBackupFiles(): BackupFiles {
  return {};
}
