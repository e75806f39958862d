import { useMemo } from 'react';
import { Gesture, type GestureTouchEvent, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type CellPosition, traceLine } from '@/domain/charts/line';

import {
  applyPinch,
  type ChartLayout,
  isCellVisible,
  locateCell,
  measureDistance,
  measurePinch,
  type Pinch,
  type Point,
  projectViewport,
  type Viewport,
} from './viewport';

/** A touch that has moved less than this many points is a tap, and does not reach a neighboring cell. */
const TOUCH_SLOP = 5;

/** Called on the JavaScript thread. */
export interface StrokeHandlers {
  onStrokeExtend: (cellIndexes: number[]) => void;
  onStrokeEnd: () => void;
  onStrokeCancel: () => void;
}

interface ActiveStroke {
  /** Null once the touch has moved beyond TOUCH_SLOP. */
  tapPoint: Point | null;
  lastCell: CellPosition;
}

interface PinchStart {
  pinch: Pinch;
  viewport: Viewport;
}

interface GestureState {
  viewport: SharedValue<Viewport>;
  activeStroke: SharedValue<ActiveStroke | null>;
  pinchStart: SharedValue<PinchStart | null>;
}

function createChartGesture(
  layout: ChartLayout,
  { viewport, activeStroke, pinchStart }: GestureState,
  { onStrokeExtend, onStrokeEnd, onStrokeCancel }: StrokeHandlers,
): PanGesture {
  function reportLine(start: CellPosition, end: CellPosition): void {
    'worklet';
    const projection = projectViewport(viewport.get(), layout);
    const cellIndexes = traceLine(start, end)
      .filter((cell) => isCellVisible(cell, projection))
      .map(({ column, row }) => row * layout.columnCount + column);
    if (cellIndexes.length > 0) scheduleOnRN(onStrokeExtend, cellIndexes);
  }

  function startStroke({ x, y }: Point): void {
    'worklet';
    const cell = locateCell({ x, y }, projectViewport(viewport.get(), layout));
    activeStroke.set({ tapPoint: { x, y }, lastCell: cell });
    reportLine(cell, cell);
  }

  function extendStroke(point: Point): void {
    'worklet';
    const stroke = activeStroke.get();
    if (!stroke) return;
    if (stroke.tapPoint && measureDistance(stroke.tapPoint, point) < TOUCH_SLOP) return;

    const { lastCell } = stroke;
    const cell = locateCell(point, projectViewport(viewport.get(), layout));
    activeStroke.set({ tapPoint: null, lastCell: cell });
    if (cell.column !== lastCell.column || cell.row !== lastCell.row) reportLine(lastCell, cell);
  }

  function stopStroke(onStop: () => void): void {
    'worklet';
    if (activeStroke.get()) scheduleOnRN(onStop);
    activeStroke.set(null);
  }

  function trackPinch(firstTouch: Point, secondTouch: Point): void {
    'worklet';
    const pinch = measurePinch(firstTouch, secondTouch);
    const start = pinchStart.get();
    if (start) viewport.set(applyPinch(start.viewport, start.pinch, pinch, layout));
    else pinchStart.set({ pinch, viewport: viewport.get() });
  }

  function handleTouchesDown({ allTouches: [firstTouch, secondTouch] }: GestureTouchEvent): void {
    'worklet';
    stopStroke(onStrokeCancel);
    pinchStart.set(null);
    if (firstTouch && secondTouch) trackPinch(firstTouch, secondTouch);
    else if (firstTouch) startStroke(firstTouch);
  }

  function handleTouchesMove({ allTouches: [firstTouch, secondTouch] }: GestureTouchEvent): void {
    'worklet';
    if (firstTouch && secondTouch) trackPinch(firstTouch, secondTouch);
    else if (firstTouch) extendStroke(firstTouch);
  }

  function handleTouchesUp({ changedTouches: [liftedTouch] }: GestureTouchEvent): void {
    'worklet';
    if (liftedTouch) extendStroke(liftedTouch);
    stopStroke(onStrokeEnd);
    pinchStart.set(null);
  }

  function handleTouchesCancelled(): void {
    'worklet';
    stopStroke(onStrokeCancel);
  }

  // One recognizer receives every touch, so a second touch always cancels the stroke before it can end.
  return Gesture.Pan()
    .withTestId('chart-gesture')
    .onTouchesDown(handleTouchesDown)
    .onTouchesMove(handleTouchesMove)
    .onTouchesUp(handleTouchesUp)
    .onTouchesCancelled(handleTouchesCancelled);
}

/** One touch draws a stroke. Two touches cancel it, and pan and zoom `viewport` on the UI thread. */
export function useChartGesture(
  layout: ChartLayout,
  viewport: SharedValue<Viewport>,
  strokeHandlers: StrokeHandlers,
): PanGesture {
  const activeStroke = useSharedValue<ActiveStroke | null>(null);
  const pinchStart = useSharedValue<PinchStart | null>(null);

  return useMemo(
    () => createChartGesture(layout, { viewport, activeStroke, pinchStart }, strokeHandlers),
    [layout, viewport, activeStroke, pinchStart, strokeHandlers],
  );
}
