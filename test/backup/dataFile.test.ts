import { strFromU8, strToU8 } from 'fflate';

import { parseDataFile } from '@/backup/dataFile';
import { TABLE_NAMES } from '@/domain/database';

import { createCompleteDatabase, createRunningTimerSettings } from '../fixtures/completeDatabase';
import { createDataFile } from '../support/backups';

const OPTIONAL_TABLE_NAMES = ['counterEvents', 'rowReminders'];
const REQUIRED_TABLE_NAMES = TABLE_NAMES.filter((tableName) => !OPTIONAL_TABLE_NAMES.includes(tableName));
const RECORD_TABLE_NAMES = TABLE_NAMES.filter((tableName) => tableName !== 'settings');

const database = createCompleteDatabase();

function changeFirstRecord(tableName, changes) {
  const [firstRecord, ...otherRecords] = database[tableName];
  return createDataFile({ [tableName]: [{ ...firstRecord, ...changes }, ...otherRecords] });
}

function expectRefusal(bytes, reason) {
  expect(() => parseDataFile(bytes)).toThrow(expect.objectContaining({ name: 'BackupError', reason }));
}

test.each(['null', '[]', '{}', '{"format":"recipes","version":1}'])('%s is not a backup', (json) => {
  expectRefusal(strToU8(json), 'notBackup');
});

test('a newer version is reported before its tables are validated', () => {
  expectRefusal(strToU8('{"format":"stash-backup","version":2}'), 'newerVersion');
});

test.each([undefined, 0, '1'])('version=%p is damaged', (version) => {
  expectRefusal(createDataFile({ version }), 'damaged');
});

test('invalid JSON is damaged', () => {
  expectRefusal(strToU8('{"format":"stash-backup",'), 'damaged');
});

test.each(['latin1', 'utf16le'])('%s text is refused instead of being misread', (encoding) => {
  const json = strFromU8(changeFirstRecord('yarns', { name: 'Bouclé' }));

  expectRefusal(Buffer.from(json, encoding), 'unsupportedEncoding');
});

test.each(['exportedAt', ...REQUIRED_TABLE_NAMES])('%s is required', (key) => {
  expectRefusal(createDataFile({ [key]: undefined }), 'damaged');
});

test.each(OPTIONAL_TABLE_NAMES)('%s defaults to empty', (tableName) => {
  expect(parseDataFile(createDataFile({ [tableName]: undefined })).database[tableName]).toEqual([]);
});

test.each([0, 2])('%i settings records are refused', (recordCount) => {
  expectRefusal(createDataFile({ settings: Array(recordCount).fill(database.settings) }), 'damaged');
});

test.each(RECORD_TABLE_NAMES)('a duplicate id in %s is refused', (tableName) => {
  const records = database[tableName];

  expectRefusal(createDataFile({ [tableName]: [...records, records[0]] }), 'damaged');
});

test.each([
  ['yarns', { gramsPerSkein: 0 }],
  ['yarns', { gramsPerSkein: '100' }],
  ['yarns', { name: ' ' }],
  ['projects', { finishDate: '2020-01-01' }],
  ['counters', { step: 100 }],
  ['photos', { filePath: 'photos/../mmkv/replica-a.jpg' }],
  ['pixelCharts', { width: 5 }],
  ['pixelCharts', { width: 2, height: 8 }],
  ['pixelCharts', { palette: ['#7F9B63'] }],
])('an invalid record in %s is refused: %j', (tableName, changes) => {
  expectRefusal(changeFirstRecord(tableName, changes), 'damaged');
});

test.each([
  ['fiberParts', 'yarnId'],
  ['photos', 'ownerId'],
  ['yarnUsages', 'projectId'],
  ['counters', 'projectId'],
  ['measurements', 'projectId'],
  ['timeEntries', 'projectId'],
  ['costLines', 'projectId'],
  ['counterEvents', 'counterId'],
  ['rowReminders', 'counterId'],
])('%s.%s must reference an existing record', (tableName, fieldName) => {
  expectRefusal(changeFirstRecord(tableName, { [fieldName]: 'missing' }), 'damaged');
});

test('photos.ownerId must reference a record of its ownerType', () => {
  expectRefusal(changeFirstRecord('photos', { ownerType: 'yarn', ownerId: 'project-1' }), 'damaged');
});

test.each([
  ['yarnUsages', 'yarnId'],
  ['substitutionNotes', 'yarnId'],
  ['pixelCharts', 'projectId'],
])('%s.%s becomes null when its record is missing', (tableName, fieldName) => {
  const content = parseDataFile(changeFirstRecord(tableName, { [fieldName]: 'missing' }));

  expect(content.database[tableName][0]).toEqual({ ...database[tableName][0], [fieldName]: null });
});

test.each([
  ['yarns[0].weightClass', changeFirstRecord('yarns', { weightClass: 'Fingering' })],
  ['yarns[1].id', changeFirstRecord('yarns', { id: 'yarn-2' })],
  ['counters[0].projectId', changeFirstRecord('counters', { projectId: 'missing' })],
  ['costLines', createDataFile({ costLines: undefined })],
])('the error locates an invalid %s', (valuePath, bytes) => {
  expect(() => parseDataFile(bytes)).toThrow(expect.objectContaining({ valuePath }));
});

test('a runningTimer in the file is not restored', () => {
  const content = parseDataFile(createDataFile({ settings: [createRunningTimerSettings()] }));

  expect(content.database.settings.runningTimer).toBeNull();
});

test('an unknown top-level key is dropped', () => {
  expect(parseDataFile(createDataFile({ deleteProject: [] })).database).toEqual(database);
});
