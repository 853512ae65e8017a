import type { AdvanceWidths } from './fontMetrics';

// A flag, or a character with its marks, skin tone, tags and joined emoji. Hermes has no Intl.Segmenter.
const GRAPHEME =
  /[\u{1F1E6}-\u{1F1FF}]{2}|.(?:\u200D\p{So}|[\p{M}\u200C\u200D\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}])*/gu;

/** Typical grapheme widths in em. The layout cannot measure a phone's system fonts. */
const FALLBACK_WIDTHS: [script: RegExp, width: number][] = [
  [/[\u0590-\u05FF]/, 0.54], // Hebrew
  [/[\u0600-\u08FF]/, 0.47], // Arabic
  [/[\u0530-\u058F\u10A0-\u10FF]/, 0.62], // Armenian and Georgian
  [/[\u0B80-\u0DFF]/, 1.1], // Tamil to Sinhala
  [/[\u0E00-\u0EFF]/, 0.58], // Thai and Lao
  [/[\u2600-\u27BF\uFE0F\u{1F000}-\u{1FAFF}]/u, 1.25], // Emoji
  [/[\u2E80-\uD7FF\uF900-\uFAFF\uFF00-\uFF60\u{20000}-\u{3FFFF}]/u, 1], // CJK
];
const DEFAULT_FALLBACK_WIDTH = 0.8;

export function splitGraphemes(text: string): string[] {
  return text.match(GRAPHEME) ?? [];
}

/** The width of `text` in em, or null when the font lacks any of its characters. */
export function measureCoveredText(text: string, widths: AdvanceWidths): number | null {
  let total = 0;
  for (let index = 0; index < text.length; index++) {
    const width = widths.get(text.charCodeAt(index));
    if (width === undefined) return null;
    total += width;
  }
  return total;
}

function measureGrapheme(grapheme: string, widths: AdvanceWidths): number {
  return (
    measureCoveredText(grapheme, widths) ??
    FALLBACK_WIDTHS.find(([script]) => script.test(grapheme))?.[1] ??
    DEFAULT_FALLBACK_WIDTH
  );
}

/** The width of one line of `text` in em, before kerning. */
export function measureText(text: string, widths: AdvanceWidths): number {
  return (
    measureCoveredText(text, widths) ??
    splitGraphemes(text).reduce((total, grapheme) => total + measureGrapheme(grapheme, widths), 0)
  );
}
