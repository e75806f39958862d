import { listRulerLabels } from '@/components/charts/canvas/drawRulers';
import {
  applyPinch,
  createFittedViewport,
  measurePinch,
  projectViewport,
} from '@/components/charts/canvas/viewport';

const LAYOUT = { columnCount: 20, rowCount: 20, frame: { left: 0, top: 0, right: 200, bottom: 400 } };
const FITTED_VIEWPORT = createFittedViewport(20, 20);

function createPinch(x, y, span) {
  return { focalPoint: { x, y }, span };
}

describe('projectViewport', () => {
  test('centers a fitted chart in the frame', () => {
    expect(projectViewport(FITTED_VIEWPORT, LAYOUT)).toMatchObject({
      cellSize: 10,
      origin: { x: 0, y: 100 },
    });
  });

  test('includes partly visible cells in visibleCells', () => {
    const { visibleCells } = projectViewport({ ...FITTED_VIEWPORT, zoom: 4 }, LAYOUT);

    expect(visibleCells).toEqual({ left: 7, top: 5, right: 13, bottom: 15 });
  });
});

describe('applyPinch', () => {
  test('keeps the chart position under the focal point', () => {
    const viewport = applyPinch(FITTED_VIEWPORT, createPinch(50, 150, 40), createPinch(50, 150, 80), LAYOUT);

    const { origin, cellSize } = projectViewport(viewport, LAYOUT);
    expect([cellSize, origin.x + 5 * cellSize, origin.y + 5 * cellSize]).toEqual([20, 50, 150]);
  });

  test('pans by the movement of the focal point', () => {
    const viewport = applyPinch(FITTED_VIEWPORT, createPinch(50, 150, 40), createPinch(80, 130, 40), LAYOUT);

    expect(projectViewport(viewport, LAYOUT).origin).toEqual({ x: 30, y: 80 });
  });

  test('stops panning when an edge reaches the center of the frame', () => {
    const viewport = applyPinch(FITTED_VIEWPORT, createPinch(0, 0, 40), createPinch(900, -900, 40), LAYOUT);

    expect(viewport).toMatchObject({ centerColumn: 0, centerRow: 20 });
  });

  test.each([
    { span: 1, expectedZoom: 1 },
    { span: 4000, expectedZoom: 5.6 },
  ])('clamps zoom to $expectedZoom for span=$span', ({ span, expectedZoom }) => {
    const viewport = applyPinch(FITTED_VIEWPORT, createPinch(0, 0, 40), createPinch(0, 0, span), LAYOUT);

    expect(viewport.zoom).toBe(expectedZoom);
  });

  test('leaves the viewport unchanged for two touches at the same point', () => {
    const pinch = measurePinch({ x: 50, y: 150 }, { x: 50, y: 150 });

    expect(applyPinch(FITTED_VIEWPORT, pinch, pinch, LAYOUT)).toEqual(FITTED_VIEWPORT);
  });
});

describe('listRulerLabels', () => {
  const axis = { chartStart: 16, visibleEnd: 360, fontSize: 12 };

  function listLabelTexts(overrides) {
    return listRulerLabels({ ...axis, ...overrides })
      .map(({ text }) => text)
      .join(' ');
  }

  test('centers label 1 on the last cell', () => {
    expect(listRulerLabels({ ...axis, cellCount: 4, cellSize: 80 })[0]).toEqual({ text: '1', center: 296 });
  });

  test.each([
    { cellCount: 4, cellSize: 80, expectedTexts: '1 2 3 4' },
    { cellCount: 21, cellSize: 16, expectedTexts: '1 5 10 15 20' },
    { cellCount: 200, cellSize: 1, expectedTexts: '1 50 100 150 200' },
  ])('gives $expectedTexts for cellSize=$cellSize', ({ expectedTexts, ...overrides }) => {
    expect(listLabelTexts(overrides)).toBe(expectedTexts);
  });

  test('omits the labels of cells outside the visible range', () => {
    expect(listLabelTexts({ cellCount: 200, cellSize: 56, chartStart: -5600 })).toBe('95 96 97 98 99 100');
  });
});
