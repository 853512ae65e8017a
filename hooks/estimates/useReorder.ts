import { useLocalStore } from '@/context/localStore';
import { useStableHandlers } from '@/hooks/core/useStableHandlers';
import { resolveLinePosition, type OutlineItem } from '@/rules/outline';
import type { EstimateTarget } from '@/services/entities/estimate';
import { moveLine } from '@/services/entities/estimateLine';
import { moveSection } from '@/services/entities/estimateSection';

/** Indexes are into the outline. A move past either end does nothing. */
interface ReorderActions {
  moveLineTo: (fromIndex: number, toIndex: number) => Promise<void>;
  /** Moves a line past one row, or a section with its lines past one section. */
  moveOneStep: (index: number, direction: -1 | 1) => Promise<void>;
}

export function useReorder(target: EstimateTarget, outline: OutlineItem[]): ReorderActions {
  const store = useLocalStore();

  async function moveLineTo(fromIndex: number, toIndex: number): Promise<void> {
    const item = outline[fromIndex];
    if (item?.kind !== 'line' || !outline[toIndex]) return;
    await moveLine(store, target, item.id, resolveLinePosition(outline, item.id, toIndex));
  }

  return useStableHandlers<ReorderActions>({
    moveLineTo,
    async moveOneStep(index, direction) {
      const item = outline[index];
      if (item?.kind !== 'section') return moveLineTo(index, index + direction);
      const sections = outline.filter(({ kind }) => kind === 'section');
      const sectionIndex = sections.indexOf(item) + direction;
      if (sections[sectionIndex]) await moveSection(store, target, item.id, sectionIndex);
    },
  });
}
