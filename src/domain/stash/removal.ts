import type { Database } from '../database';
import { detachUsage } from '../projects/usage';
import { getRecord, removeRecord } from '../records';

/** Returns the tables without the yarn and its fiber parts. Usages and substitution notes keep snapshots. */
export function removeYarn(database: Database, yarnId: string): Partial<Database> {
  const yarn = getRecord(database.yarns, yarnId);

  return {
    yarns: removeRecord(database.yarns, yarnId),
    fiberParts: database.fiberParts.filter((part) => part.yarnId !== yarnId),
    yarnUsages: database.yarnUsages.map((usage) =>
      usage.yarnId === yarnId ? detachUsage(usage, yarn) : usage,
    ),
    substitutionNotes: database.substitutionNotes.map((note) =>
      note.yarnId === yarnId ? { ...note, yarnId: null, yarnNameSnapshot: yarn.name } : note,
    ),
  };
}
