import { useMemo } from 'react';

import { useLocalStore } from '@/context/localStore';
import type { EstimateTarget } from '@/services/entities/estimate';
import { listSections, type LineGroup } from '@/rules/lineGroups';
import { createOutline, resolveLinePosition, type OutlineItem } from '@/rules/outline';
import { moveLine } from '@/services/entities/estimateLine';
import { moveSection } from '@/services/entities/estimateSection';

export type Direction = -1 | 1;

export interface Reorder {
  outline: OutlineItem[];
  /** Both indexes are into `outline`. */
  moveLineTo: (fromIndex: number, toIndex: number) => Promise<void>;
  /** Returns the action that moves a row one step, or null at the end of the list. */
  getStepAction: (
    item: OutlineItem,
    outlineIndex: number,
    direction: Direction,
  ) => (() => Promise<void>) | null;
}

export function useReorder({ estimateId, jobId }: EstimateTarget, groups: LineGroup[]): Reorder {
  const store = useLocalStore();
  return useMemo(() => {
    const target = { estimateId, jobId };
    const outline = createOutline(groups);
    const sections = listSections(groups);

    async function moveLineTo(fromIndex: number, toIndex: number): Promise<void> {
      const item = outline[fromIndex];
      if (item?.kind !== 'line') return;
      await moveLine(store, target, item.id, resolveLinePosition(outline, item.id, toIndex));
    }

    return {
      outline,
      moveLineTo,
      getStepAction(item, outlineIndex, direction) {
        if (item.kind === 'line') {
          const index = outlineIndex + direction;
          return outline[index] ? () => moveLineTo(outlineIndex, index) : null;
        }
        const index = sections.indexOf(item.section) + direction;
        return sections[index] ? () => moveSection(store, target, item.id, index) : null;
      },
    };
  }, [store, estimateId, jobId, groups]);
}
