import { create as parseFont } from 'fontkit';
import PDFDocument from 'pdfkit';
import { toBlob } from 'pdfkit/output';

import { flattenImage, rasterizeText } from '@/device/canvas';
import { CSS_FONT_WEIGHTS, FONT_WEIGHTS, type DocumentFonts } from '@/device/documentFonts/types';
import { memoizeByIdentity } from '@/utils/memoize';

import type { DocumentLayout, ImageItem, RectangleItem, TextItem } from '../types';
import { getBaselineY } from './baseline';

const TEXT_OPTIONS = { lineBreak: false, baseline: 'alphabetic' } as const;

// Decoding a font's tables takes longer than painting a page, so documents share the parsed fonts.
const getParsedFont = memoizeByIdentity((bytes: Uint8Array) => parseFont(bytes));

function paintText(pdf: PDFKit.PDFDocument, item: TextItem): void {
  const { text, style } = item;
  pdf.font(style.weight, style.fontSize).fillColor(style.color);
  const x = item.align === 'left' ? item.x : item.x + item.width - pdf.widthOfString(text);
  pdf.text(text, x, getBaselineY(item), TEXT_OPTIONS);
}

/** Paints a run that the font lacks as a picture, marked with its text for search and copying. */
function paintFallbackText(pdf: PDFKit.PDFDocument, item: TextItem): void {
  const { x, y, width, height, text, style, direction } = item;
  const baselineY = getBaselineY(item);
  const picture = rasterizeText({
    text,
    direction,
    font: `${CSS_FONT_WEIGHTS[style.weight]} ${style.fontSize}px sans-serif`,
    color: style.color,
    width,
    height,
    baselineY: baselineY - y,
  });
  pdf.image(picture, x, y, { width, height });

  // Readers apply ActualText only to glyphs, so the span holds one space as wide as the picture.
  pdf.font(style.weight, style.fontSize).save();
  pdf.scale(width / pdf.widthOfString(' '), 1, { origin: [x, baselineY] });
  pdf.markContent('Span', { actual: text }).text(' ', x, baselineY, TEXT_OPTIONS);
  pdf.endMarkedContent().restore();
}

function paintRectangle(pdf: PDFKit.PDFDocument, item: RectangleItem): void {
  const { x, y, width, height, radius } = item;
  if (radius > 0) pdf.roundedRect(x, y, width, height, radius);
  else pdf.rect(x, y, width, height);
  pdf.fill(item.color);
}

async function paintImage(pdf: PDFKit.PDFDocument, item: ImageItem): Promise<void> {
  const { x, y, width, height } = item;
  pdf.image(await flattenImage(item.dataUri, width, height), x, y, { width, height });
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
  for (const weight of FONT_WEIGHTS) pdf.registerFont(weight, getParsedFont(fonts[weight].bytes));

  for (const items of layout.pages) {
    pdf.addPage({ size: [layout.paper.width, layout.paper.height], margin: 0 });
    for (const item of items) {
      if (item.kind === 'image') await paintImage(pdf, item);
      else if (item.kind === 'rectangle') paintRectangle(pdf, item);
      else if (item.isFallback) paintFallbackText(pdf, item);
      else paintText(pdf, item);
    }
  }
  pdf.end();
  return blob;
}
