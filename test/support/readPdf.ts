export interface PdfImage {
  width: number;
  height: number;
  channels: number;
  /** Decoded pixels, row by row. */
  data: Uint8ClampedArray;
}

export interface PdfPage {
  width: number;
  height: number;
  /** In painting order, with every run of white space as one space. */
  text: string;
  images: PdfImage[];
}

/** Reads a PDF with pdf.js. For Playwright tests: Jest cannot load the reader's ES modules. */
export async function readPdf(bytes: Uint8Array): Promise<{ text: string; pages: PdfPage[] }> {
  const { extractImages, getDocumentProxy } = await import('unpdf');
  // pdf.js takes ownership of the buffer, so it gets a copy.
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const pages: PdfPage[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const { width, height } = page.getViewport({ scale: 1 });
    const { items } = await page.getTextContent({ disableNormalization: true });
    const text = items.map((item) => item.str + (item.hasEOL ? ' ' : '')).join('');
    const images = await extractImages(pdf, pageNumber);
    pages.push({ width, height, text: text.replace(/\s+/g, ' ').trim(), images });
  }
  return { text: pages.map((page) => page.text).join(' '), pages };
}
