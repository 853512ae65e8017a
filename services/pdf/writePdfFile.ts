import type { DocumentFonts } from '@/device/documentFonts/types';
import { printHtmlToFile } from '@/device/print';
import type { PdfFile } from '@/device/share';

import { paintPrintHtml } from './paint/html';
import type { DocumentLayout } from './types';

/** The system's web view prints the file, and needs no preparation. */
export async function preparePdfWriter(_fonts: DocumentFonts): Promise<void> {}

export function writePdfFile(
  layout: DocumentLayout,
  fonts: DocumentFonts,
  fileName: string,
): Promise<PdfFile> {
  return printHtmlToFile(paintPrintHtml(layout, fonts), layout.paper, fileName);
}
