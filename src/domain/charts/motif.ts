import type { ChartContent } from './drawing';
import { EMPTY_CELL } from '../schemas/pixelChart';

/** Parses rows of equal length in which a digit is a palette index and a period is an empty cell. */
export function parseMotif(rows: readonly string[], palette: string[]): ChartContent {
  const cells = [...rows.join('')].map((symbol) => (symbol === '.' ? EMPTY_CELL : Number(symbol)));
  return { width: cells.length / rows.length, height: rows.length, palette, cells };
}
