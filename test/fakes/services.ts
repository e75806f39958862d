import { createDraftStore } from '@/storage/draftStore';

import { createFakeBackupFiles } from './backupFiles';
import { createFakeClock } from './clock';
import { createInMemoryKeyValueStore } from './keyValueStore';
import { createFakePhotoPicker } from './photoPicker';
import { createFakePhotoStore } from './photoStore';
import { createInMemoryRepository } from './repository';
import { createDeviceLocaleFixture } from '../fixtures/records';

export function createFakeServices(tables = {}) {
  let idCount = 0;

  return {
    repository: createInMemoryRepository(tables),
    draftStore: createDraftStore(createInMemoryKeyValueStore()),
    photoStore: createFakePhotoStore(),
    photoPicker: createFakePhotoPicker(),
    backupFiles: createFakeBackupFiles(),
    clock: createFakeClock(),
    datePicker: { kind: 'dialog', openDialog: jest.fn() },
    generateId: () => `generated-${++idCount}`,
    getDeviceLocale: () => createDeviceLocaleFixture(),
    playHaptic: jest.fn(),
  };
}
