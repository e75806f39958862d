import { MAX_PALETTE_SIZE } from '../limits';
import { EMPTY_CELL, type PixelChart } from '../schemas/pixelChart';

/** What is needed to render a chart. Both PixelChart and Drawing satisfy it. */
export interface ChartContent extends Pick<PixelChart, 'width' | 'height' | 'palette'> {
  cells: readonly number[] | Int8Array;
}

/**
 * The editable part of a chart, at one byte a cell so that 100 undo steps of 200 × 200 take 4 MB. It is
 * immutable: each operation returns a new Drawing, or the same object if nothing changes.
 */
export interface Drawing extends ChartContent {
  cells: Int8Array;
}

export function createDrawing({ width, height, palette, cells }: ChartContent): Drawing {
  return { width, height, palette, cells: new Int8Array(cells) };
}

/** `cellValue` is a palette index or EMPTY_CELL, here and in the other operations. */
export function countCells(drawing: Drawing, cellValue: number): number {
  return drawing.cells.reduce((count, cell) => (cell === cellValue ? count + 1 : count), 0);
}

export function paintCells(drawing: Drawing, cellIndexes: readonly number[], cellValue: number): Drawing {
  if (cellIndexes.every((cellIndex) => drawing.cells[cellIndex] === cellValue)) return drawing;

  const cells = drawing.cells.slice();
  for (const cellIndex of cellIndexes) cells[cellIndex] = cellValue;
  return { ...drawing, cells };
}

/** Flood-fills the 4-connected region of equal cells that contains `startIndex`. */
export function fillRegion(drawing: Drawing, startIndex: number, cellValue: number): Drawing {
  const regionValue = drawing.cells[startIndex];
  if (regionValue === undefined || regionValue === cellValue) return drawing;

  const { width } = drawing;
  const cells = drawing.cells.slice();
  const pendingIndexes = [startIndex];
  for (let cellIndex = pendingIndexes.pop(); cellIndex !== undefined; cellIndex = pendingIndexes.pop()) {
    if (cells[cellIndex] !== regionValue) continue;

    cells[cellIndex] = cellValue;
    const column = cellIndex % width;
    if (column > 0) pendingIndexes.push(cellIndex - 1);
    if (column < width - 1) pendingIndexes.push(cellIndex + 1);
    if (cellIndex >= width) pendingIndexes.push(cellIndex - width);
    if (cellIndex + width < cells.length) pendingIndexes.push(cellIndex + width);
  }
  return { ...drawing, cells };
}

/** Appends `colorHex`, unless the palette already has it. */
export function addPaletteColor(drawing: Drawing, colorHex: string): Drawing {
  if (drawing.palette.includes(colorHex)) return drawing;
  if (drawing.palette.length === MAX_PALETTE_SIZE) {
    throw new RangeError(`cannot add colorHex=${colorHex}: palette.length is ${MAX_PALETTE_SIZE}`);
  }
  return { ...drawing, palette: [...drawing.palette, colorHex] };
}

export function replacePaletteColor(drawing: Drawing, colorIndex: number, colorHex: string): Drawing {
  if (drawing.palette[colorIndex] === colorHex) return drawing;

  const palette = drawing.palette.map((currentHex, index) => (index === colorIndex ? colorHex : currentHex));
  return { ...drawing, palette };
}

/** Clears the cells of the color, and renumbers the cells of later colors so that they keep their color. */
export function removePaletteColor(drawing: Drawing, colorIndex: number): Drawing {
  if (drawing.palette.length === 1) {
    throw new RangeError(`cannot remove colorIndex=${colorIndex}: palette.length is 1`);
  }

  const palette = drawing.palette.filter((_colorHex, index) => index !== colorIndex);
  const cells = drawing.cells.map((cell) => {
    if (cell === colorIndex) return EMPTY_CELL;
    return cell > colorIndex ? cell - 1 : cell;
  });
  return { ...drawing, palette, cells };
}
