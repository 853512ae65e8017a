import * as z from 'zod/mini';

import {
  amountSchema,
  createIntegerSchema,
  createTextSchema,
  currencySchema,
  daySchema,
  idSchema,
  longTextSchema,
  percentSchema,
  timestampSchema,
} from './fields';
import { rowMetadataSchema } from './row';

export const ESTIMATE_STATUSES = ['draft', 'sent', 'accepted', 'rejected'] as const;
export type EstimateStatus = (typeof ESTIMATE_STATUSES)[number];

export const MAX_SEQUENCE_NUMBER = 2_000_000_000;
export const sequenceNumberSchema = createIntegerSchema(1, MAX_SEQUENCE_NUMBER);
export const estimateNumberSchema = createTextSchema(24);

/** Everything besides the lines that the totals depend on. */
export const pricingSchema = z.object({
  discountPct: percentSchema,
  /** Overrides `discountPct` when not null. */
  discountAmount: z.nullable(amountSchema),
  taxPct: percentSchema,
  taxMaterialsOnly: z.boolean(),
  depositPct: z.nullable(percentSchema),
  /** Overrides `depositPct` when not null. */
  depositAmount: z.nullable(amountSchema),
});
export type Pricing = z.infer<typeof pricingSchema>;

/** The estimate's own printed fields. Editing one returns the estimate to draft. */
export const estimateContentSchema = z.object({
  ...pricingSchema.shape,
  currency: currencySchema,
  hideLinePrices: z.boolean(),
  /** Null prints the day of sending. */
  issueDate: z.nullable(daySchema),
  /** Null applies the company's `validityDays`. */
  validUntil: z.nullable(daySchema),
  note: longTextSchema,
  /** Null prints the company's terms. */
  terms: z.nullable(longTextSchema),
});
export type EstimateContent = z.infer<typeof estimateContentSchema>;

export const estimateSchema = z.extend(rowMetadataSchema, {
  ...estimateContentSchema.shape,
  jobId: idSchema,
  number: estimateNumberSchema,
  /** The integer inside `number`. */
  sequenceNumber: sequenceNumberSchema,
  /** Read through `resolveEstimateStatus`, which also checks `statusContentHash`. */
  status: z.enum(ESTIMATE_STATUSES),
  /** The content hash at the time `status` was set; null for a draft. */
  statusContentHash: z.nullable(createTextSchema(32)),
  /** True once the user has typed in the Tax % field. */
  taxEdited: z.boolean(),
  /** The time of the latest send. It is kept when an edit returns the estimate to draft. */
  sentAt: z.nullable(timestampSchema),
  createdAt: timestampSchema,
});
export type Estimate = z.infer<typeof estimateSchema>;
