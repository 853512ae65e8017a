import type { EstimateDocument } from '@/models/estimateDocument';
import { calculateTotals } from '@/rules/totals';

import { createDocumentLocale } from '../documentLocale';
import type { FontMetrics } from '../text/fontMetrics';
import { Typesetter } from '../text/typesetter';
import { removeLineBreaks } from '../text/wrap';
import type { DocumentLayout, DocumentLogo, PageItem } from '../types';
import { shiftItems } from './blocks';
import type { LayoutContext } from './context';
import { layoutEndings } from './endings';
import { layoutFooter } from './footer';
import { layoutHeader } from './header';
import { paginateBlocks } from './pagination';
import { layoutParties } from './parties';
import { layoutTable } from './table';
import { FOOTER_GAP, PAGE_MARGIN, PAPER_DIMENSIONS } from './theme';

/** Uses the ending that needs the fewest pages. */
function layoutPages(
  context: LayoutContext,
  logo: DocumentLogo | null,
  pageHeight: number,
): PageItem[][] {
  const rows = layoutTable(context);
  const lastRow = rows.pop();
  if (!lastRow) throw new Error(`Estimate ${context.document.number} has no lines to lay out`);
  const blocks = [layoutHeader(context, logo), layoutParties(context), ...rows];
  return layoutEndings(context, lastRow, pageHeight)
    .map((ending) => paginateBlocks([...blocks, ...ending], pageHeight))
    .reduce((shortest, pages) => (pages.length < shortest.length ? pages : shortest));
}

/** Turns `document`, which needs at least one line, into finished pages for either painter. */
export function layoutDocument(
  document: EstimateDocument,
  logo: DocumentLogo | null,
  metrics: FontMetrics,
): DocumentLayout {
  const paper = PAPER_DIMENSIONS[document.settings.paperSize];
  const locale = createDocumentLocale(document);
  const lines = document.groups.flatMap((group) => group.lines);
  const context: LayoutContext = {
    document,
    totals: calculateTotals(lines, document.pricing),
    locale,
    typesetter: new Typesetter(metrics),
    content: { x: PAGE_MARGIN, width: paper.width - 2 * PAGE_MARGIN, align: 'left' },
    reference: [removeLineBreaks(document.number), locale.revisionLabel]
      .filter(Boolean)
      .join(' · '),
  };

  const footerTop = paper.height - PAGE_MARGIN;
  const pages = layoutPages(context, logo, footerTop - FOOTER_GAP - PAGE_MARGIN);
  return {
    title: `${locale.title} ${context.reference}`,
    author: document.company.name,
    language: document.settings.documentLanguage,
    paper,
    pages: pages.map((items, index) => [
      ...shiftItems(items, PAGE_MARGIN),
      ...shiftItems(layoutFooter(context, index + 1, pages.length).items, footerTop),
    ]),
  };
}
