import * as z from 'zod';

import { MAX_COUNT, MAX_COUNTER_STEP, MAX_REPEAT_LENGTH } from '../limits';
import { dateTimeSchema, idSchema, makeOptional, requiredLineSchema } from './fields';

const countSchema = z.number().int().min(0).max(MAX_COUNT);
const positiveCountSchema = z.number().int().min(1).max(MAX_COUNT);

export const counterSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  label: requiredLineSchema,
  /** Rows completed; the row on the needles is `value + 1`. */
  value: countSchema,
  step: z.number().int().min(1).max(MAX_COUNTER_STEP),
  target: makeOptional(positiveCountSchema),
  /** False for stitches or repeats, which are excluded from row totals and progress. */
  isRowCounter: z.boolean().default(true),
  repeatLength: makeOptional(z.number().int().min(2).max(MAX_REPEAT_LENGTH)),
  /** Null for knitting in the round. */
  firstRowSide: makeOptional(z.enum(['right', 'wrong'])),
  updatedAt: dateTimeSchema,
});

export const counterEventSchema = z.object({
  id: idSchema,
  counterId: idSchema,
  kind: z.enum(['increment', 'decrement', 'edit', 'reset']),
  previousValue: countSchema,
  value: countSchema,
  createdAt: dateTimeSchema,
});

export const rowReminderSchema = z.object({
  id: idSchema,
  counterId: idSchema,
  label: requiredLineSchema,
  firstRow: positiveCountSchema,
  /** Null for a reminder that occurs once. */
  intervalRows: makeOptional(positiveCountSchema),
  /** Null for a reminder that repeats without end. */
  occurrenceCount: makeOptional(positiveCountSchema),
});

export type Counter = z.output<typeof counterSchema>;
export type CounterEvent = z.output<typeof counterEventSchema>;
export type RowReminder = z.output<typeof rowReminderSchema>;
