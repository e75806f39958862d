import type { Database } from '@/domain/database';
import type { PhotoStore } from '@/services/PhotoStore';

export interface ActionContext {
  getDatabase: () => Database;
  /** Persists `changes` and then updates the store. Throws StorageError and changes nothing on failure. */
  saveChanges: (changes: Partial<Database>) => void;
  /** Returns the current time as a UTC ISO string. */
  getTimestamp: () => string;
  generateId: () => string;
  photoStore: PhotoStore;
}

/** Restores a deleted record. Does nothing if its parent has been deleted since. */
export type UndoAction = () => void;

/** The input of an action that creates a record when `id` is absent and replaces it otherwise. */
export type RecordInput<Row extends { id: string }> = Omit<Row, 'id'> & { id?: string };
