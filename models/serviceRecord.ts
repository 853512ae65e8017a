import * as z from 'zod/mini';

import { createTextSchema, daySchema, idSchema, MAX_NAME_LENGTH, priceSchema } from './fields';
import { rowMetadataSchema } from './row';

export const SERVICE_KINDS = ['repair', 'maintenance'] as const;
export type ServiceKind = (typeof SERVICE_KINDS)[number];

/** The fields of the service record form. */
export const serviceDetailsSchema = z.object({
  toolId: idSchema,
  date: daySchema,
  kind: z.enum(SERVICE_KINDS),
  description: createTextSchema(2000),
  cost: priceSchema,
  provider: createTextSchema(MAX_NAME_LENGTH),
});
export type ServiceDetails = z.infer<typeof serviceDetailsSchema>;

export const serviceRecordSchema = z.extend(rowMetadataSchema, {
  ...serviceDetailsSchema.shape,
  open: z.boolean(),
});
export type ServiceRecord = z.infer<typeof serviceRecordSchema>;
