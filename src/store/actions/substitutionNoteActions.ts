import type { ActionContext } from '../ActionContext';

export type SubstitutionNoteActions = object;

export function createSubstitutionNoteActions(_context: ActionContext): SubstitutionNoteActions {
  return {};
}
