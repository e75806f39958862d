import { getLocales } from 'expo-localization';
import { createMMKV } from 'react-native-mmkv';

import { createEmptyDatabase } from '@/domain/database';
import { createReplicatedRepository } from '@/storage/replicatedRepository';
import type { Repository } from '@/storage/Repository';

import type { PhotoStore } from '../PhotoStore';

export function createPhoneRepository(photoStore: PhotoStore): Repository {
  return createReplicatedRepository({
    replicas: [createMMKV({ id: 'replica-a' }), createMMKV({ id: 'replica-b' })],
    initialDatabase: createEmptyDatabase(getLocales()[0].currencySymbol || undefined),
    hasPhotoFiles: () => photoStore.listPhotoPaths().length > 0,
  });
}
