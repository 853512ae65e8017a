import type { Measurement } from '@/models/measurement';

import { createFailure, parseTypedNumber, type DecimalMark, type ParseResult } from './typedNumber';

const BASE_UNITS_PER_INCH = 8000;

/**
 * Lengths are integers, so that nothing is rounded before the final quantity: micrometres for
 * metric, and for imperial a unit that divides both 1/64 and 1/1000 of an inch.
 */
export const BASE_UNITS = { metric: 1_000_000, imperial: 12 * BASE_UNITS_PER_INCH } as const;

const METRIC_SCALES: Record<string, number> = { mm: 1000, cm: 10_000 };
const METRIC_PATTERN = /^(.*?)\s*(mm|cm|m)?$/;
const MIXED_NUMBER_PATTERN = /^(.*?)[\s-]*(?:(\d+)\/(2|4|8|16|32|64))?\s*$/;

/** Parses a length as typed (`3,2`, `240 cm`, `12' 7 1/2"`) to `BASE_UNITS[system]` per m or ft. */
export function parseTypedLength(
  text: string,
  system: Measurement['system'],
  mark: DecimalMark,
): ParseResult {
  const lowercase = text.trim().toLowerCase();
  const result =
    system === 'metric' ? parseMetric(lowercase, mark) : parseImperial(lowercase, mark);
  if (result.ok ? result.value > 0 : result.reason !== 'not a number') return result;

  const examples = system === 'metric' ? `3${mark}2 or 320 cm` : `12${mark}5 or 12' 6"`;
  return createFailure('not a number', `Enter a length, like ${examples}.`);
}

/** An absent or zero component, such as the inches of 12' 0", is 0. */
function parseComponent(text: string, scale: number, mark: DecimalMark): ParseResult {
  if (/^\s*0*\s*$/.test(text)) return { ok: true, value: 0 };
  const result = parseTypedNumber(text, 'quantity', mark);
  return result.ok ? { ok: true, value: result.value * (scale / 1000) } : result;
}

function parseMetric(text: string, mark: DecimalMark): ParseResult {
  const [, number = '', unit = 'm'] = METRIC_PATTERN.exec(text) ?? [];
  return parseComponent(number, METRIC_SCALES[unit] ?? BASE_UNITS.metric, mark);
}

function parseMixedNumber(text: string, scale: number, mark: DecimalMark): ParseResult {
  const [, wholeText = text, numerator = 0, denominator = 1] =
    MIXED_NUMBER_PATTERN.exec(text) ?? [];
  const whole = parseComponent(wholeText, scale, mark);
  const fraction = (Number(numerator) * scale) / Number(denominator);
  return whole.ok ? { ok: true, value: whole.value + fraction } : whole;
}

function parseImperial(typedText: string, mark: DecimalMark): ParseResult {
  const text = typedText
    .replace(/[¼-¾⅛-⅞]/g, (fraction) => ` ${fraction.normalize('NFKD').replace('⁄', '/')}`)
    .replace(/feet|foot|ft\.?|[’‘′]/g, "'")
    .replace(/inches|inch|in\.?|''|[”“″]/g, '"')
    // Drawings put a hyphen between feet and inches: 12'-7".
    .replace(/'\s*-/, "'");
  if (!/['"]/.test(text)) return parseMixedNumber(text, BASE_UNITS.imperial, mark);

  const footMarkIndex = text.indexOf("'");
  const feetText = text.slice(0, Math.max(footMarkIndex, 0));
  const inchesText = text.slice(footMarkIndex + 1).replace(/"$/, '');
  const feet = parseMixedNumber(feetText, BASE_UNITS.imperial, mark);
  const inches = parseMixedNumber(inchesText, BASE_UNITS_PER_INCH, mark);
  if (!feet.ok) return feet;
  return inches.ok ? { ok: true, value: feet.value + inches.value } : inches;
}
