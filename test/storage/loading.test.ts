import { createEmptyDatabase } from '@/domain/database';

import { createCompleteDatabase } from '../fixtures/completeDatabase';
import {
  clearFailures,
  createPopulatedDevice,
  createRepository,
  createSimulatedDevice,
  loadAfterRestart,
  openRepository,
} from '../support/simulatedDevice';

const database = createCompleteDatabase();

const CORRUPTIONS = [
  ['unequal markers', (entries) => entries.set('pendingRevision', '3').set('yarns', '[]')],
  ['no pendingRevision', (entries) => entries.set('yarns', '[]').delete('pendingRevision')],
  ['no committedRevision', (entries) => entries.set('yarns', '[]').delete('committedRevision')],
  ['no schemaVersion', (entries) => entries.set('yarns', '[]').delete('schemaVersion')],
  ['a missing table', (entries) => entries.delete('projects')],
  ['a missing chart', (entries) => entries.delete('pixelChart:chart-1')],
  ['a table that does not parse', (entries) => entries.set('yarns', '[{"id":')],
  ['a table of the wrong type', (entries) => entries.set('yarns', '{}')],
  ['invalid settings', (entries) => entries.set('settings', '{"theme":"sepia"}')],
];

function expectLoadFailure(device, reason) {
  expect(() => loadAfterRestart(device)).toThrow(
    expect.objectContaining({ name: 'DatabaseLoadError', reason }),
  );
}

describe.each([0, 1])('the other replica is loaded when replica %i has', (replicaIndex) => {
  test('a lower revision', () => {
    const device = createPopulatedDevice(database);
    const previousEntries = new Map(device.replicas[replicaIndex].entries);
    openRepository(device).saveChanges({ costLines: [] });
    device.replicas[replicaIndex].restoreState(previousEntries);

    expect(loadAfterRestart(device).costLines).toEqual([]);
  });

  test.each(CORRUPTIONS)('%s', (_description, corruptReplica) => {
    const device = createPopulatedDevice(database);
    corruptReplica(device.replicas[replicaIndex].entries);

    expect(loadAfterRestart(device)).toEqual(database);
  });
});

describe('without earlier data', () => {
  test('a fresh install starts empty', () => {
    expect(loadAfterRestart(createSimulatedDevice())).toEqual(createEmptyDatabase());
  });

  test('an interrupted first save starts empty', () => {
    const device = createSimulatedDevice();
    device.replicas[0].entries.set('pendingRevision', '1');

    expect(loadAfterRestart(device)).toEqual(createEmptyDatabase());
  });

  test('a photo file of a first unsaved form is not taken for lost data', () => {
    const device = createSimulatedDevice();
    openRepository(device);
    device.photoStore.files.set('photos/unsaved.jpg', new Uint8Array(1));

    expect(loadAfterRestart(device)).toEqual(createEmptyDatabase());
  });

  test('a fresh install on a full disk saves once there is space', () => {
    const device = createSimulatedDevice();
    device.shouldFail = () => true;
    const repository = openRepository(device);
    clearFailures(device);

    repository.saveChanges({ yarns: database.yarns });

    expect(loadAfterRestart(device)).toEqual({ ...createEmptyDatabase(), yarns: database.yarns });
  });
});

describe('with earlier data', () => {
  test.each(CORRUPTIONS)(
    'the load fails as damaged when both replicas have %s',
    (_description, corruptReplica) => {
      const device = createPopulatedDevice(database);
      for (const { entries } of device.replicas) corruptReplica(entries);

      expectLoadFailure(device, 'damaged');
    },
  );

  test('the load fails as damaged when both replicas are empty but photo files exist', () => {
    const device = createSimulatedDevice();
    device.photoStore.files.set('photos/yarn.jpg', new Uint8Array(1));

    expectLoadFailure(device, 'damaged');
  });

  test('damage to data that was imported into empty replicas is not taken for a fresh install', () => {
    const device = createSimulatedDevice();
    createRepository(device).replaceDatabase(database);
    for (const { entries } of device.replicas) entries.delete('yarns');

    expectLoadFailure(device, 'damaged');
  });
});

describe.each([
  ['damaged', 'yarns', '[{'],
  ['newerVersion', 'schemaVersion', '2'],
])('a load that fails as %s', (reason, key, value) => {
  let device;

  beforeEach(() => {
    device = createPopulatedDevice(database);
    for (const { entries } of device.replicas) entries.set(key, value);
  });

  test('writes nothing', () => {
    expectLoadFailure(device, reason);

    expect(device.writes).toEqual([]);
  });

  test('can be followed by replaceDatabase', () => {
    const repository = createRepository(device);
    expect(repository.loadDatabase).toThrow();

    repository.replaceDatabase(database);

    expect(repository.loadDatabase()).toEqual(database);
  });
});
