import { parseTypedNumber } from '@/rules/typedNumber';
import { getDecimalMark, scaleDecimal } from '@/test/support/decimals';

import cases from './typed-numbers.json';

test.each(cases)('"$text" as a $field in $locale', ({ text, field, locale, value, refused }) => {
  const expected = refused
    ? { ok: false, reason: refused }
    : { ok: true, value: scaleDecimal(value, field === 'price' ? 2 : 3) };
  expect(parseTypedNumber(text, field, getDecimalMark(locale))).toMatchObject(expected);
});
