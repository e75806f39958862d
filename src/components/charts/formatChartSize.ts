import type { ChartContent } from '@/domain/charts/drawing';

export function formatChartSize({ width, height }: ChartContent): string {
  return `${width} × ${height}`;
}
