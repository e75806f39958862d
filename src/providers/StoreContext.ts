import { createContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Database } from '@/domain/database';
import type { AppActions, AppStore } from '@/store/createAppStore';

import { useRequiredContext } from './useRequiredContext';

export const StoreContext = createContext<AppStore | null>(null);

/** Returns the store without subscribing, for reading the current state in an event handler. */
export function useAppStore(): AppStore {
  return useRequiredContext(StoreContext, 'StoreContext');
}

/** Compares results shallowly: `selector` may return a new array or object, but not one nested in another. */
export function useDatabase<Result>(selector: (database: Database) => Result): Result {
  return useStore(useAppStore(), useShallow(selector));
}

export function useActions(): AppActions {
  return useAppStore().getInitialState();
}
