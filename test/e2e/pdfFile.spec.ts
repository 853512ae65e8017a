import sharp from 'sharp';

import { layoutDocument } from '@/services/pdf/layout';
import { paintPrintHtml } from '@/services/pdf/paint/html';
import { FONT_METRICS, FONTS } from '@/test/support/documentFonts';
import { buildDocument, buildDocumentLine, buildDocumentLines } from '@/test/support/documents';
import {
  createNoiseLogo,
  createPdfInPage,
  createTransparentLogo,
  loadPdfEngine,
} from '@/test/support/pdfEngine';
import { readPdf } from '@/test/support/readPdf';

import { expect, test } from './support/fixtures';

function buildDocumentWith(descriptions) {
  return buildDocument({
    lines: descriptions.map((description) => buildDocumentLine({ description })),
  });
}

function getPixel({ data, width, channels }, x, y) {
  const offset = (Math.floor(y) * width + Math.floor(x)) * channels;
  return [...data.subarray(offset, offset + 3)];
}

async function showPreview(page, document) {
  await page.setContent(
    await page.evaluate((input) => pdfEngine.renderPreviewHtml(input, null), document),
  );
  await page.evaluate(() => window.document.fonts.ready);
}

test.beforeEach(({ page }) => loadPdfEngine(page));

test('text reads back from the file as typed', async ({ page }) => {
  const descriptions = [
    'Oak & Ash',
    '3/4" pipe <2 m',
    'Łucja Żółć',
    'Плитка 12 m²',
    'Πλακάκια μπάνιου',
    'Gạch ốp tường',
    '₹ ₦ ₺ zł',
    'Office floor finish',
  ];
  const { text } = await readPdf(await createPdfInPage(page, buildDocumentWith(descriptions)));
  for (const description of descriptions) expect(text).toContain(`${description} Labor`);
});

test('a letter reads back after an earlier file used it only inside an accented one', async ({
  page,
}) => {
  await createPdfInPage(page, buildDocumentWith(['Ż Й ά']));
  const { text } = await readPdf(await createPdfInPage(page, buildDocumentWith(['Z И α'])));
  expect(text).toContain('Z И α');
});

test('Arabic, Hebrew, Chinese and ⌀ are drawn', async ({ page }) => {
  const document = buildDocumentWith(['تركيب بلاط', 'התקנת אריחים', '浴室瓷砖', 'Pipe ⌀15']);
  const [{ images }] = (await readPdf(await createPdfInPage(page, document))).pages;

  expect(images).toHaveLength(4);
  for (const { data } of images) {
    expect(data.filter((value) => value < 128).length / data.length).toBeGreaterThan(0.02);
  }
});

test('a transparent logo is flattened on white', async ({ page }) => {
  const bytes = await createPdfInPage(page, buildDocument(), await createTransparentLogo(600, 200));
  const [logo] = (await readPdf(bytes)).pages[0].images;
  const [red, , blue] = getPixel(logo, logo.width / 2, logo.height / 2);

  expect(logo.width / logo.height).toBeCloseTo(3, 1);
  expect(getPixel(logo, 0, 0)).toEqual([255, 255, 255]);
  expect(red - blue).toBeGreaterThan(190);
});

test('60 lines with a photographic logo take under 150 KB', async ({ page }) => {
  const document = buildDocument({ lines: buildDocumentLines(60) });
  const bytes = await createPdfInPage(page, document, await createNoiseLogo('png'));
  expect(bytes.length).toBeLessThan(150_000);
});

test('hidden line prices are nowhere in the file', async ({ page }) => {
  const document = buildDocument({ lines: buildDocumentLines(2), hideLinePrices: true });
  const { text } = await readPdf(await createPdfInPage(page, document));
  expect(text.match(/\d+\.\d\d/g)).toEqual(['123.50', '123.50']);
});

for (const [paperSize, documentLanguage, currency] of [
  ['A4', 'pl', 'PLN'],
  ['Letter', 'en-US', 'USD'],
]) {
  test(`the phone's HTML prints on ${paperSize} with the browser file's pages and text`, async ({
    page,
  }) => {
    const lines = buildDocumentLines(70);
    const document = buildDocument({
      currency,
      settings: { paperSize, documentLanguage },
      groups: [
        { title: 'Demolition', lines: lines.slice(0, 30) },
        { title: 'Tiling', lines: lines.slice(30) },
      ],
      pricing: { discountPct: 5000, taxPct: 23_000, taxMaterialsOnly: true, depositPct: 30_000 },
      terms: 'The balance is due within 14 days of completion. '.repeat(100).trim(),
      showFreePlanFooter: true,
    });
    const logo = await createTransparentLogo(600, 600);
    const browserFile = await readPdf(await createPdfInPage(page, document, logo));

    await page.setContent(paintPrintHtml(layoutDocument(document, logo, FONT_METRICS), FONTS));
    const phoneFile = await readPdf(await page.pdf({ preferCSSPageSize: true }));

    expect(browserFile.pages.length).toBeGreaterThan(4);
    expect(phoneFile.pages.map(({ text }) => text)).toEqual(
      browserFile.pages.map(({ text }) => text),
    );
    expect(phoneFile.pages[0].height).toBeCloseTo(browserFile.pages[0].height, 0);
    expect(phoneFile.pages[0].images).toHaveLength(1);
  });
}

for (const width of [320, 820]) {
  test(`preview sheets fill a viewport ${width} px wide`, async ({ page }) => {
    await page.setViewportSize({ width, height: 700 });
    await showPreview(page, buildDocument());
    const sheet = await page.locator('svg').boundingBox();

    expect(sheet).toMatchObject({ x: 12, width: width - 24 });
    expect(sheet.height / sheet.width).toBeCloseTo(842 / 595);
  });
}

test('preview sheets are white on a transparent background', async ({ page }) => {
  await showPreview(page, buildDocument());
  const screenshot = await page.screenshot({ omitBackground: true });
  const { data, info } = await sharp(screenshot).raw().toBuffer({ resolveWithObject: true });
  const [, , , cornerAlpha] = data;

  expect(cornerAlpha).toBe(0);
  expect(getPixel({ data, ...info }, 20, 20)).toEqual([255, 255, 255]);
});

test('the layout measures text as wide as the browser draws it', async ({ page }) => {
  const document = buildDocument({
    lines: buildDocumentLines(5),
    note: 'Łucja Żółć, Плитка 12 m²',
  });
  await showPreview(page, document);
  const drawnWidths = await page
    .locator('text')
    .evaluateAll((elements) => elements.map((element) => element.getComputedTextLength()));
  const items = layoutDocument(document, null, FONT_METRICS).pages[0].filter(
    (item) => item.kind === 'text',
  );

  expect(drawnWidths).toHaveLength(items.length);
  for (const [index, item] of items.entries()) {
    expect(drawnWidths[index], item.text).toBeLessThan(item.width + 0.5);
    expect(drawnWidths[index], item.text).toBeGreaterThan(item.width * 0.95);
  }
});
