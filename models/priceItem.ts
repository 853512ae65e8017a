import * as z from 'zod/mini';

import { createRequiredTextSchema, lineTypeSchema, priceSchema, unitSchema } from './fields';
import { rowMetadataSchema } from './row';

export const priceItemFieldsSchema = z.object({
  name: createRequiredTextSchema('Enter a name for the item.'),
  type: lineTypeSchema,
  unit: unitSchema,
  defaultPrice: priceSchema,
});
export type PriceItemFields = z.infer<typeof priceItemFieldsSchema>;

export const priceItemSchema = z.extend(rowMetadataSchema, priceItemFieldsSchema.shape);
export type PriceItem = z.infer<typeof priceItemSchema>;
