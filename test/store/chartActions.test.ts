import { StorageError } from '@/storage/Repository';

import {
  createDrawingFixture,
  createEmptyRows,
  createPaletteFixture,
  formatRows,
} from '../fixtures/drawings';
import {
  createChartFixture,
  createProjectFixture,
  createUsageFixture,
  createYarnFixture,
} from '../fixtures/records';
import { createTestStore } from '../support/createTestStore';

const CHART_INPUT = { name: 'Cuff', width: 5, height: 4, projectId: 'project-1' };

function createStoreWithYarnColors(colors) {
  return createTestStore({
    projects: [createProjectFixture()],
    yarns: colors.map((colorHex, index) => createYarnFixture({ id: `yarn-${index}`, colorHex })),
    yarnUsages: colors.map((_, index) =>
      createUsageFixture({ id: `usage-${index}`, yarnId: `yarn-${index}` }),
    ),
  });
}

function getStoredCharts(store) {
  return store.services.repository.loadDatabase().pixelCharts;
}

describe('createChart', () => {
  test('stores width × height empty cells', () => {
    const store = createStoreWithYarnColors([]);

    store.getState().createChart(CHART_INPUT);

    expect(formatRows(getStoredCharts(store)[0])).toEqual(['.....', '.....', '.....', '.....']);
  });

  test('starts the palette with the distinct yarn colors of the project', () => {
    const store = createStoreWithYarnColors(['#112233', null, '#445566', '#112233']);

    store.getState().createChart(CHART_INPUT);

    expect(getStoredCharts(store)[0].palette).toEqual(['#112233', '#445566']);
  });

  test('takes at most 16 yarn colors', () => {
    const store = createStoreWithYarnColors(createPaletteFixture(17));

    store.getState().createChart(CHART_INPUT);

    expect(getStoredCharts(store)[0].palette).toHaveLength(16);
  });

  test.each([null, 'project-1'])('uses the default palette for projectId=%s without yarn', (projectId) => {
    const store = createStoreWithYarnColors([]);

    store.getState().createChart({ ...CHART_INPUT, projectId });

    expect(getStoredCharts(store)[0].palette).toEqual([
      '#7F9B63',
      '#EADFCB',
      '#BC6844',
      '#D6A545',
      '#4A6088',
    ]);
  });
});

describe('saveChartDrawing', () => {
  const drawing = createDrawingFixture(['0...', '.1..', '..2.', '....']);

  test('preserves the identity of other charts, so that they are not rewritten', () => {
    const otherChart = createChartFixture({ id: 'chart-2' });
    const store = createTestStore({ pixelCharts: [createChartFixture(), otherChart] });

    store.getState().saveChartDrawing('chart-1', drawing);

    expect(getStoredCharts(store)[1]).toBe(otherChart);
  });

  test('leaves the store unchanged when the write fails', () => {
    const store = createTestStore({ pixelCharts: [createChartFixture()] });
    store.services.repository.isFailing = true;

    expect(() => store.getState().saveChartDrawing('chart-1', drawing)).toThrow(StorageError);
    expect(store.getState().pixelCharts).toEqual([createChartFixture()]);
  });

  test('on a copy does not change the original', () => {
    const store = createTestStore({ pixelCharts: [createChartFixture()] });
    const copyId = store.getState().duplicateChart('chart-1', ' copy');

    store.getState().saveChartDrawing(copyId, drawing);

    expect(getStoredCharts(store).map(formatRows)).toEqual([createEmptyRows(4), formatRows(drawing)]);
  });
});

test('duplicateChart truncates a name of 100 code points to fit the suffix', () => {
  const store = createTestStore({ pixelCharts: [createChartFixture({ name: '🧶'.repeat(100) })] });

  store.getState().duplicateChart('chart-1', ' copy');

  expect(getStoredCharts(store)[1].name).toBe(`${'🧶'.repeat(95)} copy`);
});
