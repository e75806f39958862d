import { type Database, TABLE_NAMES } from '@/domain/database';

import { InvalidDataError } from './BackupError';

const PROJECT_CHILD_TABLES = ['yarnUsages', 'counters', 'measurements', 'timeEntries', 'costLines'] as const;
const COUNTER_CHILD_TABLES = ['counterEvents', 'rowReminders'] as const;

function collectIds(records: readonly { id: string }[]): Set<string> {
  return new Set(records.map((record) => record.id));
}

function assertReference(valuePath: string, id: string, existingIds: ReadonlySet<string>): void {
  if (!existingIds.has(id)) throw new InvalidDataError(valuePath, `no record has id=${id}`);
}

function resolveOptionalId(id: string | null, existingIds: ReadonlySet<string>): string | null {
  return id !== null && existingIds.has(id) ? id : null;
}

export function assertUniqueIds(database: Database): void {
  for (const tableName of TABLE_NAMES) {
    if (tableName === 'settings') continue;

    const previousIds = new Set<string>();
    for (const [index, { id }] of database[tableName].entries()) {
      if (previousIds.has(id)) throw new InvalidDataError(`${tableName}[${index}].id`, `duplicate id=${id}`);
      previousIds.add(id);
    }
  }
}

/** Throws InvalidDataError for a required reference to a missing record, and sets an optional one to null. */
export function resolveReferences(database: Database): Database {
  const yarnIds = collectIds(database.yarns);
  const projectIds = collectIds(database.projects);
  const counterIds = collectIds(database.counters);

  for (const [index, { yarnId }] of database.fiberParts.entries()) {
    assertReference(`fiberParts[${index}].yarnId`, yarnId, yarnIds);
  }
  for (const [index, { ownerType, ownerId }] of database.photos.entries()) {
    assertReference(`photos[${index}].ownerId`, ownerId, ownerType === 'yarn' ? yarnIds : projectIds);
  }
  for (const tableName of PROJECT_CHILD_TABLES) {
    for (const [index, { projectId }] of database[tableName].entries()) {
      assertReference(`${tableName}[${index}].projectId`, projectId, projectIds);
    }
  }
  for (const tableName of COUNTER_CHILD_TABLES) {
    for (const [index, { counterId }] of database[tableName].entries()) {
      assertReference(`${tableName}[${index}].counterId`, counterId, counterIds);
    }
  }

  function resolveYarnId<Row extends { yarnId: string | null }>(record: Row): Row {
    return { ...record, yarnId: resolveOptionalId(record.yarnId, yarnIds) };
  }

  return {
    ...database,
    yarnUsages: database.yarnUsages.map(resolveYarnId),
    substitutionNotes: database.substitutionNotes.map(resolveYarnId),
    pixelCharts: database.pixelCharts.map((chart) => ({
      ...chart,
      projectId: resolveOptionalId(chart.projectId, projectIds),
    })),
  };
}
