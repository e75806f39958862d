import { createEmptyDatabase } from '@/domain/database';
import { StorageError } from '@/storage/Repository';

import { createProjectFixture, createYarnFixture } from '../fixtures/records';
import {
  clearFailures,
  createPopulatedDevice,
  createRepository,
  failReplicaWrites,
  loadAfterRestart,
  openRepository,
} from '../support/simulatedDevice';

const oldYarns = [createYarnFixture({ name: 'Old' })];
const newYarns = [createYarnFixture({ name: 'New' })];
const projects = [createProjectFixture()];

let device;
let repository;

beforeEach(() => {
  device = createPopulatedDevice({ yarns: oldYarns });
  repository = openRepository(device);
});

describe('write order', () => {
  test('a save writes pendingRevision, the changed keys and committedRevision, one replica at a time', () => {
    repository.saveChanges({ yarns: newYarns });

    expect(device.writes).toEqual([
      { replicaIndex: 0, key: 'pendingRevision' },
      { replicaIndex: 0, key: 'yarns' },
      { replicaIndex: 0, key: 'committedRevision' },
      { replicaIndex: 1, key: 'pendingRevision' },
      { replicaIndex: 1, key: 'yarns' },
      { replicaIndex: 1, key: 'committedRevision' },
    ]);
  });

  test('saveChanges throws before a successful load', () => {
    expect(() => createRepository(device).saveChanges({ yarns: newYarns })).toThrow(StorageError);
  });
});

describe.each([
  ['empty', (entries) => entries.clear()],
  ['interrupted', (entries) => entries.set('pendingRevision', '3')],
  [
    'older',
    (entries) => entries.set('pendingRevision', '1').set('committedRevision', '1').set('yarns', '[]'),
  ],
])('a replica that is %s before a save', (_condition, damageReplica) => {
  beforeEach(() => void damageReplica(device.replicas[1].entries));

  test('is cleared first', () => {
    repository.saveChanges({ projects });

    expect(device.writes[0]).toEqual({ replicaIndex: 1, key: null });
  });

  test('receives every key', () => {
    repository.saveChanges({ projects });

    expect(device.replicas[1].entries).toEqual(device.replicas[0].entries);
  });

  test('leaves the only valid replica unmodified if its rebuild fails', () => {
    failReplicaWrites(device, 1, 'committedRevision');

    expect(() => repository.saveChanges({ projects })).toThrow(StorageError);
    expect(device.writes.filter(({ replicaIndex }) => replicaIndex === 0)).toEqual([]);
  });
});

test.each([0, 1])(
  'replica %i is rebuilt when its markers are current but a table is corrupt',
  (replicaIndex) => {
    device.replicas[replicaIndex].entries.set('yarns', '[{');

    openRepository(device).saveChanges({ projects });

    expect(device.replicas[replicaIndex].entries.get('yarns')).toBe(JSON.stringify(oldYarns));
  },
);

describe('a failed write to the first replica', () => {
  beforeEach(() => {
    failReplicaWrites(device, 0, 'committedRevision');
    expect(() => repository.saveChanges({ yarns: newYarns })).toThrow(StorageError);
    clearFailures(device);
  });

  test('is not loaded after a restart', () => {
    expect(loadAfterRestart(device).yarns).toEqual(oldYarns);
  });

  test('leaves no trace after the next successful save', () => {
    const referenceDevice = createPopulatedDevice({ yarns: oldYarns });
    openRepository(referenceDevice).saveChanges({ projects });
    const expectedEntries = referenceDevice.replicas[0].entries;

    repository.saveChanges({ projects });

    expect(device.replicas.map(({ entries }) => entries)).toEqual([expectedEntries, expectedEntries]);
  });
});

describe('a failed write to the second replica', () => {
  beforeEach(() => {
    failReplicaWrites(device, 1, 'yarns');
    repository.saveChanges({ yarns: newYarns });
    clearFailures(device);
  });

  test('does not fail the save', () => {
    expect(loadAfterRestart(device).yarns).toEqual(newYarns);
  });

  test('is repaired by the next save', () => {
    repository.saveChanges({ projects });

    expect(device.replicas[1].entries).toEqual(device.replicas[0].entries);
  });
});

describe('replaceDatabase', () => {
  test('uses a revision above every stored marker', () => {
    device.replicas[0].entries.set('pendingRevision', '41');

    repository.replaceDatabase(createEmptyDatabase());

    expect(device.replicas.map(({ entries }) => entries.get('committedRevision'))).toEqual(['42', '42']);
  });

  test('commits the invalid replica before it clears the valid one', () => {
    device.replicas[1].entries.clear();

    repository.replaceDatabase(createEmptyDatabase());

    expect(device.writes.filter(({ key }) => key === null || key === 'committedRevision')).toEqual([
      { replicaIndex: 1, key: null },
      { replicaIndex: 1, key: 'committedRevision' },
      { replicaIndex: 0, key: null },
      { replicaIndex: 0, key: 'committedRevision' },
    ]);
  });

  test('is the base of the next save', () => {
    repository.replaceDatabase({ ...createEmptyDatabase(), yarns: newYarns });
    device.replicas[1].entries.clear();

    repository.saveChanges({ projects });

    expect(loadAfterRestart(device)).toEqual({ ...createEmptyDatabase(), yarns: newYarns, projects });
  });
});
