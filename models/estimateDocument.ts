import * as z from 'zod/mini';

import { companyProfileSchema, documentSettingsSchema } from './company';
import { estimateNumberSchema, pricingSchema } from './estimate';
import { lineContentSchema } from './estimateLine';
import {
  createIntegerSchema,
  createTextSchema,
  currencySchema,
  daySchema,
  longTextSchema,
  MAX_NAME_LENGTH,
} from './fields';
import { jobDetailsSchema } from './job';

/** The complete input of the PDF layout. A sent version stores one unchanged. */
export const estimateDocumentSchema = z.object({
  number: estimateNumberSchema,
  revision: createIntegerSchema(1, 100_000),
  issueDate: daySchema,
  validUntil: z.nullable(daySchema),
  currency: currencySchema,
  settings: documentSettingsSchema,
  company: companyProfileSchema,
  job: z.omit(jobDetailsSchema, { notes: true, startDate: true, endDate: true }),
  /** Lines outside any section are in a group whose title is empty. */
  groups: z.array(
    z.object({ title: createTextSchema(MAX_NAME_LENGTH), lines: z.array(lineContentSchema) }),
  ),
  pricing: pricingSchema,
  hideLinePrices: z.boolean(),
  note: longTextSchema,
  terms: longTextSchema,
  showFreePlanFooter: z.boolean(),
});
export type EstimateDocument = z.infer<typeof estimateDocumentSchema>;
