import * as z from 'zod';

import { MAX_COUNT, MAX_NEEDLE_MM } from '../limits';
import { quantitySchema } from '../schemas/fields';

/** The lower bound keeps every quotient of two inputs finite. */
const MIN_CALCULATOR_QUANTITY = 0.1;
const MAX_US_NEEDLE_SIZE = 100;

/** The side of a standard swatch, in centimeters or inches. */
export const DEFAULT_SWATCH_SIZES = { metric: 10, us: 4 } as const;

export const calculatorQuantitySchema = quantitySchema.min(MIN_CALCULATOR_QUANTITY);
export const stitchCountSchema = z.number().min(1).max(MAX_COUNT).int();
export const needleSizeSchemas = {
  metric: z.number().positive().max(MAX_NEEDLE_MM),
  us: z.number().min(0).max(MAX_US_NEEDLE_SIZE),
};
