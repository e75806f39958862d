import { createFakeBackupFiles } from './backupFiles';
import { createFakeClock } from './clock';
import { createFakePhotoStore } from './photoStore';
import { createInMemoryRepository } from './repository';
import { createDeviceLocaleFixture } from '../fixtures/records';

export function createFakeServices(tables = {}) {
  let idCount = 0;

  return {
    repository: createInMemoryRepository(tables),
    photoStore: createFakePhotoStore(),
    backupFiles: createFakeBackupFiles(),
    clock: createFakeClock(),
    datePicker: { kind: 'dialog', openDialog: jest.fn() },
    generateId: () => `generated-${++idCount}`,
    getDeviceLocale: () => createDeviceLocaleFixture(),
    playHaptic: jest.fn(),
  };
}
