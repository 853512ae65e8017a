import type { DocumentFonts } from '@/device/documentFonts/types';
import { printHtmlToFile } from '@/device/print';
import type { PdfFile } from '@/device/share';

import { paintPrintHtml } from './paint/html';
import type { DocumentLayout } from './types';

export function writePdfFile(
  layout: DocumentLayout,
  fonts: DocumentFonts,
  fileName: string,
): Promise<PdfFile> {
  return printHtmlToFile(paintPrintHtml(layout, fonts), layout.paper, fileName);
}
