import { createMMKV } from 'react-native-mmkv';

import { createDraftStore, type DraftStore } from '@/storage/draftStore';

/** Uses an MMKV instance of its own, so that an interrupted draft write cannot damage a replica. */
export function createPhoneDraftStore(): DraftStore {
  return createDraftStore(createMMKV({ id: 'draft' }));
}
