import * as z from 'zod';

import { colorInputSchema } from '../color';
import { createNumberInput } from '../numberInput';
import type { DecimalSeparator } from '../parseDecimal';
import type { SkeinAmounts } from './balance';
import { createFiberRowsSchema, fiberRowSchema, type FiberShare, formatFiberRow } from './fibers';
import { type Yarn, yarnSchema } from '../schemas/yarn';

const { shape } = yarnSchema;

/** The shape of the editor's unvalidated values. */
export const yarnFormValuesSchema = z.object({
  name: z.string(),
  brand: z.string().nullish(),
  colorway: z.string().nullish(),
  colorHex: z.string(),
  weightClass: shape.weightClass,
  gramsPerSkein: z.string(),
  skeinLength: z.object({ amount: z.string(), unit: z.enum(['m', 'yd']) }),
  skeinCount: z.string(),
  pricePerSkein: z.string(),
  fiberParts: z.array(fiberRowSchema),
  dyeLot: z.string().nullish(),
  storageLocation: z.string().nullish(),
  notes: z.string().optional(),
});

export type YarnFormValues = z.output<typeof yarnFormValuesSchema>;
export type YarnFormResult = Omit<Yarn, 'id' | 'createdAt' | 'updatedAt'> & { fiberParts: FiberShare[] };
type SkeinLength = YarnFormValues['skeinLength'];

export const OTHER_LENGTH_UNIT = { m: 'yd', yd: 'm' } as const;

const optionalColorSchema = z
  .string()
  .transform((text) => text.trim() || null)
  .pipe(colorInputSchema.nullable());

interface YarnFormOptions {
  /** The yarn that is edited or duplicated. */
  yarn: Yarn | undefined;
  fiberParts: readonly FiberShare[];
  lengthUnit: SkeinLength['unit'];
  decimalSeparator: DecimalSeparator;
}

export interface YarnFormRules {
  schema: z.ZodType<YarnFormResult, YarnFormValues>;
  initialValues: YarnFormValues;
  /** Converts the stored length, but keeps a typed amount, which the user copied from a label in the other unit. */
  switchLengthUnit: (length: SkeinLength) => SkeinLength;
  /** Returns meters, or undefined while `length` is invalid. */
  parseLength: (length: SkeinLength) => number | undefined;
  /** Returns undefined while any of the three fields is invalid. */
  parseAmounts: (
    values: Pick<YarnFormValues, 'gramsPerSkein' | 'skeinLength' | 'skeinCount'>,
  ) => SkeinAmounts | undefined;
}

export function createYarnForm({
  yarn,
  fiberParts,
  lengthUnit,
  decimalSeparator,
}: YarnFormOptions): YarnFormRules {
  const gramsInput = createNumberInput(shape.gramsPerSkein, {
    decimalSeparator,
    storedValue: yarn?.gramsPerSkein,
  });
  const skeinsInput = createNumberInput(shape.skeinCount, {
    decimalSeparator,
    storedValue: yarn?.skeinCount,
  });
  const priceInput = createNumberInput(shape.pricePerSkein, {
    decimalSeparator,
    storedValue: yarn?.pricePerSkein,
    isMoney: true,
  });
  const lengthOptions = { decimalSeparator, storedValue: yarn?.lengthPerSkeinM };
  const lengthInputs = {
    m: createNumberInput(shape.lengthPerSkeinM, { ...lengthOptions, unit: 'm' }),
    yd: createNumberInput(shape.lengthPerSkeinM, { ...lengthOptions, unit: 'yd' }),
  };

  const lengthSchema = z
    .discriminatedUnion('unit', [
      z.object({ unit: z.literal('m'), amount: lengthInputs.m.schema }),
      z.object({ unit: z.literal('yd'), amount: lengthInputs.yd.schema }),
    ])
    .transform(({ amount }) => amount);

  const amountsSchema = z.object({
    gramsPerSkein: gramsInput.schema,
    skeinLength: lengthSchema,
    skeinCount: skeinsInput.schema,
  });

  const schema = yarnSchema
    .omit({ id: true, lengthPerSkeinM: true, createdAt: true, updatedAt: true })
    .extend({
      ...amountsSchema.shape,
      colorHex: optionalColorSchema,
      pricePerSkein: priceInput.schema,
      fiberParts: createFiberRowsSchema(decimalSeparator),
    })
    .transform(({ skeinLength, ...values }) => ({ ...values, lengthPerSkeinM: skeinLength }));

  return {
    schema,
    initialValues: {
      name: yarn?.name ?? '',
      brand: yarn?.brand ?? '',
      colorway: yarn?.colorway ?? '',
      colorHex: yarn?.colorHex ?? '',
      weightClass: yarn?.weightClass ?? 'other',
      gramsPerSkein: gramsInput.initialText,
      skeinLength: { amount: lengthInputs[lengthUnit].initialText, unit: lengthUnit },
      skeinCount: skeinsInput.initialText,
      pricePerSkein: priceInput.initialText,
      fiberParts: fiberParts.map((part) => formatFiberRow(part, decimalSeparator)),
      dyeLot: yarn?.dyeLot ?? '',
      storageLocation: yarn?.storageLocation ?? '',
      notes: yarn?.notes ?? '',
    },

    switchLengthUnit({ amount, unit }) {
      const nextUnit = OTHER_LENGTH_UNIT[unit];
      const isStoredLength = amount === lengthInputs[unit].initialText;
      return { amount: isStoredLength ? lengthInputs[nextUnit].initialText : amount, unit: nextUnit };
    },

    parseLength: (length) => lengthSchema.safeParse(length).data,

    parseAmounts(values) {
      const { data } = amountsSchema.safeParse(values);
      return (
        data && {
          gramsPerSkein: data.gramsPerSkein,
          lengthPerSkeinM: data.skeinLength,
          skeinCount: data.skeinCount,
        }
      );
    },
  };
}
