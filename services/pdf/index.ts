import type { PdfFile } from '@/device/share';
import type { EstimateDocument } from '@/models/estimateDocument';

import { createPdfFileName } from './fileName';
import { loadFonts } from './fonts';
import { layoutDocument } from './layout';
import { paintPreviewHtml } from './paint/html';
import type { DocumentLogo } from './types';
import { preparePdfWriter, writePdfFile } from './writePdfFile';

// In the browser this module includes pdfkit, so reach it only through import().

export type { DocumentLogo, PdfFile };

/** Loads all that a PDF needs, so that one can be made later with no network. */
export async function preparePdfEngine(): Promise<void> {
  const { fonts } = await loadFonts();
  await preparePdfWriter(fonts);
}

/** A self-contained page for a WebView with scripts off or a sandboxed iframe. */
export async function renderPreviewHtml(
  document: EstimateDocument,
  logo: DocumentLogo | null,
): Promise<string> {
  const { fonts, metrics } = await loadFonts();
  return paintPreviewHtml(layoutDocument(document, logo, metrics), fonts);
}

export async function createPdfFile(
  document: EstimateDocument,
  logo: DocumentLogo | null,
): Promise<PdfFile> {
  const { fonts, metrics } = await loadFonts();
  return writePdfFile(layoutDocument(document, logo, metrics), fonts, createPdfFileName(document));
}
