import { createEmptyDatabase } from '@/domain/database';
import { StorageError } from '@/storage/Repository';

import { createChartFixture } from '../fixtures/records';
import {
  clearFailures,
  createPopulatedDevice,
  failReplicaWrites,
  loadAfterRestart,
  openRepository,
} from '../support/simulatedDevice';

const starChart = createChartFixture({ id: 'star' });
const leafChart = createChartFixture({ id: 'leaf' });
const waveChart = createChartFixture({ id: 'wave' });

let device;
let repository;

function listStoredChartKeys() {
  const keys = device.replicas.flatMap(({ entries }) => [...entries.keys()]);
  return [...new Set(keys)].filter((key) => key.startsWith('pixelChart:'));
}

beforeEach(() => {
  device = createPopulatedDevice({});
  repository = openRepository(device);
  repository.saveChanges({ pixelCharts: [starChart, leafChart] });
  device.writes = [];
});

test('charts load in their saved order', () => {
  repository.saveChanges({ pixelCharts: [leafChart, starChart] });

  expect(loadAfterRestart(device).pixelCharts).toEqual([leafChart, starChart]);
});

test('a save does not rewrite an unchanged chart', () => {
  repository.saveChanges({ pixelCharts: [starChart, { ...leafChart, name: 'Fern' }] });

  expect(device.writes.filter(({ key }) => key.startsWith('pixelChart:'))).toEqual([
    { replicaIndex: 0, key: 'pixelChart:leaf' },
    { replicaIndex: 1, key: 'pixelChart:leaf' },
  ]);
});

describe.each([
  ['deleted', () => repository.saveChanges({ pixelCharts: [leafChart] })],
  ['replaced', () => repository.replaceDatabase({ ...createEmptyDatabase(), pixelCharts: [leafChart] })],
])('a %s chart', (_description, removeStarChart) => {
  beforeEach(removeStarChart);

  test('stays gone after a restart', () => {
    expect(loadAfterRestart(device).pixelCharts).toEqual([leafChart]);
  });

  test('leaves no key in either replica', () => {
    expect(listStoredChartKeys()).toEqual(['pixelChart:leaf']);
  });
});

test('the chart of a failed save leaves no key after the next successful save', () => {
  failReplicaWrites(device, 0, 'committedRevision');
  expect(() => repository.saveChanges({ pixelCharts: [waveChart] })).toThrow(StorageError);
  clearFailures(device);

  repository.saveChanges({ yarns: [] });

  expect(listStoredChartKeys()).toEqual(['pixelChart:star', 'pixelChart:leaf']);
});
