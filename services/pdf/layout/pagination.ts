import type { PageItem } from '../types';
import { shiftItems, type Block } from './blocks';

export interface FlowBlock extends Block {
  /** Printed above the block when it is the first with a heading on its page. */
  pageHeading?: Block;
  /** Dropped at the top of a page. */
  marginTop?: number;
  /** True for running text, which may split although it would fit on the next page. */
  isBreakable?: boolean;
}

/** A split leaves at least this much of a block on the earlier page. */
const MIN_FRAGMENT_HEIGHT = 40;
const HEIGHT_TOLERANCE = 1e-6;

/** The height that a new page has for `block`, under its heading. */
export function getEmptyPageHeight(block: FlowBlock, pageHeight: number): number {
  return pageHeight - (block.pageHeading?.height ?? 0);
}

function findSplitY(block: Block, availableHeight: number, emptyPageHeight: number): number {
  const { tailTop = block.height } = block;
  const canKeepTail = block.height - tailTop <= emptyPageHeight - MIN_FRAGMENT_HEIGHT;
  let splitY = canKeepTail ? Math.min(availableHeight, tailTop) : availableHeight;
  for (const item of block.items) {
    // A heading stays with two lines of its text, and a panel with the text on it.
    if (item.kind === 'text' && !item.style.keepWithNext) continue;
    const keptHeight = item.kind === 'text' ? 3.5 * item.height : item.height;
    if (item.y < splitY && item.y + keptHeight > splitY) splitY = item.y;
  }
  return splitY;
}

/** Returns the items that end above `splitY`, and a block of the remaining items. */
function splitBlock(block: FlowBlock, splitY: number): [PageItem[], FlowBlock] {
  const isAbove = (item: PageItem): boolean => item.y + item.height <= splitY + HEIGHT_TOLERANCE;
  const remainingItems = block.items.filter((item) => !isAbove(item));
  const offsetY = remainingItems.reduce((top, item) => Math.min(top, item.y), splitY);
  const remainder = {
    ...block,
    items: shiftItems(remainingItems, -offsetY),
    height: block.height - offsetY,
    tailTop: block.tailTop === undefined ? undefined : block.tailTop - offsetY,
  };
  return [block.items.filter(isAbove), remainder];
}

/** Distributes `blocks` over pages of `pageHeight`. Each page's content starts at y = 0. */
export function paginateBlocks(blocks: readonly FlowBlock[], pageHeight: number): PageItem[][] {
  let page: PageItem[] = [];
  const pages = [page];
  let cursorY = 0;
  let hasPageHeading = false;

  function startPage(): void {
    page = [];
    pages.push(page);
    cursorY = 0;
    hasPageHeading = false;
  }

  function getBlockTop({ marginTop = 0, pageHeading }: FlowBlock): number {
    const headingHeight = pageHeading && !hasPageHeading ? pageHeading.height : 0;
    return (cursorY > 0 ? cursorY + marginTop : 0) + headingHeight;
  }

  function placeBlock(block: FlowBlock): void {
    const top = getBlockTop(block);
    if (block.pageHeading && !hasPageHeading) {
      page.push(...shiftItems(block.pageHeading.items, top - block.pageHeading.height));
      hasPageHeading = true;
    }
    page.push(...shiftItems(block.items, top));
    cursorY = top + block.height;
  }

  for (let block of blocks) {
    const emptyPageHeight = getEmptyPageHeight(block, pageHeight);
    while (block.height > pageHeight - getBlockTop(block)) {
      const splitY = findSplitY(block, pageHeight - getBlockTop(block), emptyPageHeight);
      const maySplit = block.isBreakable || block.height > emptyPageHeight;
      if (cursorY === 0 || (maySplit && splitY >= MIN_FRAGMENT_HEIGHT)) {
        const [items, remainder] = splitBlock(block, Math.max(splitY, MIN_FRAGMENT_HEIGHT));
        placeBlock({ ...block, items });
        block = remainder;
      }
      startPage();
    }
    placeBlock(block);
  }
  return pages;
}
