import { createPdfFileName } from '@/services/pdf/fileName';
import { measureText } from '@/services/pdf/text/measure';
import { detectDirection, splitRuns } from '@/services/pdf/text/runs';
import { splitParagraphs, wrapParagraph } from '@/services/pdf/text/wrap';
import { FONT_METRICS } from '@/test/support/documentFonts';
import { buildDocument } from '@/test/support/documents';

const WIDTHS = FONT_METRICS.regular;

describe('wrapping', () => {
  test('widths come from the font', () => {
    expect(measureText('0', WIDTHS)).toBe(0.572);
  });

  test('lines break between words', () => {
    const maxWidth = measureText('grout and seal', WIDTHS);
    expect(wrapParagraph('grout and seal the floor', maxWidth, WIDTHS)).toEqual([
      'grout and seal',
      'the floor',
    ]);
  });

  test.each(['👨‍👩‍👧', '🇵🇱', '👍🏽', 'W\u0323\u0301'])('%s is never divided', (grapheme) => {
    expect(wrapParagraph(grapheme.repeat(3), 1.5, WIDTHS)).toEqual([grapheme, grapheme, grapheme]);
  });

  test.each([
    ['Windows line ends', 'a\r\nb', ['a', 'b']],
    ['repeated blank lines', 'a\n\n \n\nb', ['a', '', 'b']],
    ['a tab', 'a\tb', ['a b']],
    ['a pasted phone number', '\u202A+48 600\u202C', ['+48 600']],
    ['a decomposed letter', 'Z\u0307', ['Ż']],
  ])('normalizes %s', (_, text, expected) => {
    expect(splitParagraphs(text)).toEqual(expected);
  });
});

test.each([
  ['Łucja Żółć', []],
  ['Pipe ⌀15 mm', ['⌀']],
  ['Tiles for דוד כהן 25, flat B', ['דוד כהן 25']],
  ['بلاط PVC (12)', ['بلاط PVC (12)']],
])('the system font runs of "%s" are %j', (line, expected) => {
  const runs = splitRuns(line, detectDirection(line), WIDTHS);
  expect(runs.filter((run) => run.isFallback).map((run) => run.text)).toEqual(expected);
  expect(runs.map((run) => run.text).join('')).toBe(line);
});

describe('file names', () => {
  test.each([
    ['EST-0007 Łucja Żółć.pdf', { job: { customerName: 'Łucja Żółć' } }],
    ['EST-0007 Rev 2 Ada Stone.pdf', { revision: 2 }],
    ['2027 0007 Ada Stone.pdf', { number: '../2027/0007' }],
    ['EST-0007 A B Oak & Ash Ltd.pdf', { job: { customerName: 'A/B: "Oak & Ash" #?%\nLtd.' } }],
  ])('%s', (expected, overrides) => {
    expect(createPdfFileName(buildDocument(overrides))).toBe(expected);
  });

  test('a long name is cut between characters to fit a file system', () => {
    const name = createPdfFileName(buildDocument({ job: { customerName: '🏠'.repeat(80) } }));
    expect(Buffer.byteLength(name)).toBeLessThan(255);
    expect(name).toMatch(/^EST-0007 🏠+\.pdf$/u);
  });
});
