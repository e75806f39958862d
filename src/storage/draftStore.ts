import { type Draft, draftSchema } from '@/domain/draft';

import type { KeyValueStore } from './KeyValueStore';

const DRAFT_KEY = 'draft';

/** Holds at most one draft. */
export interface DraftStore {
  /** Returns null if there is no draft, or the stored one does not parse. */
  loadDraft(): Draft | null;
  /** Returns false if the write failed. */
  saveDraft(draft: Draft): boolean;
  clearDraft(): void;
}

export function createDraftStore(keyValueStore: KeyValueStore): DraftStore {
  return {
    loadDraft() {
      const json = keyValueStore.getString(DRAFT_KEY);
      if (json === undefined) return null;
      try {
        return draftSchema.parse(JSON.parse(json));
      } catch {
        return null;
      }
    },

    saveDraft(draft) {
      try {
        keyValueStore.set(DRAFT_KEY, JSON.stringify(draft));
        return true;
      } catch {
        return false;
      }
    },

    clearDraft: () => keyValueStore.remove(DRAFT_KEY),
  };
}
