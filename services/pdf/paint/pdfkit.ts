import PDFDocument from 'pdfkit';
import { toBlob } from 'pdfkit/output';

import { flattenImage, rasterizeText } from '@/device/canvas';
import { CSS_FONT_WEIGHTS, FONT_WEIGHTS, type DocumentFonts } from '@/device/documentFonts/types';

import type { DocumentLayout, ImageItem, PageItem, RectangleItem, TextItem } from '../types';
import { parseFont } from './embeddedFont';
import { canStretchText, getBaselineY } from './textGeometry';

const TEXT_OPTIONS = { lineBreak: false, baseline: 'alphabetic' } as const;
const PAPER_COLOR = '#FFFFFF';

function paintText(pdf: PDFKit.PDFDocument, item: TextItem): void {
  const { text, style } = item;
  pdf.font(style.weight, style.fontSize).fillColor(style.color);
  const x = item.align === 'left' ? item.x : item.x + item.width - pdf.widthOfString(text);
  pdf.text(text, x, getBaselineY(item), TEXT_OPTIONS);
}

function findBackgroundColor({ x, y }: TextItem, items: readonly PageItem[]): string {
  const panel = items
    .filter((item) => item.kind === 'rectangle')
    .find((box) => box.x < x && x < box.x + box.width && box.y < y && y < box.y + box.height);
  return panel?.color ?? PAPER_COLOR;
}

/** Makes the area of `item` searchable and copyable as its text. */
function markActualText(pdf: PDFKit.PDFDocument, item: TextItem): void {
  const baselineY = getBaselineY(item);
  // Readers apply ActualText only to glyphs, so the span holds one space as wide as the item.
  pdf.font(item.style.weight, item.style.fontSize).save();
  pdf.scale(item.width / pdf.widthOfString(' '), 1, { origin: [item.x, baselineY] });
  pdf.markContent('Span', { actual: item.text }).text(' ', item.x, baselineY, TEXT_OPTIONS);
  // Poppler positions the span with the matrix at its end, which must be the one that text() used.
  pdf.transform(1, 0, 0, -1, 0, pdf.page.height).endMarkedContent().restore();
}

/** Paints a run that the font lacks as a picture. */
function paintFallbackText(pdf: PDFKit.PDFDocument, item: TextItem, background: string): void {
  const { x, y, width, height, text, style, direction } = item;
  const picture = rasterizeText({
    width,
    height,
    background,
    text,
    direction,
    font: `${CSS_FONT_WEIGHTS[style.weight]} ${style.fontSize}px sans-serif`,
    color: style.color,
    baselineY: getBaselineY(item) - y,
    canStretch: canStretchText(item),
  });
  pdf.image(picture, x, y, { width, height });
  markActualText(pdf, item);
}

function paintRectangle(pdf: PDFKit.PDFDocument, item: RectangleItem): void {
  const { x, y, width, height, radius } = item;
  if (radius > 0) pdf.roundedRect(x, y, width, height, radius);
  else pdf.rect(x, y, width, height);
  pdf.fill(item.color);
}

async function paintImage(pdf: PDFKit.PDFDocument, item: ImageItem): Promise<void> {
  const { x, y, width, height } = item;
  const picture = await flattenImage(item.dataUri, { width, height, background: PAPER_COLOR });
  pdf.image(picture, x, y, { width, height });
}

/** Browser only. */
export async function paintPdf(layout: DocumentLayout, fonts: DocumentFonts): Promise<Blob> {
  const pdf = new PDFDocument({
    autoFirstPage: false,
    // No default font: the browser build does not include Helvetica.
    font: '',
    pdfVersion: '1.5',
    lang: layout.language,
    info: { Title: layout.title, Author: layout.author, Creator: 'Chalkbid' },
  });
  const blob = toBlob(pdf);
  for (const weight of FONT_WEIGHTS) pdf.registerFont(weight, parseFont(fonts[weight].bytes));

  for (const items of layout.pages) {
    pdf.addPage({ size: [layout.paper.width, layout.paper.height], margin: 0 });
    for (const item of items) {
      if (item.kind === 'image') await paintImage(pdf, item);
      else if (item.kind === 'rectangle') paintRectangle(pdf, item);
      else if (item.isFallback) paintFallbackText(pdf, item, findBackgroundColor(item, items));
      else paintText(pdf, item);
    }
  }
  pdf.end();
  return blob;
}
