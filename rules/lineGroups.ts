import type { EstimateLine } from '@/models/estimateLine';
import type { EstimateSection } from '@/models/estimateSection';

import { compareSortOrder } from './sortOrder';

export interface LineGroup {
  /** Null for the lines outside any section. */
  section: EstimateSection | null;
  lines: EstimateLine[];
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

export function listSections(groups: readonly LineGroup[]): EstimateSection[] {
  return groups.flatMap((group) => group.section ?? []);
}
