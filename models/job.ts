import * as z from 'zod/mini';

import {
  addressSchema,
  createRequiredTextSchema,
  daySchema,
  longTextSchema,
  optionalEmailSchema,
  phoneSchema,
  taxIdSchema,
  timestampSchema,
} from './fields';
import { rowMetadataSchema } from './row';

export const JOB_STAGES = [
  'quotation',
  'planned',
  'in_progress',
  'completed',
  'paid_archived',
] as const;
export type JobStage = (typeof JOB_STAGES)[number];

/** The fields of the job form. */
export const jobDetailsSchema = z.object({
  title: createRequiredTextSchema('Enter a title for the job.'),
  customerName: createRequiredTextSchema("Enter the customer's name."),
  customerPhone: phoneSchema,
  customerEmail: optionalEmailSchema,
  customerTaxId: taxIdSchema,
  siteAddress: addressSchema,
  billingAddress: addressSchema,
  notes: longTextSchema,
  startDate: z.nullable(daySchema),
  endDate: z.nullable(daySchema),
});
export type JobDetails = z.infer<typeof jobDetailsSchema>;

export const jobFormSchema = jobDetailsSchema.check(
  z.refine(({ startDate, endDate }) => !startDate || !endDate || endDate >= startDate, {
    path: ['endDate'],
    error: "The planned end date can't be before the start date.",
  }),
);

export const jobSchema = z.extend(rowMetadataSchema, {
  ...jobDetailsSchema.shape,
  stage: z.enum(JOB_STAGES),
  /** True when the job was archived as a lost quote rather than as paid. */
  notWon: z.boolean(),
  createdAt: timestampSchema,
});
export type Job = z.infer<typeof jobSchema>;
