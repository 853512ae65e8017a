import { calculateTotals } from '@/rules/totals';
import { scaleDecimal } from '@/test/support/decimals';

import extendedCases from './totals-extended.json';
import basicCases from './totals.json';

function scaleOptional(text, decimals) {
  return text === undefined ? null : scaleDecimal(text, decimals);
}

function calculateCase(testCase) {
  const lines = testCase.lines.map((line) => ({
    type: line.type,
    qty: scaleDecimal(line.qty, 3),
    unitPrice: scaleDecimal(line.unitPrice, 2),
    taxPct: scaleOptional(line.taxPct, 3),
    optional: line.optional ?? false,
  }));
  return calculateTotals(lines, {
    discountPct: scaleDecimal(testCase.discountPct ?? '0', 3),
    discountAmount: scaleOptional(testCase.discountAmount, 2),
    taxPct: scaleDecimal(testCase.taxPct ?? '0', 3),
    taxMaterialsOnly: testCase.taxMaterialsOnly ?? false,
    depositPct: scaleOptional(testCase.depositPct, 3),
    depositAmount: scaleOptional(testCase.depositAmount, 2),
  });
}

test.each([...basicCases, ...extendedCases])('totals: $name', (testCase) => {
  const expected = Object.fromEntries(
    Object.entries(testCase.expect).map(([figure, text]) => [figure, scaleDecimal(text, 2)]),
  );
  expect(calculateCase(testCase)).toMatchObject(expected);
});
