import type { Pricing } from '@/models/estimate';
import type { LineContent } from '@/models/estimateLine';
import type { Cents, Thousandths } from '@/models/fields';

import { allocateAmount, calculateLineTotal, calculatePercentage, sumAmounts } from './money';

export type PricedLine = Pick<LineContent, 'type' | 'qty' | 'unitPrice' | 'taxPct' | 'optional'>;

export interface TaxGroup {
  taxPct: Thousandths;
  /** The group's line totals minus its share of the discount. */
  taxableAmount: Cents;
  tax: Cents;
}

export interface Totals {
  laborSubtotal: Cents;
  materialSubtotal: Cents;
  subtotal: Cents;
  discount: Cents;
  /** One group for each rate in use, highest rate first. */
  taxGroups: TaxGroup[];
  tax: Cents;
  total: Cents;
  deposit: Cents;
  balance: Cents;
}

export function resolveLineTaxPct(line: PricedLine, pricing: Pricing): Thousandths {
  if (line.taxPct !== null) return line.taxPct;
  return pricing.taxMaterialsOnly && line.type === 'labor' ? 0 : pricing.taxPct;
}

/** Sums the totals of `lines`, excluding optional lines. */
export function calculateSubtotal(lines: readonly PricedLine[]): Cents {
  return sumAmounts(lines.filter((line) => !line.optional).map(calculateLineTotal));
}

/** The single source of every figure in the editor, the lists and the PDF. */
export function calculateTotals(lines: readonly PricedLine[], pricing: Pricing): Totals {
  const subtotalByType = { labor: 0, material: 0 };
  const subtotalByRate = new Map<Thousandths, Cents>();
  for (const line of lines) {
    if (line.optional) continue;
    const lineTotal = calculateLineTotal(line);
    const rate = resolveLineTaxPct(line, pricing);
    subtotalByType[line.type] += lineTotal;
    subtotalByRate.set(rate, (subtotalByRate.get(rate) ?? 0) + lineTotal);
  }

  const subtotal = subtotalByType.labor + subtotalByType.material;
  const discount = calculatePortion(subtotal, pricing.discountPct, pricing.discountAmount);
  const taxGroups = calculateTaxGroups(subtotalByRate, discount);
  const tax = sumAmounts(taxGroups.map((group) => group.tax));
  const total = subtotal - discount + tax;
  const deposit = calculatePortion(total, pricing.depositPct ?? 0, pricing.depositAmount);

  return {
    laborSubtotal: subtotalByType.labor,
    materialSubtotal: subtotalByType.material,
    subtotal,
    discount,
    taxGroups,
    tax,
    total,
    deposit,
    balance: total - deposit,
  };
}

function calculatePortion(base: Cents, percent: Thousandths, fixedAmount: Cents | null): Cents {
  return fixedAmount === null ? calculatePercentage(base, percent) : Math.min(fixedAmount, base);
}

function calculateTaxGroups(subtotalByRate: Map<Thousandths, Cents>, discount: Cents): TaxGroup[] {
  const groups = [...subtotalByRate].sort(([rateA], [rateB]) => rateB - rateA);
  const discountShares = allocateAmount(
    discount,
    groups.map(([, subtotal]) => subtotal),
  );
  return groups.map(([taxPct, subtotal], index) => {
    const taxableAmount = subtotal - (discountShares[index] ?? 0);
    return { taxPct, taxableAmount, tax: calculatePercentage(taxableAmount, taxPct) };
  });
}
