import type { TextItem } from '../types';

/** A fixed fraction of the line height, so that different font sizes on one row line up. */
const BASELINE_RATIO = 0.76;

export function getBaselineY(item: TextItem): number {
  return item.y + item.height * BASELINE_RATIO;
}
