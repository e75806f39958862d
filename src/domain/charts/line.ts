/** Zero-based from the top left. It may lie outside the chart. */
export interface CellPosition {
  column: number;
  row: number;
}

/** Returns an 8-connected line of cells from `start` to `end`, both included. */
export function traceLine(start: CellPosition, end: CellPosition): CellPosition[] {
  'worklet';
  const columnDelta = end.column - start.column;
  const rowDelta = end.row - start.row;
  const stepCount = Math.max(Math.abs(columnDelta), Math.abs(rowDelta));

  const positions = [start];
  for (let step = 1; step <= stepCount; step++) {
    positions.push({
      column: start.column + Math.round((columnDelta * step) / stepCount),
      row: start.row + Math.round((rowDelta * step) / stepCount),
    });
  }
  return positions;
}
