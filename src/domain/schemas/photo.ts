import * as z from 'zod';

import { dateTimeSchema, idSchema, sortOrderSchema } from './fields';

export const PHOTO_DIRECTORY_NAME = 'photos';

export const photoSchema = z.object({
  id: idSchema,
  ownerType: z.enum(['yarn', 'project']),
  ownerId: idSchema,
  /** Relative to the document directory, because the iOS container path changes between app updates. */
  filePath: z.string().regex(/^photos\/[^/\\]+\.jpg$/),
  sortOrder: sortOrderSchema,
  createdAt: dateTimeSchema,
});

export type Photo = z.output<typeof photoSchema>;

export function createPhotoPath(fileId: string): string {
  return `${PHOTO_DIRECTORY_NAME}/${fileId}.jpg`;
}
