import { MAX_AMOUNT, MAX_PERCENT, MAX_PRICE, MAX_QUANTITY, MIN_QUANTITY } from '@/models/fields';

import { CURRENCIES } from './currencies';

export type DecimalMark = '.' | ',';

/** `price` and `amount` parse to Cents; `quantity` and `percent` parse to Thousandths. */
export type NumberKind = 'price' | 'amount' | 'quantity' | 'percent';

export interface ParseFailure {
  ok: false;
  reason: 'empty' | 'not a number' | 'too many decimals' | 'out of range' | 'ambiguous';
  message: string;
  /** For ambiguous input, an unambiguous spelling of each reading. */
  readings: string[];
}
export type ParseResult = { ok: true; value: number } | ParseFailure;

const FORMATS: Record<NumberKind, { decimals: number; minimum: number; maximum: number }> = {
  price: { decimals: 2, minimum: 0, maximum: MAX_PRICE },
  amount: { decimals: 2, minimum: 0, maximum: MAX_AMOUNT },
  quantity: { decimals: 3, minimum: MIN_QUANTITY, maximum: MAX_QUANTITY },
  percent: { decimals: 3, minimum: 0, maximum: MAX_PERCENT },
};

// Longest first, so that "R$" is matched before "R".
const AFFIXES = ['%', ...CURRENCIES.flatMap(({ code, symbols }) => [code, ...symbols])]
  .map((affix) => affix.toLowerCase())
  .sort((a, b) => b.length - a.length);

const MARK_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUP_SEPARATORS = /[.,\s'’]/g;
// Ungrouped, grouped in threes, or grouped the Indian way (1,25,000).
const VALID_INTEGER_PART = /^(\d*|[1-9]\d{0,2}(,\d{3})+|[1-9]\d?(,\d{2})+,\d{3})$/;

/** Parses `text` as typed in a number field. `deviceMark` only decides input like "1,250". */
export function parseTypedNumber(
  text: string,
  kind: NumberKind,
  deviceMark: DecimalMark,
): ParseResult {
  if (text.trim() === '') return createFailure('empty', 'Enter a number.');

  const signedNumber = stripAffixes(convertArabicDigits(text));
  const number = signedNumber.replace(/^[-−]/, '');
  const isNegative = number !== signedNumber;
  let decimalIndex = findDecimalMarkIndex(number);

  if (!isNegative && MARK_BEFORE_THREE_DIGITS.test(number) && !number.includes(deviceMark)) {
    if (kind === 'quantity') return createAmbiguityFailure(number, deviceMark);
    if (kind !== 'percent') decimalIndex = number.length;
  }

  const integerPart = number.slice(0, decimalIndex).replace(GROUP_SEPARATORS, ',');
  const fractionPart = number.slice(decimalIndex + 1);
  if (!/\d/.test(number) || !VALID_INTEGER_PART.test(integerPart) || /\D/.test(fractionPart)) {
    return createFailure('not a number', `Enter a number, like 12${deviceMark}5.`);
  }

  const { decimals, minimum, maximum } = FORMATS[kind];
  if (/[1-9]/.test(fractionPart.slice(decimals))) {
    return createFailure('too many decimals', `Use at most ${decimals} decimals.`);
  }

  const fractionDigits = fractionPart.slice(0, decimals).padEnd(decimals, '0');
  const value = Number(integerPart.replaceAll(',', '') + fractionDigits);
  if (isNegative || value < minimum || value > maximum) {
    const [from, to] = [minimum, maximum].map((limit) =>
      formatTypedNumber(limit, kind, deviceMark),
    );
    return createFailure('out of range', `Enter a number from ${from} to ${to}.`);
  }
  return { ok: true, value };
}

/** Formats `value` for a number field: ungrouped, so that it always parses back to `value`. */
export function formatTypedNumber(value: number, kind: NumberKind, mark: DecimalMark): string {
  const { decimals } = FORMATS[kind];
  const digits = String(value).padStart(decimals + 1, '0');
  const integerPart = digits.slice(0, -decimals);
  const isMoney = kind === 'price' || kind === 'amount';
  const fractionPart = isMoney
    ? digits.slice(-decimals)
    : digits.slice(-decimals).replace(/0+$/, '');
  return fractionPart === '' ? integerPart : `${integerPart}${mark}${fractionPart}`;
}

/** Number pads in Arabic and Persian locales produce their own digits and decimal mark. */
function convertArabicDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16)).replace('٫', '.');
}

function stripAffixes(text: string): string {
  const lowercase = text.trim().toLowerCase();
  const prefix = AFFIXES.find((affix) => lowercase.startsWith(affix)) ?? '';
  const suffix = AFFIXES.find((affix) => lowercase.endsWith(affix)) ?? '';
  return lowercase.slice(prefix.length, lowercase.length - suffix.length).trim();
}

/** The last mark is the decimal mark unless it repeats. Returns `number.length` if there is none. */
function findDecimalMarkIndex(number: string): number {
  const index = Math.max(number.lastIndexOf('.'), number.lastIndexOf(','));
  return index >= 0 && number.indexOf(number.charAt(index)) === index ? index : number.length;
}

function createAmbiguityFailure(number: string, deviceMark: DecimalMark): ParseFailure {
  const asInteger = number.replace(/[.,]/, '');
  const asDecimal = formatTypedNumber(Number(asInteger), 'quantity', deviceMark);
  const failure = createFailure('ambiguous', `Do you mean ${asDecimal} or ${asInteger}?`);
  return { ...failure, readings: [asDecimal, asInteger] };
}

export function createFailure(reason: ParseFailure['reason'], message: string): ParseFailure {
  return { ok: false, reason, message, readings: [] };
}
