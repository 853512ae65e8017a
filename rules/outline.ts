import type { EstimateLine } from '@/models/estimateLine';
import type { EstimateSection } from '@/models/estimateSection';
import type { Cents } from '@/models/fields';

import type { LineGroup } from './lineGroups';
import { calculateSubtotal } from './totals';

/** One row of an estimate shown as a flat list. */
export type OutlineItem =
  | { kind: 'section'; id: string; section: EstimateSection; subtotal: Cents }
  | { kind: 'line'; id: string; line: EstimateLine };

export interface LinePosition {
  sectionId: string | null;
  /** The index among the lines of that section. */
  index: number;
}

export function createOutline(groups: readonly LineGroup[]): OutlineItem[] {
  return groups.flatMap(({ section, lines }): OutlineItem[] => {
    const lineItems = lines.map((line) => ({ kind: 'line' as const, id: line.id, line }));
    if (!section) return lineItems;
    return [
      { kind: 'section', id: section.id, section, subtotal: calculateSubtotal(lines) },
      ...lineItems,
    ];
  });
}

/** Where the line `lineId` belongs once it is moved to `outlineIndex`. */
export function resolveLinePosition(
  outline: readonly OutlineItem[],
  lineId: string,
  outlineIndex: number,
): LinePosition {
  const itemsAbove = outline.filter((item) => item.id !== lineId).slice(0, outlineIndex);
  const headingIndex = itemsAbove.findLastIndex((item) => item.kind === 'section');
  return {
    sectionId: itemsAbove[headingIndex]?.id ?? null,
    index: itemsAbove.length - headingIndex - 1,
  };
}
