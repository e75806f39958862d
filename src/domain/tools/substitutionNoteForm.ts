import type * as z from 'zod';

import { type SubstitutionNote, substitutionNoteSchema } from '../schemas/substitutionNote';

export const substitutionNoteFormSchema = substitutionNoteSchema.omit({ id: true, updatedAt: true });

export type SubstitutionNoteFormValues = z.input<typeof substitutionNoteFormSchema>;
export type SubstitutionNoteFields = z.output<typeof substitutionNoteFormSchema>;

export function getInitialNoteFields(note: SubstitutionNote | undefined): SubstitutionNoteFields {
  return {
    title: note?.title ?? '',
    originalDescription: note?.originalDescription ?? '',
    yarnId: note?.yarnId ?? null,
    yarnNameSnapshot: note?.yarnNameSnapshot ?? null,
    body: note?.body ?? '',
  };
}
