import * as z from 'zod';

import { dateTimeSchema, idSchema, makeOptional, requiredLineSchema } from './fields';

export const STASH_ORDERS = [
  'newest',
  'oldest',
  'nameAscending',
  'nameDescending',
  'mostGrams',
  'fewestGrams',
] as const;

export const settingsSchema = z.object({
  unitSystem: z.enum(['auto', 'metric', 'us']),
  language: z.enum(['auto', 'en', 'zhHans', 'zhHant']),
  theme: z.enum(['auto', 'light', 'dark']),
  currencySymbol: requiredLineSchema,
  stashOrder: z.enum(STASH_ORDERS).default('newest'),
  runningTimer: makeOptional(z.object({ projectId: idSchema, startedAt: dateTimeSchema })),
});

export type Settings = z.output<typeof settingsSchema>;
export type Language = Exclude<Settings['language'], 'auto'>;
export type StashOrder = Settings['stashOrder'];
export type RunningTimer = NonNullable<Settings['runningTimer']>;
