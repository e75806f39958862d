import { createSelector } from 'reselect';

import type { Database } from '@/domain/database';
import type { SubstitutionNote } from '@/domain/schemas/substitutionNote';
import { sortNewestFirst } from '@/domain/sorting';

import { findRecordById } from './tableIndexes';

export function selectSubstitutionNote(
  database: Database,
  noteId: string | undefined,
): SubstitutionNote | undefined {
  return findRecordById(database.substitutionNotes, noteId);
}

/** Sorted by `updatedAt`, descending. */
export const selectSubstitutionNotes: (database: Database) => SubstitutionNote[] = createSelector(
  [(database: Database) => database.substitutionNotes],
  (notes) => sortNewestFirst(notes, (note) => note.updatedAt),
);
