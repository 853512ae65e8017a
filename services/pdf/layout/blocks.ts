import type { Column } from '../text/typesetter';
import type { PageItem } from '../types';
import { COLORS } from './theme';

/** Content that stays on one page unless it is taller than a page. Its top is at y = 0. */
export interface Block {
  items: PageItem[];
  height: number;
  /** When the block has to split, everything below this y stays together. */
  tailTop?: number;
}

const DIVIDER_THICKNESS = 0.5;
const PANEL_RADIUS = 3;

export function shiftItems(items: readonly PageItem[], offsetY: number): PageItem[] {
  return items.map((item) => ({ ...item, y: item.y + offsetY }));
}

/** Puts `blocks` one below the other. */
export function stackBlocks(blocks: readonly Block[]): Block {
  const stack: Block = { items: [], height: 0 };
  for (const block of blocks) {
    stack.items.push(...shiftItems(block.items, stack.height));
    if (block.tailTop !== undefined) stack.tailTop ??= stack.height + block.tailTop;
    stack.height += block.height;
  }
  return stack;
}

/** Aligns the tops of `blocks`, which were laid out in different columns. */
export function joinColumns(blocks: readonly Block[]): Block {
  return {
    items: blocks.flatMap((block) => block.items),
    height: Math.max(...blocks.map((block) => block.height)),
  };
}

export function createSpacer(height: number): Block {
  return { items: [], height };
}

export function padBlock(block: Block, top: number, bottom: number): Block {
  return stackBlocks([createSpacer(top), block, createSpacer(bottom)]);
}

function createRectangle(
  { x, width }: Column,
  height: number,
  color: string,
  radius: number,
): Block {
  return { items: [{ kind: 'rectangle', x, y: 0, width, height, color, radius }], height };
}

export function createDivider(column: Column, color: string = COLORS.divider): Block {
  return createRectangle(column, DIVIDER_THICKNESS, color, 0);
}

/** Puts `block` on a tinted background as wide as `column`. */
export function createPanel(block: Block, column: Column, verticalPadding: number): Block {
  const padded = padBlock(block, verticalPadding, verticalPadding);
  return joinColumns([createRectangle(column, padded.height, COLORS.tint, PANEL_RADIUS), padded]);
}
