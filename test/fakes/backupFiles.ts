export function createFakeBackupFiles() {
  return {};
}
