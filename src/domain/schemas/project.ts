import * as z from 'zod';

import { MAX_NEEDLE_MM } from '../limits';
import {
  dateSchema,
  dateTimeSchema,
  idSchema,
  makeOptional,
  moneySchema,
  nonNegativeQuantitySchema,
  notesSchema,
  optionalLineSchema,
  quantitySchema,
  requiredLineSchema,
} from './fields';

export const PROJECT_STATUSES = ['active', 'planned', 'finished', 'frogged'] as const;

export interface ProjectDates {
  startDate: string | null;
  finishDate: string | null;
}

export function hasOrderedDates({ startDate, finishDate }: ProjectDates): boolean {
  return startDate === null || finishDate === null || startDate <= finishDate;
}

export const dateOrderCheck = z.refine<ProjectDates>(hasOrderedDates, {
  path: ['finishDate'],
  params: { reason: 'finishBeforeStart' },
});

export const projectSchema = z
  .object({
    id: idSchema,
    name: requiredLineSchema,
    patternName: optionalLineSchema,
    needleMm: makeOptional(z.number().positive().max(MAX_NEEDLE_MM)),
    status: z.enum(PROJECT_STATUSES),
    startDate: makeOptional(dateSchema),
    finishDate: makeOptional(dateSchema),
    notes: notesSchema,
    estimatedValue: makeOptional(moneySchema),
    createdAt: dateTimeSchema,
    updatedAt: dateTimeSchema,
  })
  .check(dateOrderCheck);

export const yarnUsageSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  yarnId: makeOptional(idSchema),
  yarnNameSnapshot: requiredLineSchema,
  /** Set when the yarn is deleted, so that the project keeps its cost. */
  pricePerGramSnapshot: makeOptional(z.number().min(0)),
  gramsUsed: quantitySchema,
  lengthUsedM: nonNegativeQuantitySchema,
});

export const measurementSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  label: requiredLineSchema,
  valueCm: quantitySchema,
});

export const timeEntrySchema = z.object({
  id: idSchema,
  projectId: idSchema,
  startedAt: makeOptional(dateTimeSchema),
  minutes: quantitySchema,
});

export const costLineSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  label: requiredLineSchema,
  amount: moneySchema,
});

export type ProjectStatus = (typeof PROJECT_STATUSES)[number];
export type Project = z.output<typeof projectSchema>;
export type YarnUsage = z.output<typeof yarnUsageSchema>;
export type Measurement = z.output<typeof measurementSchema>;
export type TimeEntry = z.output<typeof timeEntrySchema>;
export type CostLine = z.output<typeof costLineSchema>;
