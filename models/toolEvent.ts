import * as z from 'zod/mini';

import { createTextSchema, idSchema, MAX_NAME_LENGTH, timestampSchema } from './fields';
import { rowMetadataSchema } from './row';
import { borrowerNameSchema, toolStatusSchema } from './tool';

export const toolEventSchema = z.extend(rowMetadataSchema, {
  toolId: idSchema,
  at: timestampSchema,
  fromStatus: toolStatusSchema,
  toStatus: toolStatusSchema,
  jobId: z.nullable(idSchema),
  /** A copy of the job's title, so that history stays readable after the job is deleted. */
  jobTitle: z.nullable(createTextSchema(MAX_NAME_LENGTH)),
  borrowerName: z.nullable(borrowerNameSchema),
  note: createTextSchema(500),
});
export type ToolEvent = z.infer<typeof toolEventSchema>;
