import * as z from 'zod/mini';

/** An amount of money as an integer: 12.50 is 1250. */
export type Cents = number;
/** A quantity or percentage as an integer: 8.875 is 8875. */
export type Thousandths = number;
/** A calendar date in local time, as YYYY-MM-DD. */
export type Day = string;
/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

export const MAX_NAME_LENGTH = 80;
export const MAX_UNIT_LENGTH = 20;
export const MAX_PRICE: Cents = 999_999_999;
export const MAX_AMOUNT: Cents = 999_999_999_999_999;
export const MIN_QUANTITY: Thousandths = 10;
export const MAX_QUANTITY: Thousandths = 99_999_000;
export const MAX_PERCENT: Thousandths = 100_000;

// With the `u` flag, the surrogate range matches unpaired surrogates only.
const UNPAIRED_SURROGATE = /[\uD800-\uDFFF]/gu;
const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;

/** Trims `text` and removes what PostgreSQL cannot store: NUL and unpaired surrogates. */
function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').replace(UNPAIRED_SURROGATE, '\uFFFD').trim();
}

/** Optional text, where an absent value is the empty string. `maxLength` counts code points. */
export function createTextSchema(maxLength: number): z.ZodMiniString<string> {
  return z.string().check(
    z.overwrite(sanitizeText),
    z.refine((text) => text.length <= maxLength || [...text].length <= maxLength, {
      error: `Use at most ${maxLength} characters.`,
      abort: true,
    }),
  );
}

export function createRequiredTextSchema(
  emptyMessage: string,
  maxLength: number = MAX_NAME_LENGTH,
): z.ZodMiniString<string> {
  return createTextSchema(maxLength).check(z.minLength(1, emptyMessage));
}

export function createIntegerSchema(minimum: number, maximum: number): z.ZodMiniNumberFormat {
  return z.int().check(z.gte(minimum), z.lte(maximum));
}

export const idSchema = z.string().check(z.regex(/^[A-Za-z0-9][\w-]{0,63}$/));
export const timestampSchema = createIntegerSchema(0, Date.UTC(9999, 0, 1));
// A browser's date input turns a year typed as "27" into 0027.
export const daySchema = z.iso
  .date('Enter a full date.')
  .check(z.refine((day) => !day.startsWith('0'), 'Enter the year with four digits.'));
export const priceSchema = createIntegerSchema(0, MAX_PRICE);
export const amountSchema = createIntegerSchema(0, MAX_AMOUNT);
export const quantitySchema = createIntegerSchema(MIN_QUANTITY, MAX_QUANTITY);
export const percentSchema = createIntegerSchema(0, MAX_PERCENT);
export const currencySchema = z.string().check(z.regex(/^[A-Z]{3}$/, 'Choose a currency.'));
export const unitSchema = createTextSchema(MAX_UNIT_LENGTH);
export const phoneSchema = createTextSchema(80);
export const addressSchema = createTextSchema(300);
export const taxIdSchema = createTextSchema(80);
export const longTextSchema = createTextSchema(10_000);
export const optionalEmailSchema = createTextSchema(254).check(
  z.refine(
    (text) => text === '' || EMAIL_PATTERN.test(text),
    'Enter an e-mail address like name@example.com.',
  ),
);

export const LINE_TYPES = ['labor', 'material'] as const;
export const lineTypeSchema = z.enum(LINE_TYPES);
export type LineType = z.infer<typeof lineTypeSchema>;
