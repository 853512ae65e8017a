import type { EstimateDocument } from '@/models/estimateDocument';

import { createDocumentLocale } from './documentLocale';
import { splitGraphemes } from './text/measure';

// Reserved by a file system or in a file URI, or invisible.
const UNSAFE_CHARACTERS = /[\\/:*?"<>|%#[\]{}^`\s\p{Cc}\p{Cf}]+/gu;
const OUTER_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;
/** File systems allow 255 bytes. The rest is left for the extension and a suffix like " (2)". */
const MAX_STEM_BYTES = 200;

function truncateToBytes(text: string, maxBytes: number): string {
  const encoder = new TextEncoder();
  let truncated = '';
  for (const grapheme of splitGraphemes(text)) {
    if (encoder.encode(truncated + grapheme).length > maxBytes) break;
    truncated += grapheme;
  }
  return truncated;
}

/** For example "EST-0007 Rev 2 Łucja Żółć.pdf". */
export function createPdfFileName(document: EstimateDocument): string {
  const { revisionLabel } = createDocumentLocale(document);
  const label = `${document.number} ${revisionLabel} ${document.job.customerName}`;
  const stem = label.normalize('NFC').replace(UNSAFE_CHARACTERS, ' ');
  return `${truncateToBytes(stem, MAX_STEM_BYTES).replace(OUTER_DOTS_AND_SPACES, '')}.pdf`;
}
