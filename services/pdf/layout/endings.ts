import { joinColumns, padBlock, stackBlocks, type Block } from './blocks';
import { layoutClosing } from './closing';
import { takeLeft } from './columns';
import type { LayoutContext } from './context';
import { getEmptyPageHeight, type FlowBlock } from './pagination';
import { BLOCK_GAP } from './theme';
import { layoutTotals } from './totals';

const SUMMARY_GAP = 10;
const SIDE_CLOSING_GAP = 30;
const MIN_SIDE_CLOSING_WIDTH = 220;
const SHORT_CLOSING_HEIGHT = 180;
const MAX_SIDE_CLOSING_HEIGHT = 300;

/** The totals share a block with the last row, so they never stand alone on a page. */
function appendSummary(lastRow: FlowBlock, summary: Block): FlowBlock {
  return { ...lastRow, ...stackBlocks([lastRow, padBlock(summary, SUMMARY_GAP, 0)]) };
}

function layoutStackedEnding(
  context: LayoutContext,
  lastRow: FlowBlock,
  totals: Block,
): FlowBlock[] {
  const closing = layoutClosing(context, context.content);
  const isSignatureOnly = context.document.note === '' && context.document.terms === '';
  return isSignatureOnly
    ? [appendSummary(lastRow, stackBlocks([totals, padBlock(closing, BLOCK_GAP, 0)]))]
    : [appendSummary(lastRow, totals), { ...closing, marginTop: BLOCK_GAP, isBreakable: true }];
}

/**
 * The ways to arrange `lastRow`, the totals and the closing, in order of preference. A short
 * closing looks best beside the totals, and a long one below them.
 */
export function layoutEndings(
  context: LayoutContext,
  lastRow: FlowBlock,
  pageHeight: number,
): FlowBlock[][] {
  const { content } = context;
  const totals = layoutTotals(context);
  const below = layoutStackedEnding(context, lastRow, totals);

  const sideColumn = takeLeft(content, content.width - totals.width - SIDE_CLOSING_GAP);
  if (sideColumn.width < MIN_SIDE_CLOSING_WIDTH) return [below];
  const closing = layoutClosing(context, sideColumn);
  const bottomAligned = padBlock(closing, Math.max(2, totals.height - closing.height), 0);
  const beside = appendSummary(lastRow, joinColumns([totals, bottomAligned]));
  const wouldSplitRow = beside.height > getEmptyPageHeight(beside, pageHeight);
  if (wouldSplitRow || closing.height > MAX_SIDE_CLOSING_HEIGHT) return [below];

  const isShort = closing.height <= Math.max(totals.height, SHORT_CLOSING_HEIGHT);
  return isShort ? [[beside], below] : [below, [beside]];
}
