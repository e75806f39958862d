import { randomUUID } from 'expo-crypto';

import type { Services } from '../Services';
import { createPhoneBackupFiles } from './backupFiles';
import { createPhoneDatePicker } from './datePicker';
import { getDeviceLocale } from './deviceLocale';
import { createPhoneDraftStore } from './draftStore';
import { playHaptic } from './haptics';
import { createPhonePhotoPicker } from './photoPicker';
import { createPhonePhotoStore } from './photoStore';
import { createPhoneRepository } from './repository';

export function createPhoneServices(): Services {
  const photoStore = createPhonePhotoStore();

  return {
    repository: createPhoneRepository(photoStore),
    draftStore: createPhoneDraftStore(),
    photoStore,
    photoPicker: createPhonePhotoPicker(),
    backupFiles: createPhoneBackupFiles(),
    clock: { getCurrentTime: () => new Date() },
    datePicker: createPhoneDatePicker(),
    generateId: randomUUID,
    getDeviceLocale,
    playHaptic,
  };
}
