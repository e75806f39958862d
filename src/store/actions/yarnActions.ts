import { getRecord, upsertRecord } from '@/domain/records';
import { type Yarn, yarnSchema } from '@/domain/schemas/yarn';

import type { ActionContext } from '../ActionContext';

export type YarnInput = Omit<Yarn, 'id' | 'createdAt' | 'updatedAt'>;

export interface YarnActions {
  /** Returns the id of the new yarn. */
  createYarn: (input: YarnInput) => string;
  updateYarn: (yarnId: string, changes: Partial<YarnInput>) => void;
}

export function createYarnActions({
  getDatabase,
  saveChanges,
  getTimestamp,
  generateId,
}: ActionContext): YarnActions {
  return {
    createYarn(input) {
      const timestamp = getTimestamp();
      const yarn = yarnSchema.parse({
        ...input,
        id: generateId(),
        createdAt: timestamp,
        updatedAt: timestamp,
      });
      saveChanges({ yarns: [...getDatabase().yarns, yarn] });
      return yarn.id;
    },

    updateYarn(yarnId, changes) {
      const { yarns } = getDatabase();
      const yarn = yarnSchema.parse({ ...getRecord(yarns, yarnId), ...changes, updatedAt: getTimestamp() });
      saveChanges({ yarns: upsertRecord(yarns, yarn) });
    },
  };
}
