import * as z from 'zod/mini';

import type { Option } from '@/components/form/fieldProps';
import { createRequiredTextSchema, currencySchema } from '@/models/fields';
import { CURRENCIES } from '@/rules/currencies';
import { createNumberTextSchema } from '@/services/numberText';

/** The fields that the first send asks for. */
export const companySetupSchema = z.object({
  name: createRequiredTextSchema('Enter your company name, or your own.'),
  currency: currencySchema,
  defaultTaxPct: createNumberTextSchema('percent', 0),
});

export const CURRENCY_OPTIONS: Option<string>[] = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: `${code} · ${name}`,
}));
