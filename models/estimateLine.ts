import * as z from 'zod/mini';

import {
  createRequiredTextSchema,
  idSchema,
  lineTypeSchema,
  percentSchema,
  priceSchema,
  quantitySchema,
  unitSchema,
} from './fields';
import { measurementSchema } from './measurement';
import { rowMetadataSchema } from './row';

export const MAX_LINE_COUNT = 2000;
const MAX_DESCRIPTION_LENGTH = 2000;

/** The fields of a line that the customer's document depends on. */
export const lineContentSchema = z.object({
  type: lineTypeSchema,
  description: createRequiredTextSchema('Enter a description.', MAX_DESCRIPTION_LENGTH),
  unit: unitSchema,
  qty: quantitySchema,
  unitPrice: priceSchema,
  /** Null applies the estimate's rate. */
  taxPct: z.nullable(percentSchema),
  optional: z.boolean(),
});
export type LineContent = z.infer<typeof lineContentSchema>;

export const estimateLineSchema = z.extend(rowMetadataSchema, {
  ...lineContentSchema.shape,
  estimateId: idSchema,
  sectionId: z.nullable(idSchema),
  measurement: z.nullable(measurementSchema),
  sort: z.int(),
});
export type EstimateLine = z.infer<typeof estimateLineSchema>;
