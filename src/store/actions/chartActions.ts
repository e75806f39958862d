import type { Drawing } from '@/domain/charts/drawing';
import { appendNameSuffix, type NewChartInput } from '@/domain/charts/newChart';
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

  function saveChart(fields: Omit<PixelChart, 'updatedAt'>): string {
    const chart = pixelChartSchema.parse({ ...fields, updatedAt: getTimestamp() });
    saveChanges({ pixelCharts: upsertRecord(getDatabase().pixelCharts, chart) });
    return chart.id;
  }

  return {
    createChart(input) {
      return saveChart({
        ...input,
        id: generateId(),
        palette: selectInitialPalette(getDatabase(), input.projectId),
        cells: new Array<number>(input.width * input.height).fill(EMPTY_CELL),
      });
    },

    renameChart(chartId, name) {
      saveChart({ ...getChart(chartId), name });
    },

    setChartProject(chartId, projectId) {
      saveChart({ ...getChart(chartId), projectId });
    },

    saveChartDrawing(chartId, { palette, cells }) {
      saveChart({ ...getChart(chartId), palette, cells: Array.from(cells) });
    },

    duplicateChart(chartId, nameSuffix) {
      const original = getChart(chartId);
      return saveChart({ ...original, id: generateId(), name: appendNameSuffix(original.name, nameSuffix) });
    },

    deleteChart(chartId) {
      saveChanges({ pixelCharts: removeRecord(getDatabase().pixelCharts, chartId) });
    },
  };
}
