import { createInitialPalette } from '@/domain/charts/newChart';
import type { Database } from '@/domain/database';
import type { PixelChart } from '@/domain/schemas/pixelChart';
import { sortNewestFirst } from '@/domain/sorting';

import { selectProjectColors } from './projectSelectors';
import { createChildLookup, findRecordById } from './tableIndexes';

const findChartsByProject = createChildLookup<PixelChart>((chart) => chart.projectId);

export function selectChart(database: Database, chartId: string): PixelChart | undefined {
  return findRecordById(database.pixelCharts, chartId);
}

export function selectChartsNewestFirst(database: Database): PixelChart[] {
  return sortNewestFirst(database.pixelCharts, (chart) => chart.updatedAt);
}

export function selectProjectCharts(database: Database, projectId: string): readonly PixelChart[] {
  return findChartsByProject(database.pixelCharts, projectId);
}

/** Returns the palette of a new chart that is linked to `projectId`. */
export function selectInitialPalette(database: Database, projectId: string | null): string[] {
  return createInitialPalette(projectId === null ? [] : selectProjectColors(database, projectId));
}
