import { getRecord, insertRecord, removeRecord, upsertRecord } from '@/domain/records';
import {
  type CostLine,
  costLineSchema,
  type Measurement,
  measurementSchema,
  type TimeEntry,
  timeEntrySchema,
} from '@/domain/schemas/project';

import type { ActionContext, RecordInput, UndoAction } from '../ActionContext';
import { selectProject } from '../selectors/projectSelectors';

type TableName = 'measurements' | 'costLines' | 'timeEntries';
type ProjectRecord = Measurement | CostLine | TimeEntry;

/** Actions for the records that reference a project and nothing else. */
export interface ProjectRecordActions {
  saveMeasurement: (input: RecordInput<Measurement>) => void;
  saveCostLine: (input: RecordInput<CostLine>) => void;
  saveTimeEntry: (input: RecordInput<TimeEntry>) => void;
  deleteMeasurement: (measurementId: string) => UndoAction;
  deleteCostLine: (costLineId: string) => UndoAction;
  deleteTimeEntry: (timeEntryId: string) => UndoAction;
}

export function createProjectRecordActions({
  getDatabase,
  saveChanges,
  generateId,
}: ActionContext): ProjectRecordActions {
  function getTable(tableName: TableName): ProjectRecord[] {
    return getDatabase()[tableName];
  }

  function saveRecord(tableName: TableName, record: ProjectRecord): void {
    if (!selectProject(getDatabase(), record.projectId))
      throw new RangeError(`no project has id=${record.projectId}`);
    saveChanges({ [tableName]: upsertRecord(getTable(tableName), record) });
  }

  function deleteRecord(tableName: TableName, recordId: string): UndoAction {
    const records = getTable(tableName);
    const record = getRecord(records, recordId);
    saveChanges({ [tableName]: removeRecord(records, recordId) });

    return () => {
      if (!selectProject(getDatabase(), record.projectId)) return;
      saveChanges({ [tableName]: insertRecord(getTable(tableName), record, records.indexOf(record)) });
    };
  }

  return {
    saveMeasurement: ({ id = generateId(), ...fields }) =>
      saveRecord('measurements', measurementSchema.parse({ id, ...fields })),
    saveCostLine: ({ id = generateId(), ...fields }) =>
      saveRecord('costLines', costLineSchema.parse({ id, ...fields })),
    saveTimeEntry: ({ id = generateId(), ...fields }) =>
      saveRecord('timeEntries', timeEntrySchema.parse({ id, ...fields })),
    deleteMeasurement: (measurementId) => deleteRecord('measurements', measurementId),
    deleteCostLine: (costLineId) => deleteRecord('costLines', costLineId),
    deleteTimeEntry: (timeEntryId) => deleteRecord('timeEntries', timeEntryId),
  };
}
