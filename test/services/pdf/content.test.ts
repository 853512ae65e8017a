import { MAX_PERCENT, MAX_PRICE, MAX_QUANTITY } from '@/models/fields';
import { layoutDocument } from '@/services/pdf/layout';
import { paintPreviewHtml } from '@/services/pdf/paint/html';
import { FONT_METRICS, FONTS } from '@/test/support/documentFonts';
import { buildDocument, buildDocumentLine, buildDocumentLines } from '@/test/support/documents';
import { readDocumentHtml } from '@/test/support/readDocumentHtml';

const LABOR = buildDocumentLine();
const MATERIAL = buildDocumentLine({
  type: 'material',
  description: 'Grout',
  unit: 'bag',
  qty: 3000,
  unitPrice: 1250,
});
const OPTIONAL = buildDocumentLine({
  description: 'Heated floor',
  qty: 2000,
  unitPrice: 7777,
  optional: true,
});

const layoutEstimate = (overrides, logo = null) =>
  layoutDocument(buildDocument(overrides), logo, FONT_METRICS);
const renderHtml = (overrides) => paintPreviewHtml(layoutEstimate(overrides), FONTS);
const renderPages = (overrides) => readDocumentHtml(renderHtml(overrides)).pages;
const renderText = (overrides) => renderPages(overrides).join(' ');

describe('details', () => {
  test('a minimal estimate has no empty label and no zero row', () => {
    expect(renderText({})).toBe(
      'Oak & Ash Estimate EST-0007 Issue date Jan 7, 2027 ' +
        'Prepared for Ada Stone Job Bathroom renovation Total amount $360.00 ' +
        '# Description Qty Unit price Amount 1 Lay floor tiles Labor 8 h $45.00 $360.00 ' +
        'Total $360.00 Accepted by the customer Signature Date EST-0007 · Page 1 of 1',
    );
  });

  test.each([
    ['Valid until Feb 6, 2027', { validUntil: '2027-02-06' }],
    ['Estimate EST-0007 · Rev 2', { revision: 2 }],
    [
      'Oak & Ash 4 Dock Road 555 0142 · oak@example.com Tax ID 12-345',
      {
        company: {
          address: '4 Dock Road',
          phone: '555 0142',
          email: 'oak@example.com',
          taxId: '12-345',
        },
      },
    ],
    [
      'Ada Stone 2 Quay Street Tax ID 98-765',
      { job: { billingAddress: '2 Quay Street', customerTaxId: '98-765' } },
    ],
    ['Bathroom renovation 14 Mill Lane', { job: { siteAddress: '14 Mill Lane' } }],
    ['Note Start in March. Terms Net 14.', { note: 'Start in March.', terms: 'Net 14.' }],
    ['Made with the free plan', { showFreePlanFooter: true }],
    ['Quote EST-0007', { settings: { documentTitle: 'quote' } }],
    [
      'Proposal EST-0007',
      { settings: { documentTitle: 'custom', customDocumentTitle: 'Proposal' } },
    ],
    ['Estimate EST-0007', { settings: { documentTitle: 'custom', customDocumentTitle: '' } }],
    [
      'HST 13% $46.80',
      { settings: { taxLabel: 'custom', customTaxLabel: 'HST' }, pricing: { taxPct: 13_000 } },
    ],
  ])('prints "%s"', (expected, overrides) => {
    expect(renderText(overrides)).toContain(expected);
  });

  test('markup in any field stays text', () => {
    const markup = '</title><b a="&amp;">';
    const html = renderHtml({ number: markup, company: { name: markup }, note: markup });
    expect(html.includes('<b ')).toBe(false);
    expect(readDocumentHtml(html).text).toContain(`Note ${markup}`);
  });

  test.each([
    [600, 40],
    [600, 200],
    [600, 600],
    [100, 600],
  ])('a %i×%i logo keeps its proportions', (width, height) => {
    const [image] = layoutEstimate({}, { dataUri: '', width, height }).pages[0];
    expect(image.width / image.height).toBeCloseTo(width / height);
  });
});

describe('figures', () => {
  test('subtotals, discount, tax, deposit and balance', () => {
    const pricing = { discountPct: 10_000, taxPct: 20_000, depositPct: 30_000 };
    expect(renderText({ lines: [LABOR, MATERIAL], pricing })).toContain(
      'Labor $360.00 Material $37.50 Subtotal $397.50 Discount 10% −$39.75 Tax 20% $71.55 ' +
        'Total $429.30 Deposit 30% $128.79 Balance $300.51',
    );
  });

  test('a fixed discount or deposit shows no percentage', () => {
    const pricing = {
      discountPct: 10_000,
      discountAmount: 6000,
      depositPct: 5000,
      depositAmount: 10_000,
    };
    expect(renderText({ pricing })).toContain(
      'Discount −$60.00 Total $300.00 Deposit $100.00 Balance $200.00',
    );
  });

  test('with several rates, each line has its rate and each rate its tax', () => {
    const text = renderText({
      lines: [LABOR, { ...MATERIAL, taxPct: 5000 }],
      pricing: { taxPct: 20_000 },
    });
    expect(text).toContain('$45.00 20% $360.00 2 Grout Material 3 bag $12.50 5% $37.50');
    expect(text).toContain('Tax 20% on $360.00 $72.00 Tax 5% on $37.50 $1.88 Total $471.38');
  });

  test('untaxed labor has no tax row', () => {
    const text = renderText({
      lines: [LABOR, MATERIAL],
      pricing: { taxPct: 8000, taxMaterialsOnly: true },
    });
    expect(text).toContain('Subtotal $397.50 Tax 8% on $37.50 $3.00 Total $400.50');
  });

  test('an optional line shows its price and is in no total', () => {
    expect(renderText({ groups: [{ title: 'Tiling', lines: [LABOR, OPTIONAL] }] })).toContain(
      'Optional, not included in the total 2 h $77.77 $155.54 Subtotal · Tiling $360.00 Total $360.00',
    );
  });

  test('an empty section is left out', () => {
    const groups = [
      { title: '', lines: [LABOR] },
      { title: 'Demolition', lines: [] },
    ];
    expect(renderText({ groups })).toBe(renderText({ lines: [LABOR] }));
  });

  test('hidden line prices leave only section totals', () => {
    const html = renderHtml({
      hideLinePrices: true,
      groups: [{ title: 'Tiling', lines: [LABOR, MATERIAL, OPTIONAL] }],
      pricing: { taxPct: 8000, taxMaterialsOnly: true },
    });
    expect(new Set(html.match(/\$[\d.]+/g))).toEqual(new Set(['$397.50', '$3.00', '$400.50']));
  });

  test('the largest total is exact and on one line', () => {
    const lines = Array(10).fill(buildDocumentLine({ qty: MAX_QUANTITY, unitPrice: MAX_PRICE }));
    const items = layoutEstimate({ lines, pricing: { taxPct: MAX_PERCENT } }).pages.flat();
    expect(items.filter((item) => item.text === '$19,999,799,980,000.20')).toHaveLength(2);
  });
});

describe('languages', () => {
  const lines = [buildDocumentLine({ qty: 1000, unitPrice: 12_345_678 })];

  test.each([
    ['en-US', 'Estimate EST-0007 Issue date Jan 7, 2027', 'VAT 5.5%'],
    ['en-GB', 'Estimate EST-0007 Issue date 7 Jan 2027', 'VAT 5.5%'],
    ['de', 'Kostenvoranschlag EST-0007 Datum 07.01.2027', 'MwSt. 5,5 %'],
    ['es', 'Presupuesto EST-0007 Fecha de emisión 07/01/2027', 'IVA 5,5 %'],
    ['fr', 'Devis EST-0007 Date d’émission 07/01/2027', 'TVA 5,5 %'],
    ['pl', 'Kosztorys EST-0007 Data wystawienia 07.01.2027', 'VAT 5,5%'],
  ])('%s has its title, date and tax', (documentLanguage, heading, tax) => {
    const text = renderText({
      currency: 'EUR',
      settings: { documentLanguage, taxLabel: 'vat' },
      pricing: { taxPct: 5500 },
    });
    expect(text).toContain(heading);
    expect(text).toContain(tax);
  });

  test.each([
    ['en-US', 'USD', 'Total $123,456.78'],
    ['en-US', 'CAD', 'Total (CAD) $123,456.78'],
    ['en-GB', 'GBP', 'Total £123,456.78'],
    ['en-GB', 'INR', 'Total ₹1,23,456.78'],
    ['de', 'EUR', 'Gesamtbetrag 123.456,78 €'],
    ['es', 'EUR', 'Total 123.456,78 €'],
    ['es', 'MXN', 'Total (MXN) $123,456.78'],
    ['fr', 'CAD', 'Total (CAD) 123 456,78 $'],
    ['pl', 'PLN', 'Razem 123 456,78 zł'],
  ])('%s prints %s as "%s"', (documentLanguage, currency, expected) => {
    expect(renderText({ lines, currency, settings: { documentLanguage } })).toContain(expected);
  });
});

describe('page breaks', () => {
  const buildTallLine = (lineCount) =>
    buildDocumentLine({ description: `Start\n${'text\n'.repeat(lineCount - 2)}Finish` });

  test('a row that fits a page is never split', () => {
    for (let lineCount = 2; lineCount <= 52; lineCount++) {
      const { pages } = layoutEstimate({ lines: [LABOR, buildTallLine(lineCount), LABOR] });
      const findPage = (text) =>
        pages.findIndex((items) => items.some((item) => item.text === text));
      expect(findPage('Finish')).toBe(findPage('Start'));
    }
  });

  test('a row taller than a page starts on the current page', () => {
    const pages = renderPages({ lines: [buildTallLine(80), LABOR] });
    expect(pages[0]).toContain('Start');
    expect(pages[1]).toContain('Finish');
  });

  test('a section repeats its title on the next page', () => {
    const pages = renderPages({ groups: [{ title: 'Tiling', lines: buildDocumentLines(20) }] });
    expect(pages[1]).toMatch(/^# Description Qty Unit price Amount Tiling \(continued\)/);
  });
});
