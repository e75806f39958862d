import * as z from 'zod';

import { createNumberInput, formatInputText } from '../numberInput';
import { roundToDecimals, sumValues } from '../numbers';
import { type DecimalSeparator, parseDecimal } from '../parseDecimal';
import { type FiberPart, fiberPartSchema } from '../schemas/yarn';

/** Translation keys of the fibers that the editor suggests. */
export const COMMON_FIBERS = [
  'wool',
  'merino',
  'nylon',
  'cotton',
  'acrylic',
  'alpaca',
  'mohair',
  'silk',
  'cashmere',
  'linen',
  'viscose',
] as const;

export const fiberRowSchema = z.object({ fiber: z.string(), percent: z.string() });

/** The text of one row in the editor. */
export type FiberRow = z.output<typeof fiberRowSchema>;
export type FiberShare = Pick<FiberPart, 'fiber' | 'percent'>;

const typedPercentSchema = fiberPartSchema.shape.percent.refine(
  (percent) => roundToDecimals(percent, 2) === percent,
  { params: { reason: 'tooManyDecimals', limit: 2 } },
);

/** Returns the key under which two fiber names are equal: without differences of case, spacing or width. */
function normalizeFiberName(fiber: string): string {
  return fiber.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Rounds the sum, because 33.4 + 33.3 + 33.3 is 99.99999999999999. */
function sumFiberPercents(parts: readonly Pick<FiberPart, 'percent'>[]): number {
  const total = sumValues(parts, (part) => part.percent);
  return roundToDecimals(total, 2);
}

/** Returns the live total of `rows`. A percent that does not parse counts as 0. */
export function sumFiberRows(rows: readonly FiberRow[], decimalSeparator: DecimalSeparator): number {
  return sumFiberPercents(
    rows.map((row) => ({ percent: parseDecimal(row.percent, decimalSeparator).value ?? 0 })),
  );
}

export function formatFiberRow({ fiber, percent }: FiberShare, decimalSeparator: DecimalSeparator): FiberRow {
  return { fiber, percent: formatInputText({ decimalSeparator, storedValue: percent }) };
}

/** Returns the `fiberNames` that contain `typedText` and are not in `rows` yet. */
export function suggestFibers(
  fiberNames: readonly string[],
  rows: readonly FiberRow[],
  typedText: string,
): string[] {
  const usedNames = new Set(rows.map((row) => normalizeFiberName(row.fiber)));
  const query = normalizeFiberName(typedText);

  return fiberNames.filter((fiber) => {
    const name = normalizeFiberName(fiber);
    return name.includes(query) && !usedNames.has(name);
  });
}

/** A null in `parts` is a blank row, kept so that each issue's index is the index of its row. */
function checkComposition(parts: (FiberShare | null)[], context: z.RefinementCtx): void {
  const usedNames = new Set<string>();
  let lastFilledIndex = -1;

  parts.forEach((part, rowIndex) => {
    if (!part) return;
    const name = normalizeFiberName(part.fiber);
    if (usedNames.has(name)) {
      context.addIssue({ code: 'custom', path: [rowIndex, 'fiber'], params: { reason: 'duplicateFiber' } });
    }
    usedNames.add(name);
    lastFilledIndex = rowIndex;
  });

  if (lastFilledIndex >= 0 && sumFiberPercents(parts.filter((part) => part !== null)) !== 100) {
    context.addIssue({
      code: 'custom',
      path: [lastFilledIndex, 'percent'],
      params: { reason: 'fiberTotal' },
    });
  }
}

/** Drops blank rows. Rejects a half-filled row, a repeated fiber and a total other than 100. */
export function createFiberRowsSchema(
  decimalSeparator: DecimalSeparator,
): z.ZodType<FiberShare[], FiberRow[]> {
  const filledRowSchema = z.object({
    fiber: fiberPartSchema.shape.fiber,
    percent: createNumberInput(typedPercentSchema, { decimalSeparator }).schema,
  });
  const rowSchema = fiberRowSchema
    .transform((row) => (row.fiber.trim() === '' && row.percent.trim() === '' ? null : row))
    .pipe(filledRowSchema.nullable());

  return z
    .array(rowSchema)
    .superRefine(checkComposition)
    .transform((parts) => parts.filter((part) => part !== null));
}
