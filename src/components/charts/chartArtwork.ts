import { parseMotif } from '@/domain/charts/motif';
import { DEFAULT_CHART_PALETTE } from '@/domain/charts/newChart';

/** The eight-pointed star that illustrates the designer while there is no chart. */
export const CHART_ARTWORK = parseMotif(
  [
    '.................',
    '.................',
    '.....0.....0.....',
    '.....00...00.....',
    '.....000.000.....',
    '..000.00.00.000..',
    '...000.0.0.000...',
    '....000.2.000....',
    '.......232.......',
    '....000.2.000....',
    '...000.0.0.000...',
    '..000.00.00.000..',
    '.....000.000.....',
    '.....00...00.....',
    '.....0.....0.....',
    '.................',
    '.................',
  ],
  DEFAULT_CHART_PALETTE,
);
