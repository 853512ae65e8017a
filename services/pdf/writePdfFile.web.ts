import type { DocumentFonts } from '@/device/documentFonts/types';
import type { PdfFile } from '@/device/share.web';

import { paintPdf } from './paint/pdfkit';
import type { DocumentLayout } from './types';

export async function writePdfFile(
  layout: DocumentLayout,
  fonts: DocumentFonts,
  fileName: string,
): Promise<PdfFile> {
  const blob = await paintPdf(layout, fonts);
  return new File([blob], fileName, { type: blob.type });
}
