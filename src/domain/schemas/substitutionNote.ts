import * as z from 'zod';

import {
  dateTimeSchema,
  idSchema,
  makeOptional,
  notesSchema,
  optionalLineSchema,
  requiredLineSchema,
} from './fields';

export const substitutionNoteSchema = z.object({
  id: idSchema,
  title: requiredLineSchema,
  originalDescription: notesSchema,
  yarnId: makeOptional(idSchema),
  /** Set when the yarn is deleted. */
  yarnNameSnapshot: optionalLineSchema,
  body: notesSchema,
  updatedAt: dateTimeSchema,
});

export type SubstitutionNote = z.output<typeof substitutionNoteSchema>;
