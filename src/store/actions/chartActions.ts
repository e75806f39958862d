import type { ActionContext } from '../ActionContext';

export type ChartActions = object;

export function createChartActions(_context: ActionContext): ChartActions {
  return {};
}
