import * as fc from 'fast-check';

import { DOCUMENT_LANGUAGES, PAPER_SIZES } from '@/models/company';
import { MAX_PERCENT, MAX_PRICE, MAX_QUANTITY, MIN_QUANTITY } from '@/models/fields';
import { layoutDocument } from '@/services/pdf/layout';
import { PAGE_MARGIN, TEXT_STYLES } from '@/services/pdf/layout/theme';
import { WORDING } from '@/services/pdf/wording';
import { FONT_METRICS } from '@/test/support/documentFonts';
import { buildDocument, buildDocumentLine, buildDocumentLines } from '@/test/support/documents';

const SEED = 20270107;
const TOLERANCE = 0.01;
/** The footer is inside the bottom margin, and the printed SVG ends this far above the edge. */
const FOOTER_MARGIN = 24;
// Each description starts and ends with a marker character, which no wrapping can divide.
const START_MARKER = '‹';
const END_MARKER = '›';
const FRAGMENTS = [
  'tile ',
  'grout and seal ',
  'WWWWWWWWWW',
  'Żółć ',
  '浴室瓷砖',
  'אריחים ',
  '👍🏽',
  '⌀',
  '\n',
];

function generateText(maxLength) {
  return fc
    .array(fc.constantFrom(...FRAGMENTS), { maxLength: Math.ceil(maxLength / 4), size: 'max' })
    .map((fragments) => [...fragments.join('')].slice(0, maxLength).join('').trim());
}

const generateName = (maxLength) => generateText(maxLength).map((text) => text || 'Name');
const percentArbitrary = fc.oneof(fc.constant(0), fc.integer({ min: 0, max: MAX_PERCENT }));

const lineArbitrary = fc.record({
  type: fc.constantFrom('labor', 'material'),
  description: fc.oneof({ weight: 30, arbitrary: generateText(80) }, generateText(1998)),
  unit: generateText(20),
  qty: fc.integer({ min: MIN_QUANTITY, max: MAX_QUANTITY }),
  unitPrice: fc.integer({ min: 0, max: 19_999_999 }),
  taxPct: fc.constantFrom(null, null, 0, 8875),
  optional: fc.constantFrom(false, false, false, true),
});

function generateDocument(minLineCount, maxLineCount) {
  const lines = fc.array(lineArbitrary, {
    minLength: minLineCount,
    maxLength: maxLineCount,
    size: 'max',
  });
  return fc.record({
    number: generateName(24),
    revision: fc.integer({ min: 1, max: 100_000 }),
    currency: fc.constantFrom('USD', 'EUR', 'PLN', 'IDR', 'MXN'),
    settings: fc.record({
      documentLanguage: fc.constantFrom(...DOCUMENT_LANGUAGES),
      documentTitle: fc.constantFrom('estimate', 'quote', 'custom'),
      customDocumentTitle: generateText(40),
      taxLabel: fc.constantFrom('vat', 'custom'),
      customTaxLabel: generateText(20),
    }),
    company: fc.record({
      name: generateName(80),
      address: generateText(300),
      phone: generateText(80),
    }),
    job: fc.record({
      title: generateName(80),
      customerName: generateName(80),
      siteAddress: generateText(300),
      billingAddress: generateText(300),
    }),
    pricing: fc.record({
      discountPct: percentArbitrary,
      taxPct: percentArbitrary,
      depositPct: percentArbitrary,
    }),
    lines,
    sectionTitles: fc.array(generateName(80), { maxLength: 6 }),
    hideLinePrices: fc.boolean(),
    note: generateText(200),
    terms: fc.oneof(generateText(100), generateText(10_000)),
    showFreePlanFooter: fc.boolean(),
    logoSize: fc.option(
      fc.record({
        width: fc.integer({ min: 1, max: 600 }),
        height: fc.integer({ min: 1, max: 600 }),
      }),
    ),
  });
}

const TALL_TEXT = 'W\n'.repeat(150).trim();
const EXTREME_INPUTS = [
  {
    currency: 'IDR',
    pricing: { taxPct: MAX_PERCENT, depositPct: 50_000 },
    lines: Array(10).fill(
      buildDocumentLine({ qty: MAX_QUANTITY, unitPrice: MAX_PRICE, unit: 'W'.repeat(20) }),
    ),
  },
  {
    company: { address: TALL_TEXT },
    job: { siteAddress: TALL_TEXT },
    lines: buildDocumentLines(1),
  },
  { sectionTitles: ['W\n'.repeat(40).trim()], lines: buildDocumentLines(40) },
  { lines: [buildDocumentLine({ description: `a${'\n'.repeat(1990)}b` })] },
  // Moves the end of the last row, and then of the terms, across every position on a page.
  ...Array.from({ length: 120 }, (_, count) => [
    {
      lines: [buildDocumentLine({ description: 'line\n'.repeat(count) })],
      pricing: { taxPct: 5000 },
    },
    { lines: buildDocumentLines(3), note: 'line\n'.repeat(count).trim(), terms: 'One\nTwo\nThree' },
  ]).flat(),
];

const INPUTS = [
  ...fc.sample(generateDocument(1, 25), { seed: SEED, numRuns: 60 }),
  ...fc.sample(generateDocument(26, 499), { seed: SEED, numRuns: 6 }),
  ...fc.sample(generateDocument(500, 500), { seed: SEED, numRuns: 1 }),
  ...EXTREME_INPUTS,
];

function createSample({ lines, sectionTitles = [], logoSize, settings, ...fields }, paperSize) {
  const markedLines = lines.map((line) => ({
    ...line,
    description: START_MARKER + line.description + END_MARKER,
  }));
  const groupSize = Math.ceil(lines.length / (sectionTitles.length + 1));
  const groups = ['', ...sectionTitles].map((title, index) => ({
    title,
    lines: markedLines.slice(index * groupSize, (index + 1) * groupSize),
  }));
  const document = buildDocument({ ...fields, groups, settings: { ...settings, paperSize } });
  const layout = layoutDocument(
    document,
    logoSize ? { ...logoSize, dataUri: '' } : null,
    FONT_METRICS,
  );
  return { ...layout, lines: markedLines, wording: WORDING[document.settings.documentLanguage] };
}

const joinText = (items) => items.map((item) => item.text ?? '').join('');
const removeSpaces = (text) => text.replace(/\s/g, '');
const countOccurrences = (text, part) => text.split(part).length - 1;

function isOverlapping(a, b) {
  const overlapY = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return (
    overlapY > TOLERANCE && Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > TOLERANCE
  );
}

function isInside(inner, outer) {
  return (
    inner.x >= outer.x - TOLERANCE &&
    inner.y >= outer.y - TOLERANCE &&
    inner.x + inner.width <= outer.x + outer.width + TOLERANCE &&
    inner.y + inner.height <= outer.y + outer.height + TOLERANCE
  );
}

/** Pairs of overlapping items, except for text that lies wholly on a panel. */
function findOverlaps(items) {
  const overlaps = [];
  let openItems = [];
  for (const item of [...items].sort((a, b) => a.y - b.y)) {
    openItems = openItems.filter((other) => other.y + other.height > item.y);
    for (const other of openItems) {
      const isOnPanel = other.kind === 'rectangle' && isInside(item, other);
      if (!isOnPanel && isOverlapping(item, other)) overlaps.push([other, item]);
    }
    openItems.push(item);
  }
  return overlaps;
}

function selectDescriptionColumn(items, wording) {
  const quantityHeading = items.find((item) => item.text === wording.quantity);
  if (!quantityHeading) return [];
  const quantityRight = quantityHeading.x + quantityHeading.width;
  // The runs of a line touch each other, and the last run of a figure ends at or after quantityRight.
  const getLineRight = (index) => {
    const right = items[index].x + items[index].width;
    const next = items[index + 1];
    return next.y === items[index].y && Math.abs(next.x - right) < TOLERANCE
      ? getLineRight(index + 1)
      : right;
  };
  return items.filter(
    (item, index) =>
      item.style === TEXT_STYLES.body && getLineRight(index) < quantityRight - TOLERANCE,
  );
}

describe.each(PAPER_SIZES)('on %s paper', (paperSize) => {
  const samples = INPUTS.map((input) => createSample(input, paperSize));

  test('every description is printed once, whole and in order', () => {
    for (const { pages, lines, wording } of samples) {
      // A split row's figures sit between the parts of its description, so they are left out.
      const descriptionText = joinText(
        pages.flatMap((items) => selectDescriptionColumn(items, wording)),
      );
      const expected = lines.map((line) => line.description).join('');
      expect(removeSpaces(descriptionText).replace(/[^›]*$/, '')).toBe(removeSpaces(expected));
    }
  });

  test('nothing is outside the margins', () => {
    for (const { pages, paper } of samples) {
      const printableArea = {
        x: PAGE_MARGIN,
        y: PAGE_MARGIN,
        width: paper.width - 2 * PAGE_MARGIN,
        height: paper.height - PAGE_MARGIN - FOOTER_MARGIN,
      };
      expect(pages.flat().filter((item) => !isInside(item, printableArea))).toEqual([]);
    }
  });

  test('nothing overlaps', () => {
    for (const { pages } of samples) expect(pages.flatMap(findOverlaps)).toEqual([]);
  });

  test('no page is blank above its footer', () => {
    for (const { pages, paper } of samples) {
      const isContent = (item) => item.kind === 'text' && item.y < paper.height - PAGE_MARGIN;
      expect(pages.filter((items) => !items.some(isContent))).toEqual([]);
    }
  });

  test('every page is numbered', () => {
    for (const { pages, wording } of samples) {
      for (const [index, items] of pages.entries()) {
        expect(joinText(items)).toContain(wording.formatPageNumber(index + 1, pages.length));
      }
    }
  });

  test('every page with a row has the column headings', () => {
    for (const { pages, wording } of samples) {
      const tablePages = pages
        .map(joinText)
        .filter((text) => text.includes(START_MARKER) || text.includes(END_MARKER));
      for (const text of tablePages) expect(countOccurrences(text, wording.description)).toBe(1);
    }
  });

  test('the total shares its page with the last row', () => {
    for (const { pages } of samples) {
      const page = pages.find((items) =>
        items.some((item) => item.style === TEXT_STYLES.totalAmount),
      );
      expect(joinText(page)).toContain(END_MARKER);
    }
  });

  test('the line to sign shares its page with the text above it', () => {
    for (const { pages, wording } of samples) {
      expect(joinText(pages.at(-1)).indexOf(wording.acceptance)).toBeGreaterThan(0);
    }
  });
});
