import type { EstimateDocument } from '@/models/estimateDocument';
import { calculateTotals } from '@/rules/totals';

import { createDocumentLocale } from '../documentLocale';
import type { FontMetrics } from '../text/fontMetrics';
import { Typesetter } from '../text/typesetter';
import type { DocumentLayout, DocumentLogo } from '../types';
import { joinColumns, padBlock, shiftItems, stackBlocks, type Block } from './blocks';
import { layoutClosing } from './closing';
import { takeLeft } from './columns';
import type { LayoutContext } from './context';
import { layoutFooter } from './footer';
import { layoutHeader } from './header';
import { paginateBlocks, type FlowBlock } from './pagination';
import { layoutParties } from './parties';
import { layoutTable } from './table';
import { BLOCK_GAP, FOOTER_GAP, PAGE_MARGIN, PAPER_DIMENSIONS } from './theme';
import { layoutTotals } from './totals';

const SUMMARY_GAP = 12;
const SIDE_CLOSING_GAP = 32;
const MIN_SIDE_CLOSING_WIDTH = 220;
const MAX_SIDE_CLOSING_HEIGHT = 180;

/** A short closing goes beside the totals, which often saves a page. A long one follows them. */
function layoutEnding(context: LayoutContext): { summary: Block; following: FlowBlock[] } {
  const { content } = context;
  const totals = layoutTotals(context);
  const sideColumn = takeLeft(content, content.width - totals.width - SIDE_CLOSING_GAP);
  if (sideColumn.width >= MIN_SIDE_CLOSING_WIDTH) {
    const closing = layoutClosing(context, sideColumn);
    if (closing.height <= MAX_SIDE_CLOSING_HEIGHT) {
      const bottomAligned = padBlock(closing, Math.max(2, totals.height - closing.height), 0);
      return { summary: joinColumns([totals, bottomAligned]), following: [] };
    }
  }
  const closing = { ...layoutClosing(context, content), marginTop: BLOCK_GAP, isBreakable: true };
  return { summary: totals, following: [closing] };
}

function layoutBlocks(context: LayoutContext, logo: DocumentLogo | null): FlowBlock[] {
  const { summary, following } = layoutEnding(context);
  const rows = layoutTable(context);
  const lastRow = rows.pop();
  if (!lastRow) throw new Error(`Estimate ${context.document.number} has no lines to lay out`);
  // The totals share a block with the last row, so they never stand alone on a page.
  rows.push({ ...lastRow, ...stackBlocks([lastRow, padBlock(summary, SUMMARY_GAP, 0)]) });
  return [
    layoutHeader(context, logo),
    layoutParties(context),
    ...rows.map((row, index) => (index === 0 ? { ...row, marginTop: BLOCK_GAP } : row)),
    ...following,
  ];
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
    reference: [document.number, locale.revisionLabel].filter(Boolean).join(' · '),
  };

  const footerTop = paper.height - PAGE_MARGIN;
  const pages = paginateBlocks(layoutBlocks(context, logo), footerTop - FOOTER_GAP - PAGE_MARGIN);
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
