import * as fc from 'fast-check';

import { calculateLineTotal, sumAmounts } from '@/rules/money';
import { calculateTotals } from '@/rules/totals';

const SEED = { seed: 20270108, numRuns: 300 };
const percent = fc.integer({ min: 0, max: 100_000 });
const amount = fc.integer({ min: 0, max: 50_000_000 });
const lineList = fc.array(
  fc.record({
    type: fc.constantFrom('labor', 'material'),
    qty: fc.integer({ min: 10, max: 9_999_000 }),
    unitPrice: fc.integer({ min: 0, max: 999_999_999 }),
    taxPct: fc.constantFrom(null, null, 0, 5000, 8875, 23_000),
    optional: fc.boolean(),
  }),
  { maxLength: 40 },
);
const pricingRecord = fc.record({
  discountPct: percent,
  discountAmount: fc.option(amount, { freq: 2 }),
  taxPct: percent,
  taxMaterialsOnly: fc.boolean(),
  depositPct: fc.option(percent),
  depositAmount: fc.option(amount, { freq: 2 }),
});

function assertForAllEstimates(check) {
  const property = fc.property(lineList, pricingRecord, (lines, pricing) => {
    check(calculateTotals(lines, pricing), lines, pricing);
  });
  fc.assert(property, SEED);
}

test('the subtotal is the sum of the printed, non-optional line totals', () => {
  assertForAllEstimates((totals, lines) => {
    const lineTotals = lines.filter((line) => !line.optional).map(calculateLineTotal);
    expect(totals.subtotal).toBe(sumAmounts(lineTotals));
  });
});

test('subtotal minus discount plus each printed tax is the total', () => {
  assertForAllEstimates((totals) => {
    const taxes = sumAmounts(totals.taxGroups.map((group) => group.tax));
    expect(totals.subtotal - totals.discount + taxes).toBe(totals.total);
  });
});

test('the taxable amounts add up to the discounted subtotal', () => {
  assertForAllEstimates((totals) => {
    const taxable = sumAmounts(totals.taxGroups.map((group) => group.taxableAmount));
    expect(taxable).toBe(totals.subtotal - totals.discount);
  });
});

test('deposit and balance add up to the total', () => {
  assertForAllEstimates((totals) => expect(totals.deposit + totals.balance).toBe(totals.total));
});

test('no figure is negative', () => {
  assertForAllEstimates(({ taxGroups, ...figures }) => {
    const amounts = [...Object.values(figures), ...taxGroups.map((group) => group.taxableAmount)];
    expect(Math.min(...amounts)).toBeGreaterThanOrEqual(0);
  });
});

test('line order never changes a figure', () => {
  const withShuffledCopy = lineList.chain((lines) =>
    fc.tuple(fc.constant(lines), fc.shuffledSubarray(lines, { minLength: lines.length })),
  );
  const property = fc.property(withShuffledCopy, pricingRecord, ([lines, shuffled], pricing) => {
    expect(calculateTotals(shuffled, pricing)).toEqual(calculateTotals(lines, pricing));
  });
  fc.assert(property, SEED);
});
