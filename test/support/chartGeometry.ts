import { calculateChartFrame, calculateRulerFontSize } from '@/components/charts/canvas/chartFrame';

/** Returns a function from a column and row of a fitted square chart to the center point of that cell. */
export function createCellLocator(canvasBox, chartSize, fontScale = 1) {
  const { left, top, right, bottom } = calculateChartFrame(canvasBox, calculateRulerFontSize(fontScale));
  const cellSize = Math.min(right - left, bottom - top) / chartSize;

  return (column, row) => ({
    x: canvasBox.x + (left + right) / 2 + (column + 0.5 - chartSize / 2) * cellSize,
    y: canvasBox.y + (top + bottom) / 2 + (row + 0.5 - chartSize / 2) * cellSize,
  });
}
