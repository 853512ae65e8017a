import * as z from 'zod/mini';

import { idSchema, timestampSchema } from './fields';
import { rowMetadataSchema } from './row';

const photoSchema = z.extend(rowMetadataSchema, { mediaId: idSchema, takenAt: timestampSchema });
export type Photo = z.infer<typeof photoSchema>;

export const jobPhotoSchema = z.extend(photoSchema, {
  jobId: idSchema,
  kind: z.enum(['before', 'after']),
});
export type JobPhoto = z.infer<typeof jobPhotoSchema>;

export const toolPhotoSchema = z.extend(photoSchema, { toolId: idSchema });
