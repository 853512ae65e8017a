import type { TextDirection } from '../types';
import type { AdvanceWidths } from './fontMetrics';
import { measureCoveredText, splitGraphemes } from './measure';

export interface TextRun {
  text: string;
  isFallback: boolean;
}

const RTL_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LETTER = /\p{L}/u;
const DIGIT = /\d/;

/** The direction of the first letter, as in the Unicode bidirectional algorithm. */
export function detectDirection(paragraph: string): TextDirection {
  if (!RTL_CHARACTER.test(paragraph)) return 'ltr';
  return RTL_CHARACTER.test(LETTER.exec(paragraph)?.[0] ?? '') ? 'rtl' : 'ltr';
}

/**
 * Flags the graphemes that need a system font. The spaces, punctuation and numbers inside a
 * right-to-left phrase are flagged with it, so that the platform orders the phrase as a whole.
 */
function flagFallbackGraphemes(graphemes: string[], widths: AdvanceWidths): boolean[] {
  const flags = graphemes.map((grapheme) => measureCoveredText(grapheme, widths) === null);
  let phraseStart: number | null = null;
  for (const [index, grapheme] of graphemes.entries()) {
    const isRtl = RTL_CHARACTER.test(grapheme);
    if (isRtl) phraseStart ??= index;
    else if (LETTER.test(grapheme)) phraseStart = null;
    if (phraseStart !== null && (isRtl || DIGIT.test(grapheme))) {
      flags.fill(true, phraseStart, index + 1);
    }
  }
  return flags;
}

/** Splits `line` into runs of the document font and of system fonts, from left to right. */
export function splitRuns(
  line: string,
  direction: TextDirection,
  widths: AdvanceWidths,
): TextRun[] {
  if (line === '') return [];
  if (measureCoveredText(line, widths) !== null) return [{ text: line, isFallback: false }];
  if (direction === 'rtl') return [{ text: line, isFallback: true }];

  const graphemes = splitGraphemes(line);
  const flags = flagFallbackGraphemes(graphemes, widths);
  const runs: TextRun[] = [];
  for (const [index, grapheme] of graphemes.entries()) {
    const isFallback = flags[index] === true;
    const lastRun = runs.at(-1);
    if (lastRun?.isFallback === isFallback) lastRun.text += grapheme;
    else runs.push({ text: grapheme, isFallback });
  }
  return runs;
}
