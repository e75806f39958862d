import { removeRecord, upsertRecord } from '@/domain/records';
import { type SubstitutionNote, substitutionNoteSchema } from '@/domain/schemas/substitutionNote';

import type { ActionContext, RecordInput } from '../ActionContext';
import { selectYarn } from '../selectors/yarnSelectors';

export interface SubstitutionNoteActions {
  /** Clears `yarnNameSnapshot` when `yarnId` is set. */
  saveSubstitutionNote: (input: Omit<RecordInput<SubstitutionNote>, 'updatedAt'>) => void;
  deleteSubstitutionNote: (noteId: string) => void;
}

export function createSubstitutionNoteActions({
  getDatabase,
  saveChanges,
  getTimestamp,
  generateId,
}: ActionContext): SubstitutionNoteActions {
  return {
    saveSubstitutionNote({ id = generateId(), ...fields }) {
      const database = getDatabase();
      const yarn = selectYarn(database, fields.yarnId);
      if (fields.yarnId !== null && !yarn) throw new RangeError(`no yarn has id=${fields.yarnId}`);

      const note = substitutionNoteSchema.parse({
        ...fields,
        id,
        yarnNameSnapshot: yarn ? null : fields.yarnNameSnapshot,
        updatedAt: getTimestamp(),
      });
      saveChanges({ substitutionNotes: upsertRecord(database.substitutionNotes, note) });
    },

    deleteSubstitutionNote(noteId) {
      saveChanges({ substitutionNotes: removeRecord(getDatabase().substitutionNotes, noteId) });
    },
  };
}
