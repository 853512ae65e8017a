import * as z from 'zod/mini';

import { estimateLineSchema, lineContentSchema, type EstimateLine } from '@/models/estimateLine';
import type { PricedLine } from '@/rules/totals';
import { DEFAULT_UNITS } from '@/rules/units';
import type { LineFormTarget } from '@/services/entities/unfinishedLine';
import { createNumberTextSchema, formatNumberText } from '@/services/numberText';

export const lineFormSchema = z.object({
  ...lineContentSchema.shape,
  qty: createNumberTextSchema('quantity'),
  unitPrice: createNumberTextSchema('price'),
  taxPct: createNumberTextSchema('percent', null),
  sectionId: estimateLineSchema.shape.sectionId,
  measurement: estimateLineSchema.shape.measurement,
});
export type LineFormValues = z.input<typeof lineFormSchema>;

const pricedLineSchema = z.pick(lineFormSchema, {
  type: true,
  qty: true,
  unitPrice: true,
  taxPct: true,
  optional: true,
});

/** Returns null while a number in `values` does not parse. */
export function parsePricedLine(values: LineFormValues): PricedLine | null {
  return pricedLineSchema.safeParse(values).data ?? null;
}

export function createBlankLineValues({ type, sectionId }: LineFormTarget): LineFormValues {
  return {
    type,
    sectionId,
    description: '',
    unit: DEFAULT_UNITS[type],
    qty: '1',
    unitPrice: '',
    taxPct: '',
    optional: false,
    measurement: null,
  };
}

export function convertToLineValues(line: EstimateLine): LineFormValues {
  return {
    ...line,
    qty: formatNumberText(line.qty, 'quantity'),
    unitPrice: formatNumberText(line.unitPrice, 'price'),
    taxPct: formatNumberText(line.taxPct, 'percent'),
  };
}

/** Choosing a type or a unit alone does not start a line. */
export function isBlankLine({ description, qty, unitPrice }: LineFormValues): boolean {
  return description.trim() === '' && unitPrice.trim() === '' && ['', '1'].includes(qty.trim());
}
