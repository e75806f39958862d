import * as z from 'zod';

import { MAX_LINE_LENGTH, MAX_MONEY, MAX_NOTES_LENGTH, MAX_QUANTITY } from '../limits';

// A custom check sets `params.reason` to its key in the `validation` translations.

function limitCodePoints(schema: z.ZodString, limit: number): z.ZodString {
  return schema.refine((text) => text.length <= limit || [...text].length <= limit, {
    params: { reason: 'textTooLong', limit },
  });
}

/** An optional value is stored as null, and may be absent from a backup. */
export function makeOptional<Schema extends z.ZodType>(schema: Schema): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

const lineSchema = limitCodePoints(z.string().trim(), MAX_LINE_LENGTH);

export const idSchema = z.string().min(1).max(MAX_LINE_LENGTH);
export const requiredLineSchema = lineSchema.min(1);
export const optionalLineSchema = makeOptional(lineSchema.transform((text) => text || null));
export const notesSchema = limitCodePoints(z.string(), MAX_NOTES_LENGTH).default('');
export const quantitySchema = z.number().positive().max(MAX_QUANTITY);
export const nonNegativeQuantitySchema = z.number().min(0).max(MAX_QUANTITY);
export const moneySchema = z.number().min(0).max(MAX_MONEY);
export const sortOrderSchema = z.number().int().min(0);
export const dateSchema = z.iso.date();
/** Normalized to UTC with milliseconds, so that string order is chronological order. */
export const dateTimeSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString());
export const colorHexSchema = z
  .string()
  .toUpperCase()
  .regex(/^#[0-9A-F]{6}$/);
