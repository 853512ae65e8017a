import type { AdvanceWidths } from './fontMetrics';
import { measureText, splitGraphemes } from './measure';

const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
// Control codes, soft hyphens and the direction controls that arrive with pasted phone numbers.
const NON_PRINTING = /[\p{Cc}\u00AD\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/gu;
const WORD_WITH_LEADING_SPACES = / *[^ ]+/g;
/** Absorbs floating-point error when a column is exactly as wide as its text. */
const WIDTH_TOLERANCE = 1e-6;

/** For text that repeats on every page, where a pasted line break would use up the page. */
export function removeLineBreaks(text: string): string {
  return text.split(LINE_BREAK).join(' ');
}

/** Splits `text` into printable paragraphs. Blank lines in a row collapse, so none fills a page. */
export function splitParagraphs(text: string): string[] {
  return text
    .split(LINE_BREAK)
    .map((paragraph) =>
      paragraph.replaceAll('\t', ' ').replace(NON_PRINTING, '').normalize('NFC').trimEnd(),
    )
    .filter((paragraph, index, paragraphs) => paragraph !== '' || paragraphs[index - 1] !== '');
}

/** Wraps `paragraph` to `maxWidth` em. A word wider than that breaks between graphemes. */
export function wrapParagraph(
  paragraph: string,
  maxWidth: number,
  widths: AdvanceWidths,
): string[] {
  const widthLimit = maxWidth + WIDTH_TOLERANCE;
  if (measureText(paragraph, widths) <= widthLimit) return [paragraph];

  const segments = (paragraph.match(WORD_WITH_LEADING_SPACES) ?? []).flatMap((word) =>
    measureText(word.trimStart(), widths) <= widthLimit ? word : splitGraphemes(word),
  );
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const segment of segments) {
    const segmentWidth = measureText(segment, widths);
    if (lineWidth + segmentWidth <= widthLimit) {
      line += segment;
      lineWidth += segmentWidth;
    } else {
      lines.push(line.trimEnd());
      line = segment.trimStart();
      lineWidth = measureText(line, widths);
    }
  }
  return [...lines, line].filter((text) => text !== '');
}
