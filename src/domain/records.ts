interface Identified {
  id: string;
}

/** Returns the record with `id`. Throws if there is none. */
export function getRecord<Row extends Identified>(records: readonly Row[], id: string): Row {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new RangeError(`no record has id=${id}`);
  return record;
}

/** Replaces the record that has the same id, or appends `record`. */
export function upsertRecord<Row extends Identified>(records: readonly Row[], record: Row): Row[] {
  const index = records.findIndex((candidate) => candidate.id === record.id);
  const updatedRecords = records.slice();
  updatedRecords[index === -1 ? records.length : index] = record;
  return updatedRecords;
}

/** Inserts `record` at `index`, after removing any record that has the same id. */
export function insertRecord<Row extends Identified>(
  records: readonly Row[],
  record: Row,
  index: number,
): Row[] {
  const otherRecords = removeRecord(records, record.id);
  return [...otherRecords.slice(0, index), record, ...otherRecords.slice(index)];
}

export function removeRecord<Row extends Identified>(records: readonly Row[], id: string): Row[] {
  return records.filter((record) => record.id !== id);
}

export function groupRecords<Row, Key>(
  records: readonly Row[],
  getKey: (record: Row) => Key,
): Map<Key, Row[]> {
  const groups = new Map<Key, Row[]>();
  for (const record of records) {
    const key = getKey(record);
    const group = groups.get(key);
    if (group) group.push(record);
    else groups.set(key, [record]);
  }
  return groups;
}
