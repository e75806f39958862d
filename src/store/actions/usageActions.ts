import { detachUsage, mergeUsage, type UsageAmount } from '@/domain/projects/usage';
import { getRecord, insertRecord, removeRecord, upsertRecord } from '@/domain/records';
import { type YarnUsage, yarnUsageSchema } from '@/domain/schemas/project';

import type { ActionContext, UndoAction } from '../ActionContext';
import { selectProject } from '../selectors/projectSelectors';
import { selectYarn } from '../selectors/yarnSelectors';

export interface UsageActions {
  /** Adds `amount` to the project's usage of the yarn, creating the usage if there is none. */
  addYarnUsage: (projectId: string, yarnId: string, amount: UsageAmount) => void;
  updateYarnUsage: (usageId: string, changes: UsageAmount | Pick<YarnUsage, 'pricePerGramSnapshot'>) => void;
  deleteYarnUsage: (usageId: string) => UndoAction;
}

export function createUsageActions({ getDatabase, saveChanges, generateId }: ActionContext): UsageActions {
  return {
    addYarnUsage(projectId, yarnId, amount) {
      const { projects, yarns, yarnUsages } = getDatabase();
      const usage = mergeUsage(yarnUsages, {
        ...amount,
        id: generateId(),
        projectId: getRecord(projects, projectId).id,
        yarnId,
        yarnNameSnapshot: getRecord(yarns, yarnId).name,
        pricePerGramSnapshot: null,
      });
      saveChanges({ yarnUsages: upsertRecord(yarnUsages, yarnUsageSchema.parse(usage)) });
    },

    updateYarnUsage(usageId, changes) {
      const { yarnUsages } = getDatabase();
      const usage = yarnUsageSchema.parse({ ...getRecord(yarnUsages, usageId), ...changes });
      saveChanges({ yarnUsages: upsertRecord(yarnUsages, usage) });
    },

    deleteYarnUsage(usageId) {
      const { yarnUsages } = getDatabase();
      const usage = getRecord(yarnUsages, usageId);
      const yarn = selectYarn(getDatabase(), usage.yarnId);
      saveChanges({ yarnUsages: removeRecord(yarnUsages, usageId) });

      return () => {
        const database = getDatabase();
        if (!selectProject(database, usage.projectId)) return;

        // The yarn may have been deleted, or logged again, since the usage was deleted.
        const isYarnDeleted = yarn && !selectYarn(database, yarn.id);
        const restoredUsage = isYarnDeleted
          ? detachUsage(usage, yarn)
          : mergeUsage(database.yarnUsages, usage);
        saveChanges({
          yarnUsages: insertRecord(
            database.yarnUsages,
            yarnUsageSchema.parse(restoredUsage),
            yarnUsages.indexOf(usage),
          ),
        });
      };
    },
  };
}
