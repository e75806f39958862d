import { createEmptyDatabase } from '@/domain/database';
import type { Services } from '@/services/Services';
import { createDraftStore } from '@/storage/draftStore';
import { createReplicatedRepository } from '@/storage/replicatedRepository';

import { createBrowserBackupFiles } from './backupFiles';
import { BrowserCalendar } from './BrowserCalendar';
import { getBrowserLocale } from './deviceLocale';
import { createLocalStorageStore } from './localStorageStore';
import { createBrowserPhotoPicker } from './photoPicker';
import { createBrowserPhotoStore } from './photoStore';

const VIBRATION_PATTERNS_MS = { count: [10], reminder: [30, 60, 30], target: [80, 60, 160] };

export async function createBrowserServices(): Promise<Services> {
  const photoStore = await createBrowserPhotoStore();

  return {
    repository: createReplicatedRepository({
      replicas: [createLocalStorageStore('replica-a'), createLocalStorageStore('replica-b')],
      initialDatabase: createEmptyDatabase(),
      hasPhotoFiles: () => photoStore.listPhotoPaths().length > 0,
    }),
    draftStore: createDraftStore(createLocalStorageStore('draft')),
    photoStore,
    photoPicker: createBrowserPhotoPicker(),
    backupFiles: createBrowserBackupFiles(),
    clock: { getCurrentTime: () => new Date() },
    datePicker: { kind: 'inline', Calendar: BrowserCalendar },
    generateId: () => crypto.randomUUID(),
    getDeviceLocale: getBrowserLocale,
    playHaptic: (kind) => void navigator.vibrate?.(VIBRATION_PATTERNS_MS[kind]),
  };
}
