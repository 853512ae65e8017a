import type { EstimateLine } from '@/models/estimateLine';
import type { EstimateSection } from '@/models/estimateSection';

export interface LineGroup {
  /** Null for the lines outside any section. */
  section: EstimateSection | null;
  lines: EstimateLine[];
}

interface Sortable {
  id: string;
  sort: number;
}

/** Ties go by id, so that every device shows the same order. */
export function compareSortOrder(a: Sortable, b: Sortable): number {
  return a.sort - b.sort || (a.id < b.id ? -1 : 1);
}

/**
 * Puts `lines` in display order. The first group always exists and holds the lines without a
 * section, including those whose section was deleted on another device.
 */
export function groupLines(
  sections: readonly EstimateSection[],
  lines: readonly EstimateLine[],
): LineGroup[] {
  const unsectioned: LineGroup = { section: null, lines: [] };
  const groupBySectionId = new Map<string | null, LineGroup>(
    [...sections].sort(compareSortOrder).map((section) => [section.id, { section, lines: [] }]),
  );
  for (const line of [...lines].sort(compareSortOrder)) {
    (groupBySectionId.get(line.sectionId) ?? unsectioned).lines.push(line);
  }
  return [unsectioned, ...groupBySectionId.values()];
}
