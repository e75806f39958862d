import * as z from 'zod';

import { dateTimeSchema, idSchema, makeOptional, requiredLineSchema } from './fields';

export const settingsSchema = z.object({
  unitSystem: z.enum(['auto', 'metric', 'us']),
  language: z.enum(['auto', 'en', 'zhHans', 'zhHant']),
  theme: z.enum(['auto', 'light', 'dark']),
  currencySymbol: requiredLineSchema,
  runningTimer: makeOptional(z.object({ projectId: idSchema, startedAt: dateTimeSchema })),
});

export type Settings = z.output<typeof settingsSchema>;
export type Language = Exclude<Settings['language'], 'auto'>;
export type RunningTimer = NonNullable<Settings['runningTimer']>;
