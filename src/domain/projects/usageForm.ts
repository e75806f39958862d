import * as z from 'zod';

import { MAX_QUANTITY } from '../limits';
import { createNumberInput } from '../numberInput';
import { roundToDecimals } from '../numbers';
import type { DecimalSeparator } from '../parseDecimal';
import { nonNegativeQuantitySchema, quantitySchema } from '../schemas/fields';
import type { Yarn } from '../schemas/yarn';
import { convertGramsToMeters, roundGrams } from '../stash/balance';
import type { Unit } from '../units';
import { addUsageAmounts, type UsageAmount } from './usage';

export type UsageEntryMode = 'grams' | 'skeins' | 'leftover';

export type UsageFormValues = Record<'grams' | 'skeins' | 'scaleGrams' | 'unopenedSkeins', string> & {
  mode: UsageEntryMode;
  /** Empty while the length is calculated. */
  lengthOverride: string;
};

export interface UsageFormResult {
  /** What the fields describe. */
  enteredAmount: UsageAmount;
  /** The project's usage of the yarn after saving. */
  totalAmount: UsageAmount;
}

interface UsageFormOptions {
  skein: Pick<Yarn, 'gramsPerSkein' | 'lengthPerSkeinM'>;
  /** The grams that the stash would hold without this project's usage. */
  availableGrams: number;
  /** The project's stored usage of the yarn. */
  storedAmount: UsageAmount | undefined;
  /** True to replace `storedAmount`, false to add to it. A leftover always replaces it. */
  isEditing: boolean;
  initialMode: UsageEntryMode;
  decimalSeparator: DecimalSeparator;
  lengthUnit: Unit;
}

interface UsageForm {
  schema: z.ZodType<UsageFormResult, UsageFormValues>;
  initialValues: UsageFormValues;
}

const AMOUNT_FIELD_NAMES = { grams: 'grams', skeins: 'skeins', leftover: 'scaleGrams' } as const;

function findAmountError(
  mode: UsageEntryMode,
  { enteredAmount, totalAmount }: UsageFormResult,
  availableGrams: number,
): { reason: string; limit: number } | null {
  if (enteredAmount.gramsUsed <= 0) {
    return mode === 'leftover'
      ? { reason: 'leftoverTooLarge', limit: Math.max(0, availableGrams) }
      : { reason: 'exclusiveMinimum', limit: 0 };
  }
  const isTooLarge = Math.max(totalAmount.gramsUsed, totalAmount.lengthUsedM) > MAX_QUANTITY;
  return isTooLarge ? { reason: 'usageTooLarge', limit: MAX_QUANTITY } : null;
}

export function createUsageForm({
  skein,
  availableGrams,
  storedAmount,
  isEditing,
  initialMode,
  decimalSeparator,
  lengthUnit,
}: UsageFormOptions): UsageForm {
  const editedAmount = isEditing ? storedAmount : undefined;
  const hasLengthOverride =
    editedAmount !== undefined &&
    roundToDecimals(editedAmount.lengthUsedM - convertGramsToMeters(editedAmount.gramsUsed, skein), 2) !== 0;

  const gramsInput = createNumberInput(quantitySchema, {
    decimalSeparator,
    storedValue: editedAmount?.gramsUsed,
  });
  const skeinsInput = createNumberInput(quantitySchema, {
    decimalSeparator,
    storedValue: editedAmount && editedAmount.gramsUsed / skein.gramsPerSkein,
  });
  const scaleInput = createNumberInput(nonNegativeQuantitySchema, { decimalSeparator });
  const unopenedInput = createNumberInput(nonNegativeQuantitySchema.nullable(), { decimalSeparator });
  const lengthInput = createNumberInput(nonNegativeQuantitySchema.nullable(), {
    decimalSeparator,
    storedValue: hasLengthOverride ? editedAmount.lengthUsedM : null,
    unit: lengthUnit,
  });

  // Each mode parses only its own fields; the hidden fields of the other modes may hold any text.
  const textFields = z.object({
    grams: z.string(),
    skeins: z.string(),
    scaleGrams: z.string(),
    unopenedSkeins: z.string(),
    lengthOverride: lengthInput.schema,
  });
  const entrySchema = z.discriminatedUnion('mode', [
    textFields.extend({ mode: z.literal('grams'), grams: gramsInput.schema }),
    textFields.extend({ mode: z.literal('skeins'), skeins: skeinsInput.schema }),
    textFields.extend({
      mode: z.literal('leftover'),
      scaleGrams: scaleInput.schema,
      unopenedSkeins: unopenedInput.schema,
    }),
  ]);

  function calculateGrams(entry: z.output<typeof entrySchema>): number {
    if (entry.mode === 'grams') return entry.grams;
    if (entry.mode === 'skeins') return entry.skeins * skein.gramsPerSkein;
    return availableGrams - entry.scaleGrams - (entry.unopenedSkeins ?? 0) * skein.gramsPerSkein;
  }

  const schema = entrySchema.transform((entry, context): UsageFormResult => {
    const gramsUsed = roundGrams(calculateGrams(entry));
    const enteredAmount = {
      gramsUsed,
      lengthUsedM: entry.lengthOverride ?? convertGramsToMeters(gramsUsed, skein),
    };
    const isAddition = storedAmount !== undefined && !isEditing && entry.mode !== 'leftover';
    const result = {
      enteredAmount,
      totalAmount: isAddition ? addUsageAmounts(storedAmount, enteredAmount) : enteredAmount,
    };

    const params = findAmountError(entry.mode, result, availableGrams);
    if (params)
      context.issues.push({ code: 'custom', input: entry, path: [AMOUNT_FIELD_NAMES[entry.mode]], params });
    return result;
  });

  return {
    schema,
    initialValues: {
      mode: initialMode,
      grams: gramsInput.initialText,
      skeins: skeinsInput.initialText,
      scaleGrams: '',
      unopenedSkeins: '',
      lengthOverride: lengthInput.initialText,
    },
  };
}
