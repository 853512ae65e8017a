import * as z from 'zod/mini';

import { getDeviceLocale } from '@/device/locale';
import {
  formatTypedNumber,
  parseTypedNumber,
  type NumberKind,
  type ParseResult,
} from '@/rules/typedNumber';

export function parseNumberText(text: string, kind: NumberKind): ParseResult {
  return parseTypedNumber(text, kind, getDeviceLocale().decimalMark);
}

/** A null `value` gives an empty field. */
export function formatNumberText(value: number | null, kind: NumberKind): string {
  return value === null ? '' : formatTypedNumber(value, kind, getDeviceLocale().decimalMark);
}

/** A form schema from a number field's text to its value. Without `emptyValue`, it is required. */
export function createNumberTextSchema<Empty extends number | null = never>(
  kind: NumberKind,
  emptyValue?: Empty,
): z.ZodMiniType<number | NoInfer<Empty>, string> {
  return z.pipe(
    z.string(),
    z.transform((text, context) => {
      const result = parseNumberText(text, kind);
      if (result.ok) return result.value;
      if (result.reason === 'empty' && emptyValue !== undefined) return emptyValue;
      context.issues.push({ code: 'custom', message: result.message, input: text });
      return z.NEVER;
    }),
  );
}

/** A form schema for a whole number from `minimum` to `maximum`. An empty field gives null. */
export function createIntegerTextSchema(
  minimum: number,
  maximum: number,
): z.ZodMiniType<number | null, string> {
  const isValid = (text: string): boolean =>
    text === '' || (/^\d+$/.test(text) && Number(text) >= minimum && Number(text) <= maximum);
  return z.pipe(
    z
      .string()
      .check(z.trim(), z.refine(isValid, `Enter a whole number from ${minimum} to ${maximum}.`)),
    z.transform((text) => (text === '' ? null : Number(text))),
  );
}
