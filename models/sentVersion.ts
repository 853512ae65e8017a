import * as z from 'zod/mini';

import { estimateDocumentSchema } from './estimateDocument';
import { createTextSchema, idSchema, timestampSchema } from './fields';
import { rowMetadataSchema } from './row';

export const sentVersionSchema = z.extend(rowMetadataSchema, {
  estimateId: idSchema,
  sentAt: timestampSchema,
  contentHash: createTextSchema(32),
  document: estimateDocumentSchema,
});
export type SentVersion = z.infer<typeof sentVersionSchema>;
