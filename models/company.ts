import * as z from 'zod/mini';

import {
  addressSchema,
  createIntegerSchema,
  createTextSchema,
  currencySchema,
  idSchema,
  longTextSchema,
  MAX_NAME_LENGTH,
  optionalEmailSchema,
  percentSchema,
  phoneSchema,
  taxIdSchema,
} from './fields';
import { rowMetadataSchema } from './row';

/** A store holds at most one company row, always under this id. */
export const COMPANY_ID = 'company';

export const MAX_VALIDITY_DAYS = 999;

export const PAPER_SIZES = ['A4', 'Letter'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

export const DOCUMENT_LANGUAGES = ['en-US', 'en-GB', 'de', 'es', 'fr', 'pl'] as const;
export type DocumentLanguage = (typeof DOCUMENT_LANGUAGES)[number];

export const documentSettingsSchema = z.object({
  paperSize: z.enum(PAPER_SIZES),
  documentLanguage: z.enum(DOCUMENT_LANGUAGES),
  documentTitle: z.enum(['estimate', 'quote', 'custom']),
  customDocumentTitle: createTextSchema(40),
  taxLabel: z.enum(['tax', 'vat', 'gst', 'custom']),
  customTaxLabel: createTextSchema(20),
});
export type DocumentSettings = z.infer<typeof documentSettingsSchema>;

export const companyProfileSchema = z.object({
  /** Empty until the first company set-up. */
  name: createTextSchema(MAX_NAME_LENGTH),
  taxId: taxIdSchema,
  address: addressSchema,
  phone: phoneSchema,
  email: optionalEmailSchema,
  logoId: z.nullable(idSchema),
});

export const companyFieldsSchema = z.object({
  ...companyProfileSchema.shape,
  ...documentSettingsSchema.shape,
  currency: currencySchema,
  defaultTaxPct: percentSchema,
  estimatePrefix: createTextSchema(12),
  /** Null prints no "valid until" date. */
  validityDays: z.nullable(createIntegerSchema(1, MAX_VALIDITY_DAYS)),
  terms: longTextSchema,
});
export type CompanyFields = z.infer<typeof companyFieldsSchema>;

export const companySchema = z.extend(rowMetadataSchema, companyFieldsSchema.shape);
export type Company = z.infer<typeof companySchema>;
