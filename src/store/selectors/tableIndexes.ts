import { weakMapMemoize } from 'reselect';

import { groupRecords } from '@/domain/records';

// Indexes are memoized by table identity, so each is built once per change of its table.

const EMPTY_GROUP: readonly never[] = [];

const buildIdIndex = weakMapMemoize(
  (table: readonly { id: string }[]) => new Map(table.map((record) => [record.id, record])),
);

export function findRecordById<Row extends { id: string }>(
  table: readonly Row[],
  id: string | null | undefined,
): Row | undefined {
  return id ? (buildIdIndex(table).get(id) as Row | undefined) : undefined;
}

/** Returns a function that looks up the records of a child table by parent id, in table order. */
export function createChildLookup<Row>(
  getParentId: (record: Row) => string | null,
): (table: readonly Row[], parentId: string) => readonly Row[] {
  const buildIndex = weakMapMemoize((table: readonly Row[]) => groupRecords(table, getParentId));
  return (table, parentId) => buildIndex(table).get(parentId) ?? EMPTY_GROUP;
}
