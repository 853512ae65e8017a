import * as z from 'zod/mini';

import { idSchema, timestampSchema } from './fields';

/** The columns that every synced row has. Only the store and the sync engine write them. */
export const rowMetadataSchema = z.object({
  id: idSchema,
  updatedAt: timestampSchema,
  /** The device that made the last edit; null for an automatic write, which loses ties. */
  updatedBy: z.nullable(idSchema),
  /** For each device, the `updatedAt` of its latest edit that this version descends from. */
  versionVector: z.record(idSchema, timestampSchema),
  deleted: z.boolean(),
  /** On a deleted job, estimate or tool: a hash of the rows under it that the deletion had seen. */
  childrenDigest: z.nullable(idSchema),
});
export type RowMetadata = z.infer<typeof rowMetadataSchema>;
