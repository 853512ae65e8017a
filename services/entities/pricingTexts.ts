import type { Pricing } from '@/models/estimate';
import type { ParseResult } from '@/rules/typedNumber';
import { defineDraft, readDraft } from '@/services/drafts';
import { parseNumberText } from '@/services/numberText';
import type { LocalStore } from '@/store/localStore';

import { editEstimate, type EstimateTarget } from './estimate';

export const PRICING_FIELD_KINDS = {
  discountPct: 'percent',
  discountAmount: 'amount',
  taxPct: 'percent',
  depositPct: 'percent',
  depositAmount: 'amount',
} as const;
export type PricingFieldName = keyof typeof PRICING_FIELD_KINDS;

/** The text of the pricing fields that the user is typing in, or has left invalid. */
export type PricingTexts = Partial<Record<PricingFieldName, string>>;

function getDraftKey(estimateId: string): string {
  return `pricing:${estimateId}`;
}

function parsePricingText(name: PricingFieldName, text: string): ParseResult {
  return text.trim() === ''
    ? { ok: true, value: 0 }
    : parseNumberText(text, PRICING_FIELD_KINDS[name]);
}

export function parsePricingTexts(texts: PricingTexts): {
  values: Partial<Pricing>;
  invalidTexts: PricingTexts;
} {
  const values: Partial<Pricing> = {};
  const invalidTexts: PricingTexts = {};
  for (const [name, text] of Object.entries(texts) as [PricingFieldName, string][]) {
    const result = parsePricingText(name, text);
    if (result.ok) values[name] = result.value;
    else invalidTexts[name] = text;
  }
  return { values, invalidTexts };
}

export function readInvalidPricingTexts(store: LocalStore, estimateId: string): PricingTexts {
  return readDraft<PricingTexts>(store, getDraftKey(estimateId)) ?? {};
}

/** Stores the values of the valid `texts`, then `patch`. Invalid texts are kept as a draft. */
export function savePricing(
  store: LocalStore,
  target: EstimateTarget,
  texts: PricingTexts,
  patch: Partial<Pricing> = {},
): Promise<void> {
  const { values, invalidTexts } = parsePricingTexts(texts);
  const taxMark = texts.taxPct === undefined ? {} : { taxEdited: true };
  const draft = defineDraft<PricingTexts>(getDraftKey(target.estimateId));

  return editEstimate(store, target, async (transaction) => {
    await transaction.updateRow('estimates', target.estimateId, {
      ...values,
      ...taxMark,
      ...patch,
    });
    if (Object.keys(invalidTexts).length > 0) await transaction.setLocalValue(draft, invalidTexts);
    else await transaction.clearLocalValue(draft);
  });
}
