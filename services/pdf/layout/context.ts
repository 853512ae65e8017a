import type { EstimateDocument } from '@/models/estimateDocument';
import type { Totals } from '@/rules/totals';

import type { DocumentLocale } from '../documentLocale';
import type { Column, Typesetter } from '../text/typesetter';

export interface LayoutContext {
  document: EstimateDocument;
  totals: Totals;
  locale: DocumentLocale;
  typesetter: Typesetter;
  /** The area between the left and right margins. */
  content: Column;
  /** The estimate number with its revision. */
  reference: string;
}
