import type { Counter } from '../schemas/counter';

interface NextRow {
  rowNumber: number;
  side: Counter['firstRowSide'];
  repeat: { rowInRepeat: number; repeatLength: number; repeatNumber: number } | null;
}

const OPPOSITE_SIDES = { right: 'wrong', wrong: 'right' } as const;

export function calculateNextRow({ value, firstRowSide, repeatLength }: Counter): NextRow {
  const rowNumber = value + 1;
  const isEvenRow = rowNumber % 2 === 0;
  const side = firstRowSide !== null && isEvenRow ? OPPOSITE_SIDES[firstRowSide] : firstRowSide;
  if (repeatLength === null) return { rowNumber, side, repeat: null };

  const rowInRepeat = (value % repeatLength) + 1;
  const repeatNumber = Math.floor(value / repeatLength) + 1;
  return { rowNumber, side, repeat: { rowInRepeat, repeatLength, repeatNumber } };
}
