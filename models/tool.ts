import * as z from 'zod/mini';

import {
  createRequiredTextSchema,
  createTextSchema,
  daySchema,
  idSchema,
  MAX_NAME_LENGTH,
  priceSchema,
} from './fields';
import { rowMetadataSchema } from './row';

export const TOOL_STATUSES = ['available', 'assigned', 'in_service', 'borrowed'] as const;
export const toolStatusSchema = z.enum(TOOL_STATUSES);
export type ToolStatus = z.infer<typeof toolStatusSchema>;

export const borrowerNameSchema = createRequiredTextSchema("Enter the borrower's name.");

/** The fields of the tool form. */
export const toolDetailsSchema = z.object({
  name: createRequiredTextSchema('Enter a name for the tool.'),
  serial: createTextSchema(MAX_NAME_LENGTH),
  purchaseDate: z.nullable(daySchema),
  purchasePrice: z.nullable(priceSchema),
});
export type ToolDetails = z.infer<typeof toolDetailsSchema>;

export const toolSchema = z.extend(rowMetadataSchema, {
  ...toolDetailsSchema.shape,
  status: toolStatusSchema,
  jobId: z.nullable(idSchema),
  borrowerName: z.nullable(borrowerNameSchema),
});
export type Tool = z.infer<typeof toolSchema>;
