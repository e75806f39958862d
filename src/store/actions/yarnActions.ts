import { getRecord, upsertRecord } from '@/domain/records';
import { type FiberPart, fiberPartSchema, type Yarn, yarnSchema } from '@/domain/schemas/yarn';
import type { FiberShare } from '@/domain/stash/fibers';
import { removeYarn } from '@/domain/stash/removal';

import type { ActionContext } from '../ActionContext';
import { saveWithPhotos } from './saveWithPhotos';
import { selectFiberParts } from '../selectors/yarnSelectors';

type YarnInput = Omit<Yarn, 'id' | 'createdAt' | 'updatedAt'>;

/** Each list replaces the yarn's current one. An absent list is left unchanged. */
interface YarnChildren {
  fiberParts?: readonly FiberShare[];
  photoPaths?: readonly string[];
}

export interface YarnActions {
  /** Returns the id of the new yarn. */
  createYarn: (input: YarnInput, children?: YarnChildren) => string;
  updateYarn: (yarnId: string, changes: Partial<YarnInput>, children?: YarnChildren) => void;
  deleteYarn: (yarnId: string) => void;
}

export function createYarnActions(context: ActionContext): YarnActions {
  const { getDatabase, getTimestamp, generateId } = context;

  function replaceFiberParts(yarnId: string, shares: readonly FiberShare[]): FiberPart[] {
    const otherParts = getDatabase().fiberParts.filter((part) => part.yarnId !== yarnId);
    const parts = shares.map((share, sortOrder) =>
      fiberPartSchema.parse({ ...share, id: generateId(), yarnId, sortOrder }),
    );
    return [...otherParts, ...parts];
  }

  function matchesStoredParts(yarnId: string, shares: readonly FiberShare[]): boolean {
    const storedParts = selectFiberParts(getDatabase(), yarnId);
    return (
      storedParts.length === shares.length &&
      storedParts.every(
        ({ fiber, percent }, index) => fiber === shares[index]?.fiber && percent === shares[index].percent,
      )
    );
  }

  function saveYarn(yarn: Yarn, { fiberParts, photoPaths }: YarnChildren = {}): void {
    const hasFiberChanges = fiberParts && !matchesStoredParts(yarn.id, fiberParts);
    const changes = {
      yarns: upsertRecord(getDatabase().yarns, yarn),
      ...(hasFiberChanges && { fiberParts: replaceFiberParts(yarn.id, fiberParts) }),
    };
    saveWithPhotos(context, changes, { ownerType: 'yarn', ownerId: yarn.id, photoPaths });
  }

  return {
    createYarn(input, children) {
      const createdAt = getTimestamp();
      const yarn = yarnSchema.parse({ ...input, id: generateId(), createdAt, updatedAt: createdAt });
      saveYarn(yarn, children);
      return yarn.id;
    },

    updateYarn(yarnId, changes, children) {
      const storedYarn = getRecord(getDatabase().yarns, yarnId);
      saveYarn(yarnSchema.parse({ ...storedYarn, ...changes, updatedAt: getTimestamp() }), children);
    },

    deleteYarn(yarnId) {
      const changes = removeYarn(getDatabase(), yarnId);
      saveWithPhotos(context, changes, { ownerType: 'yarn', ownerId: yarnId, photoPaths: [] });
    },
  };
}
