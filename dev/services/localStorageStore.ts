import type { KeyValueStore } from '@/storage/KeyValueStore';

/** Stands in for the MMKV instance named `storeId`. */
export function createLocalStorageStore(storeId: string): KeyValueStore {
  const keyPrefix = `woolsage/${storeId}/`;

  return {
    getString: (key) => localStorage.getItem(keyPrefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(keyPrefix + key, value),
    remove: (key) => localStorage.removeItem(keyPrefix + key),
    clearAll() {
      for (const key of Object.keys(localStorage)) {
        if (key.startsWith(keyPrefix)) localStorage.removeItem(key);
      }
    },
  };
}
