const MIN_DIALABLE_DIGITS = 5;
/** The shortest number that can be complete without a country or area code. */
export const MIN_SUBSCRIBER_DIGITS = 7;

const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;
// Numbers pasted from a contacts app carry invisible text direction marks.
const DIRECTION_MARK = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const NUMBER_RUN = /[+\d][\d ()./\u2010-\u2015-]*/g;
// E.164 country codes are prefix-free. Those not listed here have three digits.
const COUNTRY_CODE = /^(\+|00)([17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;
const PHONE_CHARACTERS_ONLY = /^[+\d ()./\u2010-\u2015-]+$/;

function normalizePhoneText(text: string): string {
  return (
    text
      .normalize('NFKC')
      .replace(DIRECTION_MARK, '')
      .replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
      // In "+44 (0)20 …", the 0 is not dialed.
      .replace(/(\d)[ -]*\(0\)/g, '$1')
  );
}

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

export function extractPhoneDigits(text: string): string {
  return extractDigits(normalizePhoneText(text));
}

/** True if `text` holds only digits and the punctuation of phone numbers. */
export function isPhoneFragment(text: string): boolean {
  const normalizedText = normalizePhoneText(text);
  return PHONE_CHARACTERS_ONLY.test(normalizedText) && /\d/.test(normalizedText);
}

/** A slash follows an area code ("030/123456") or separates two complete numbers. */
function removeAlternativeNumbers(numberRun: string): string {
  let number = '';
  for (const part of numberRun.split('/')) {
    if (extractDigits(number).length >= MIN_SUBSCRIBER_DIGITS) break;
    number += part;
  }
  return number;
}

/** Returns the first number in the free text `phone` as a dialer takes it, or undefined. */
export function findDialableNumber(phone: string): string | undefined {
  const numberRuns = normalizePhoneText(phone).match(NUMBER_RUN) ?? [];
  return numberRuns
    .map((numberRun) => removeAlternativeNumbers(numberRun).replace(/[^+\d]/g, ''))
    .find((number) => extractDigits(number).length >= MIN_DIALABLE_DIGITS);
}

/** Like `findDialableNumber`, without the country code or trunk prefix. */
export function findNationalNumber(phone: string): string | undefined {
  return findDialableNumber(phone)?.replace(COUNTRY_CODE, '').replace(/^0/, '');
}
