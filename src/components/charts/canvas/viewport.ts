import { clamp } from 'react-native-reanimated';

import type { CellPosition } from '@/domain/charts/line';

// A worklet is not hoisted, so each function must be defined above its callers.

const MAX_CELL_SIZE = 56;
/** Lets a small chart, whose fitted cells exceed MAX_CELL_SIZE, still respond to a pinch. */
const LOWEST_ZOOM_LIMIT = 1.5;

export interface Point {
  x: number;
  y: number;
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface ChartLayout {
  columnCount: number;
  rowCount: number;
  /** The part of the canvas, in points, that a fitted chart may fill. The rulers lie right of it and below it. */
  frame: Bounds;
}

/** Independent of the canvas size, so that it stays valid when the window is resized. */
export type Viewport = {
  /** At 1 the whole chart fits the frame. */
  zoom: number;
  /** The chart position at the center of the frame, in fractional cells. */
  centerColumn: number;
  centerRow: number;
};

/** A viewport resolved to canvas coordinates. */
export interface Projection {
  cellSize: number;
  /** The top left corner of the chart. */
  origin: Point;
  /** The cells that are at least partly visible. `right` and `bottom` are exclusive. */
  visibleCells: Bounds;
}

export interface Pinch {
  focalPoint: Point;
  /** The distance between the two touches. */
  span: number;
}

export function createFittedViewport(columnCount: number, rowCount: number): Viewport {
  return { zoom: 1, centerColumn: columnCount / 2, centerRow: rowCount / 2 };
}

function calculateFittedCellSize({ columnCount, rowCount, frame }: ChartLayout): number {
  'worklet';
  return Math.min((frame.right - frame.left) / columnCount, (frame.bottom - frame.top) / rowCount);
}

function calculateCenter({ left, top, right, bottom }: Bounds): Point {
  'worklet';
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

export function projectViewport(viewport: Viewport, layout: ChartLayout): Projection {
  'worklet';
  const cellSize = calculateFittedCellSize(layout) * viewport.zoom;
  const center = calculateCenter(layout.frame);
  const origin = {
    x: center.x - viewport.centerColumn * cellSize,
    y: center.y - viewport.centerRow * cellSize,
  };
  const visibleCells = {
    left: Math.max(0, Math.floor(-origin.x / cellSize)),
    top: Math.max(0, Math.floor(-origin.y / cellSize)),
    right: Math.min(layout.columnCount, Math.ceil((layout.frame.right - origin.x) / cellSize)),
    bottom: Math.min(layout.rowCount, Math.ceil((layout.frame.bottom - origin.y) / cellSize)),
  };
  return { cellSize, origin, visibleCells };
}

export function locateCell({ x, y }: Point, { origin, cellSize }: Projection): CellPosition {
  'worklet';
  return { column: Math.floor((x - origin.x) / cellSize), row: Math.floor((y - origin.y) / cellSize) };
}

export function isCellVisible({ column, row }: CellPosition, { visibleCells }: Projection): boolean {
  'worklet';
  const { left, top, right, bottom } = visibleCells;
  return column >= left && column < right && row >= top && row < bottom;
}

export function measureDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function measurePinch(first: Point, second: Point): Pinch {
  'worklet';
  return {
    focalPoint: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    // The span is a divisor in applyPinch, so it must not be 0.
    span: Math.max(1, measureDistance(first, second)),
  };
}

/**
 * Zooms by the change in span, and moves the chart position under the start focal point to the current one.
 * An edge of the chart can be panned as far as the center of the frame.
 */
export function applyPinch(
  startViewport: Viewport,
  start: Pinch,
  current: Pinch,
  layout: ChartLayout,
): Viewport {
  'worklet';
  const fittedCellSize = calculateFittedCellSize(layout);
  const maxZoom = Math.max(LOWEST_ZOOM_LIMIT, MAX_CELL_SIZE / fittedCellSize);
  const zoom = clamp((startViewport.zoom * current.span) / start.span, 1, maxZoom);
  const cellSize = fittedCellSize * zoom;

  const startProjection = projectViewport(startViewport, layout);
  const focalColumn = (start.focalPoint.x - startProjection.origin.x) / startProjection.cellSize;
  const focalRow = (start.focalPoint.y - startProjection.origin.y) / startProjection.cellSize;
  const center = calculateCenter(layout.frame);

  return {
    zoom,
    centerColumn: clamp(focalColumn + (center.x - current.focalPoint.x) / cellSize, 0, layout.columnCount),
    centerRow: clamp(focalRow + (center.y - current.focalPoint.y) / cellSize, 0, layout.rowCount),
  };
}
