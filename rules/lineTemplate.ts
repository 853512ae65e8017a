import type { LineContent } from '@/models/estimateLine';
import type { PriceItemFields } from '@/models/priceItem';

/** What a line takes over from a price item or from an earlier line. */
export type LineTemplate = Pick<LineContent, 'type' | 'description' | 'unit' | 'unitPrice'>;

export function convertToLineTemplate({
  type,
  name,
  unit,
  defaultPrice,
}: PriceItemFields): LineTemplate {
  return { type, description: name, unit, unitPrice: defaultPrice };
}
