import fc from 'fast-check';

import {
  addPaletteColor,
  countCells,
  fillRegion,
  paintCells,
  removePaletteColor,
  replacePaletteColor,
} from '@/domain/charts/drawing';

import {
  createDrawingFixture,
  createEmptyRows,
  createPaletteFixture,
  formatRows,
} from '../../fixtures/drawings';

test('paintCells sets only the listed cells', () => {
  const drawing = createDrawingFixture(['0..', '...']);

  expect(formatRows(paintCells(drawing, [1, 5], 2))).toEqual(['02.', '..2']);
});

describe('fillRegion', () => {
  test('does not cross a diagonal boundary', () => {
    const drawing = createDrawingFixture(['..0', '.0.', '0..']);

    expect(formatRows(fillRegion(drawing, 0, 1))).toEqual(['110', '10.', '0..']);
  });

  test.each([
    { startIndex: 0, expectedRows: ['10.', '10.'] },
    { startIndex: 2, expectedRows: ['.01', '.01'] },
  ])('does not wrap around the edge from startIndex=$startIndex', ({ startIndex, expectedRows }) => {
    const drawing = createDrawingFixture(['.0.', '.0.']);

    expect(formatRows(fillRegion(drawing, startIndex, 1))).toEqual(expectedRows);
  });

  test('follows a painted region in all four directions', () => {
    const drawing = createDrawingFixture(['0000', '...0', '0..0', '0000']);

    expect(formatRows(fillRegion(drawing, 0, 2))).toEqual(['2222', '...2', '2..2', '2222']);
  });

  test('fills 200 × 200 cells without overflowing the call stack', () => {
    const drawing = createDrawingFixture(createEmptyRows(200));

    expect(countCells(fillRegion(drawing, 0, 1), 1)).toBe(40_000);
  });
});

describe('palette operations', () => {
  test('addPaletteColor accepts a 16th color', () => {
    const drawing = createDrawingFixture(['.'], createPaletteFixture(15));

    expect(addPaletteColor(drawing, '#ABCDEF').palette[15]).toBe('#ABCDEF');
  });

  test('addPaletteColor rejects a 17th color', () => {
    const drawing = createDrawingFixture(['.'], createPaletteFixture(16));

    expect(() => addPaletteColor(drawing, '#ABCDEF')).toThrow('palette.length is 16');
  });

  test('replacePaletteColor changes only the color at colorIndex', () => {
    const drawing = replacePaletteColor(createDrawingFixture(['012']), 1, '#ABCDEF');

    expect(drawing).toEqual(createDrawingFixture(['012'], ['#FF0000', '#ABCDEF', '#0000FF']));
  });

  test('removePaletteColor clears its cells and renumbers later colors', () => {
    const drawing = removePaletteColor(createDrawingFixture(['012.']), 1);

    expect(drawing).toEqual(createDrawingFixture(['0.1.'], ['#FF0000', '#0000FF']));
  });

  test('removePaletteColor preserves the color of every other cell', () => {
    const palette = createPaletteFixture(16);
    const cellsArbitrary = fc.int8Array({ min: -1, max: 15, minLength: 16, maxLength: 16 });

    fc.assert(
      fc.property(cellsArbitrary, fc.nat(15), (cells, colorIndex) => {
        const result = removePaletteColor({ width: 4, height: 4, palette, cells }, colorIndex);

        const expectedColors = Array.from(cells, (cell) => (cell === colorIndex ? undefined : palette[cell]));
        expect(Array.from(result.cells, (cell) => result.palette[cell])).toEqual(expectedColors);
      }),
    );
  });

  test('removePaletteColor rejects the only color', () => {
    const drawing = createDrawingFixture(['0'], ['#FF0000']);

    expect(() => removePaletteColor(drawing, 0)).toThrow('palette.length is 1');
  });
});

test.each([
  ['paintCells', (drawing) => paintCells(drawing, [0], 0)],
  ['fillRegion', (drawing) => fillRegion(drawing, 0, 0)],
  ['addPaletteColor', (drawing) => addPaletteColor(drawing, '#FF0000')],
  ['replacePaletteColor', (drawing) => replacePaletteColor(drawing, 0, '#FF0000')],
])('%s returns the same object when nothing changes', (_name, applyOperation) => {
  const drawing = createDrawingFixture(['01']);

  expect(applyOperation(drawing)).toBe(drawing);
});

test.each([
  ['paintCells', (drawing) => paintCells(drawing, [0], 2)],
  ['fillRegion', (drawing) => fillRegion(drawing, 0, 2)],
  ['removePaletteColor', (drawing) => removePaletteColor(drawing, 0)],
])('%s does not mutate its input', (_name, applyOperation) => {
  const drawing = createDrawingFixture(['01']);

  applyOperation(drawing);

  expect(drawing).toEqual(createDrawingFixture(['01']));
});
