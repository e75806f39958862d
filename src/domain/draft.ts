import * as z from 'zod';

import type { Database } from './database';
import { projectFormValuesSchema } from './projects/projectForm';
import { idSchema } from './schemas/fields';
import { photoSchema } from './schemas/photo';
import { yarnFormValuesSchema } from './stash/yarnForm';

const photoPathsSchema = z.array(photoSchema.shape.filePath);

/** The screen to reopen if the phone ends the app behind the camera, the photo library or system settings. */
export const draftSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('yarn'),
    yarnId: idSchema.optional(),
    sourceYarnId: idSchema.optional(),
    values: yarnFormValuesSchema,
    photoPaths: photoPathsSchema,
  }),
  z.object({
    kind: z.literal('project'),
    projectId: idSchema.optional(),
    values: projectFormValuesSchema,
    photoPaths: photoPathsSchema,
  }),
  z.object({ kind: z.literal('finishSummary'), projectId: idSchema }),
]);

export type Draft = z.output<typeof draftSchema>;

/** The unsaved content of an editor. */
export interface FormDraft<Values> {
  values: Values;
  photoPaths: string[];
}

/** Returns false if the draft belongs to a record that no longer exists. */
export function isDraftRestorable(draft: Draft, { yarns, projects }: Database): boolean {
  if (draft.kind === 'yarn') return draft.yarnId === undefined || yarns.some(({ id }) => id === draft.yarnId);
  return draft.projectId === undefined || projects.some(({ id }) => id === draft.projectId);
}
