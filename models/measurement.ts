import * as z from 'zod/mini';

import { createTextSchema, percentSchema, quantitySchema } from './fields';

export const MAX_MEASUREMENT_PARTS = 50;
export const MAX_DIMENSION_LENGTH = 24;

const dimensionSchema = createTextSchema(MAX_DIMENSION_LENGTH);

/** The private calculation behind a line's quantity. It is never printed. */
export const measurementSchema = z.object({
  kind: z.enum(['area', 'length']),
  system: z.enum(['metric', 'imperial']),
  parts: z
    .array(z.object({ length: dimensionSchema, width: dimensionSchema, subtract: z.boolean() }))
    .check(z.maxLength(MAX_MEASUREMENT_PARTS)),
  wastePct: percentSchema,
  packSize: z.nullable(quantitySchema),
});
export type Measurement = z.infer<typeof measurementSchema>;
