import type { DocumentFonts } from '@/device/documentFonts/types';
import type { PdfFile } from '@/device/share.web';

import { parseFont } from './paint/embeddedFont';
import { paintPdf } from './paint/pdfkit';
import type { DocumentLayout } from './types';

/** Decodes the fonts' shaping tables, which would otherwise take half of the first PDF's time. */
export async function preparePdfWriter(fonts: DocumentFonts): Promise<void> {
  for (const { bytes } of Object.values(fonts)) {
    // One task for each font, so that input is handled in between.
    await new Promise((resolve) => setTimeout(resolve));
    parseFont(bytes).layout('Estimate');
  }
}

export async function writePdfFile(
  layout: DocumentLayout,
  fonts: DocumentFonts,
  fileName: string,
): Promise<PdfFile> {
  const blob = await paintPdf(layout, fonts);
  return new File([blob], fileName, { type: blob.type });
}
