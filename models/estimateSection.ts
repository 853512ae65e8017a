import * as z from 'zod/mini';

import { createRequiredTextSchema, idSchema } from './fields';
import { rowMetadataSchema } from './row';

export const estimateSectionSchema = z.extend(rowMetadataSchema, {
  estimateId: idSchema,
  title: createRequiredTextSchema('Enter a name for the section.'),
  sort: z.int(),
});
export type EstimateSection = z.infer<typeof estimateSectionSchema>;
