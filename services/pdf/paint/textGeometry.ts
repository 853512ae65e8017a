import type { TextItem } from '../types';

/** A fixed fraction of the line height, so that different font sizes on one row line up. */
const BASELINE_RATIO = 0.76;

export function getBaselineY(item: TextItem): number {
  return item.y + item.height * BASELINE_RATIO;
}

/** A word in a system font is stretched to its estimated width. A symbol such as ⌀ keeps its shape. */
export function canStretchText(item: TextItem): boolean {
  return /\p{L}/u.test(item.text);
}
