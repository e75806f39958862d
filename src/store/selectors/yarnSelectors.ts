import { createSelector } from 'reselect';

import type { Database } from '@/domain/database';
import type { YarnUsage } from '@/domain/schemas/project';
import type { FiberPart, Yarn } from '@/domain/schemas/yarn';
import { calculateYarnBalance, type YarnBalance } from '@/domain/stash/balance';
import { buildYarnSearchText } from '@/domain/stash/search';
import type { StashEntry } from '@/domain/stash/stashList';

import { createChildLookup, findRecordById } from './tableIndexes';

const findUsagesByYarn = createChildLookup<YarnUsage>((usage) => usage.yarnId);
const findFiberPartsByYarn = createChildLookup<FiberPart>((part) => part.yarnId);

export function selectYarn(database: Database, yarnId: string | null | undefined): Yarn | undefined {
  return findRecordById(database.yarns, yarnId);
}

export function selectYarnUsages(database: Database, yarnId: string): readonly YarnUsage[] {
  return findUsagesByYarn(database.yarnUsages, yarnId);
}

export function selectFiberParts(database: Database, yarnId: string): FiberPart[] {
  return [...findFiberPartsByYarn(database.fiberParts, yarnId)].sort(
    (first, second) => first.sortOrder - second.sortOrder,
  );
}

export function selectYarnBalance(database: Database, yarnId: string | null): YarnBalance | undefined {
  const yarn = selectYarn(database, yarnId);
  return yarn && calculateYarnBalance(yarn, selectYarnUsages(database, yarn.id));
}

export const selectStashEntries: (database: Database) => StashEntry[] = createSelector(
  [
    (database: Database) => database.yarns,
    (database: Database) => database.yarnUsages,
    (database: Database) => database.fiberParts,
  ],
  (yarns, yarnUsages, fiberParts) =>
    yarns.map((yarn) => ({
      yarn,
      balance: calculateYarnBalance(yarn, findUsagesByYarn(yarnUsages, yarn.id)),
      searchText: buildYarnSearchText(yarn, findFiberPartsByYarn(fiberParts, yarn.id)),
    })),
);
