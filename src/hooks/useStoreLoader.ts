import { useState, useSyncExternalStore } from 'react';

import type { Settings } from '@/domain/schemas/settings';
import type { Services } from '@/services/Services';
import { DatabaseLoadError, type LoadFailureReason } from '@/storage/Repository';
import { type AppStore, createAppStore } from '@/store/createAppStore';

/** Exactly one of the two fields is null. */
interface LoadResult {
  store: AppStore | null;
  failureReason: LoadFailureReason | 'unexpected' | null;
}

interface StoreLoader extends LoadResult {
  /** The settings of a fresh install while `store` is null. */
  settings: Settings;
  reloadStore: () => void;
}

function loadStore(services: Services): LoadResult {
  try {
    return { store: createAppStore(services), failureReason: null };
  } catch (error) {
    if (error instanceof DatabaseLoadError) return { store: null, failureReason: error.reason };
    console.error(error);
    return { store: null, failureReason: 'unexpected' };
  }
}

function subscribeToNothing(): () => void {
  return () => undefined;
}

export function useStoreLoader(services: Services): StoreLoader {
  const [{ store, failureReason }, setLoadResult] = useState(() => loadStore(services));
  const settings = useSyncExternalStore(
    store?.subscribe ?? subscribeToNothing,
    () => (store?.getState() ?? services.repository.initialDatabase).settings,
  );

  return { store, failureReason, settings, reloadStore: () => setLoadResult(loadStore(services)) };
}
