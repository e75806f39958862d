import type { Drawing } from '@/domain/charts/drawing';
import type { NewChartInput } from '@/domain/charts/newChart';
import { appendNameSuffix } from '@/domain/names';
import { getRecord, removeRecord, upsertRecord } from '@/domain/records';
import { EMPTY_CELL, type PixelChart, pixelChartSchema } from '@/domain/schemas/pixelChart';

import type { ActionContext } from '../ActionContext';
import { selectInitialPalette } from '../selectors/chartSelectors';

export interface ChartActions {
  /** Creates a chart of empty cells and returns its id. */
  createChart: (input: NewChartInput) => string;
  renameChart: (chartId: string, name: string) => void;
  /** A null `projectId` unlinks the chart. */
  setChartProject: (chartId: string, projectId: string | null) => void;
  saveChartDrawing: (chartId: string, drawing: Drawing) => void;
  /** Returns the id of the copy, whose name ends with `nameSuffix`. */
  duplicateChart: (chartId: string, nameSuffix: string) => string;
  deleteChart: (chartId: string) => void;
}

export function createChartActions({
  getDatabase,
  saveChanges,
  getTimestamp,
  generateId,
}: ActionContext): ChartActions {
  function getChart(chartId: string): PixelChart {
    return getRecord(getDatabase().pixelCharts, chartId);
  }

  function writeChart(chart: PixelChart): void {
    saveChanges({ pixelCharts: upsertRecord(getDatabase().pixelCharts, chart) });
  }

  function parseAndWriteChart(fields: Omit<PixelChart, 'updatedAt'>): string {
    const chart = pixelChartSchema.parse({ ...fields, updatedAt: getTimestamp() });
    writeChart(chart);
    return chart.id;
  }

  return {
    createChart(input) {
      return parseAndWriteChart({
        ...input,
        id: generateId(),
        palette: selectInitialPalette(getDatabase(), input.projectId),
        cells: new Array<number>(input.width * input.height).fill(EMPTY_CELL),
      });
    },

    renameChart(chartId, name) {
      parseAndWriteChart({ ...getChart(chartId), name });
    },

    setChartProject(chartId, projectId) {
      parseAndWriteChart({ ...getChart(chartId), projectId });
    },

    saveChartDrawing(chartId, { palette, cells }) {
      // The drawing operations keep cells valid, and parsing 40,000 of them would dominate the save time.
      writeChart({
        ...getChart(chartId),
        palette: pixelChartSchema.shape.palette.parse(palette),
        cells: Array.from(cells),
        updatedAt: getTimestamp(),
      });
    },

    duplicateChart(chartId, nameSuffix) {
      const original = getChart(chartId);
      return parseAndWriteChart({
        ...original,
        id: generateId(),
        name: appendNameSuffix(original.name, nameSuffix),
      });
    },

    deleteChart(chartId) {
      saveChanges({ pixelCharts: removeRecord(getDatabase().pixelCharts, chartId) });
    },
  };
}
