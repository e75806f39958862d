import * as z from 'zod';

import { roundToDecimals } from '../numbers';
import {
  colorHexSchema,
  dateTimeSchema,
  idSchema,
  makeOptional,
  moneySchema,
  notesSchema,
  optionalLineSchema,
  quantitySchema,
  requiredLineSchema,
  sortOrderSchema,
} from './fields';

export const WEIGHT_CLASSES = [
  'lace',
  'fingering',
  'sport',
  'dk',
  'worsted',
  'aran',
  'bulky',
  'superBulky',
  'other',
] as const;

export const yarnSchema = z.object({
  id: idSchema,
  name: requiredLineSchema,
  brand: optionalLineSchema,
  colorway: optionalLineSchema,
  colorHex: makeOptional(colorHexSchema),
  dyeLot: optionalLineSchema,
  storageLocation: optionalLineSchema,
  weightClass: z.enum(WEIGHT_CLASSES),
  gramsPerSkein: quantitySchema,
  lengthPerSkeinM: quantitySchema,
  skeinCount: quantitySchema.refine((count) => roundToDecimals(count, 2) === count, {
    params: { reason: 'tooManyDecimals', limit: 2 },
  }),
  /** Null is an unknown price; 0 is free. */
  pricePerSkein: makeOptional(moneySchema),
  notes: notesSchema,
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
});

export const fiberPartSchema = z.object({
  id: idSchema,
  yarnId: idSchema,
  fiber: requiredLineSchema,
  percent: z.number().min(1).max(100),
  sortOrder: sortOrderSchema,
});

export type WeightClass = (typeof WEIGHT_CLASSES)[number];
export type Yarn = z.output<typeof yarnSchema>;
export type FiberPart = z.output<typeof fiberPartSchema>;
