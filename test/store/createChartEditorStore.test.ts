import fc from 'fast-check';

import { countCells } from '@/domain/charts/drawing';
import { pixelChartSchema } from '@/domain/schemas/pixelChart';
import { StorageError } from '@/storage/Repository';
import { createChartEditorStore } from '@/store/createChartEditorStore';

import {
  createDrawingFixture,
  createEmptyRows,
  createPaletteFixture,
  formatRows,
} from '../fixtures/drawings';
import { createChartFixture } from '../fixtures/records';

function createTestEditor(rows = ['..1.']) {
  const saveDrawing = jest.fn();
  const { getState } = createChartEditorStore(createDrawingFixture(rows), saveDrawing);
  return { getState, saveDrawing, getRows: () => formatRows(getState().history.drawing) };
}

function throwStorageError() {
  throw new StorageError('write rejected');
}

describe('applyStroke', () => {
  test.each([
    { tool: 'paint', expectedRow: '0.0.' },
    { tool: 'erase', expectedRow: '....' },
    { tool: 'fill', expectedRow: '001.' },
  ])('with tool=$tool gives $expectedRow', ({ tool, expectedRow }) => {
    const { getState, getRows } = createTestEditor(['..1.']);

    getState().selectTool(tool);
    getState().applyStroke([0, 2]);

    expect(getRows()).toEqual([expectedRow]);
  });

  test.each([[[]], [[0]]])('records and saves nothing when cellIndexes=%j changes nothing', (cellIndexes) => {
    const { getState, saveDrawing } = createTestEditor(['0.']);

    getState().applyStroke(cellIndexes);

    expect(getState().history.undoStack).toEqual([]);
    expect(saveDrawing).not.toHaveBeenCalled();
  });
});

describe('history', () => {
  test.each([
    ['applyStroke', [0, 1, 3]],
    ['addColor', '#ABCDEF'],
    ['replaceSelectedColor', '#ABCDEF'],
    ['removeSelectedColor', undefined],
  ])('%s records one step', (actionName, argument) => {
    const { getState } = createTestEditor(['..1.']);

    getState()[actionName](argument);

    expect(getState().history.undoStack).toEqual([createDrawingFixture(['..1.'])]);
  });

  test('a new step clears the redo stack', () => {
    const { getState, getRows } = createTestEditor(['..']);
    getState().applyStroke([0]);
    getState().undoEdit();

    getState().applyStroke([1]);
    getState().redoEdit();

    expect(getRows()).toEqual(['.0']);
  });

  test('only the newest 100 steps can be undone', () => {
    const { getState } = createTestEditor(createEmptyRows(11));
    for (let cellIndex = 0; cellIndex < 103; cellIndex++) getState().applyStroke([cellIndex]);

    for (let undoCount = 0; undoCount < 103; undoCount++) getState().undoEdit();

    expect(countCells(getState().history.drawing, 0)).toBe(3);
  });
});

describe('color selection', () => {
  test.each([
    { tool: 'erase', expectedTool: 'paint' },
    { tool: 'fill', expectedTool: 'fill' },
  ])('selectColor with tool=$tool gives tool=$expectedTool', ({ tool, expectedTool }) => {
    const { getState } = createTestEditor();
    getState().selectTool(tool);

    getState().selectColor(1);

    expect(getState().tool).toBe(expectedTool);
  });

  test.each([
    { colorHex: '#ABCDEF', expectedIndex: 3 },
    { colorHex: '#00FF00', expectedIndex: 1 },
  ])('addColor($colorHex) selects index $expectedIndex', ({ colorHex, expectedIndex }) => {
    const { getState } = createTestEditor();

    getState().addColor(colorHex);

    expect(getState().selectedColorIndex).toBe(expectedIndex);
  });

  test('undoing addColor keeps the selection inside the palette', () => {
    const { getState } = createTestEditor();
    getState().addColor('#ABCDEF');

    getState().undoEdit();

    expect(getState().selectedColorIndex).toBe(2);
  });
});

describe('saving', () => {
  test('a step, its undo and its redo each save the drawing', () => {
    const { getState, saveDrawing } = createTestEditor(['..']);

    getState().applyStroke([0]);
    getState().undoEdit();
    getState().redoEdit();

    expect(saveDrawing.mock.calls.flatMap(([drawing]) => formatRows(drawing))).toEqual(['0.', '..', '0.']);
  });

  test('every sequence of actions saves only drawings that pixelChartSchema accepts', () => {
    const getColorCount = (state) => state.history.drawing.palette.length;
    const actionArbitrary = fc.constantFrom(
      (state, index) => state.applyStroke([index]),
      (state, index) => state.selectTool(['paint', 'erase', 'fill'][index % 3]),
      (state, index) => state.selectColor(index % getColorCount(state)),
      (state, index) => state.addColor(createPaletteFixture(8)[index % 8]),
      (state) => getColorCount(state) > 1 && state.removeSelectedColor(),
      (state) => state.undoEdit(),
      (state) => state.redoEdit(),
    );

    fc.assert(
      fc.property(fc.array(fc.tuple(actionArbitrary, fc.nat(15)), { minLength: 40 }), (steps) => {
        const { getState, saveDrawing } = createTestEditor(createEmptyRows(4));

        for (const [runAction, index] of steps) runAction(getState(), index);

        for (const [{ palette, cells }] of saveDrawing.mock.calls) {
          const chart = { ...createChartFixture(), palette, cells: [...cells] };
          expect(pixelChartSchema.safeParse(chart).error).toBeUndefined();
        }
      }),
    );
  });

  test('the step after a failed save also saves the failed step', () => {
    const { getState, saveDrawing } = createTestEditor(['..']);
    saveDrawing.mockImplementationOnce(throwStorageError);
    getState().applyStroke([0]);

    getState().applyStroke([1]);

    expect(saveDrawing).toHaveBeenLastCalledWith(createDrawingFixture(['00']));
    expect(getState().isSaved).toBe(true);
  });

  test('flushDrawing returns false while saving fails', () => {
    const { getState, saveDrawing } = createTestEditor();
    saveDrawing.mockImplementation(throwStorageError);
    getState().applyStroke([0]);

    expect(getState().flushDrawing()).toBe(false);
  });

  test('an error other than StorageError propagates', () => {
    const { getState, saveDrawing } = createTestEditor();
    saveDrawing.mockImplementation(() => {
      throw new RangeError('no record has id=chart-1');
    });

    expect(() => getState().applyStroke([0])).toThrow(RangeError);
  });
});
