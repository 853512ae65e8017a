import * as fc from 'fast-check';

import { MAX_AMOUNT, MAX_PERCENT, MAX_PRICE, MAX_QUANTITY, MIN_QUANTITY } from '@/models/fields';
import { formatTypedNumber, parseTypedNumber } from '@/rules/typedNumber';
import { getDecimalMark } from '@/test/support/decimals';

describe.each(['en-US', 'en-GB', 'de-DE', 'de-CH', 'es-ES', 'fr-FR', 'pl-PL'])('%s', (locale) => {
  const mark = getDecimalMark(locale);

  test.each([
    ['price', 0, MAX_PRICE],
    ['amount', 0, MAX_AMOUNT],
    ['quantity', MIN_QUANTITY, MAX_QUANTITY],
    ['quantity', 1000, 999_999],
    ['percent', 0, MAX_PERCENT],
  ])('a displayed %s from %d to %d parses back to its value', (kind, min, max) => {
    const property = fc.property(fc.integer({ min, max }), (value) => {
      const text = formatTypedNumber(value, kind, mark);
      expect(parseTypedNumber(text, kind, mark)).toEqual({ ok: true, value });
    });
    fc.assert(property, { seed: 20270108 });
  });
});

test('an ambiguous quantity offers both readings', () => {
  expect(parseTypedNumber('1,250', 'quantity', '.').readings).toEqual(['1.25', '1250']);
});

test.each([
  ['1,25,000.50', 12_500_050],
  ['1\u202f250,50\u00a0€', 125_050],
  ['R$ 12,50', 1250],
  ['eur 7', 700],
  ['١٢٫٥', 1250],
  ['1.234.567', 123_456_700],
])('the price "%s" is %d cents', (text, value) => {
  expect(parseTypedNumber(text, 'price', '.')).toEqual({ ok: true, value });
});

test.each(['1 2', '12²', '1/2', '$', '.', '1.250.50', '1,250,50', '12.5 0', '0x10'])(
  '"%s" is not a number',
  (text) => {
    expect(parseTypedNumber(text, 'price', '.').reason).toBe('not a number');
  },
);
