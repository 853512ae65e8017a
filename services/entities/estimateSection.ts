import { listSections, type LineGroup } from '@/rules/lineGroups';
import { assignSortValues, planMove } from '@/rules/sortOrder';
import type { LocalStore } from '@/store/localStore';
import type { StoreTransaction } from '@/store/StoreTransaction';

import { editLines, type EstimateTarget } from './estimate';
import { getSectionLines } from './estimateLine';

async function moveAllLines(
  transaction: StoreTransaction,
  groups: LineGroup[],
  fromSectionId: string | null,
  sectionId: string | null,
): Promise<void> {
  const movedLines = assignSortValues(
    getSectionLines(groups, sectionId),
    getSectionLines(groups, fromSectionId),
  );
  for (const { id, sort } of movedLines)
    await transaction.updateRow('estimateLines', id, { sectionId, sort });
}

export interface NewSection {
  title: string;
  /** Moves the lines that are in no section into the new one. */
  includesUnsectionedLines: boolean;
}

export function addSection(
  store: LocalStore,
  target: EstimateTarget,
  { title, includesUnsectionedLines }: NewSection,
): Promise<void> {
  return editLines(store, target, async (transaction, groups) => {
    const newSections = assignSortValues(listSections(groups), [
      { estimateId: target.estimateId, title },
    ]);
    const [section] = await transaction.insertRows('estimateSections', newSections);
    if (section && includesUnsectionedLines)
      await moveAllLines(transaction, groups, null, section.id);
  });
}

export function renameSection(
  store: LocalStore,
  target: EstimateTarget,
  sectionId: string,
  title: string,
): Promise<void> {
  return editLines(store, target, (transaction) =>
    transaction.updateRow('estimateSections', sectionId, { title }),
  );
}

/** Moves a section, with its lines, to `index` among the sections. */
export function moveSection(
  store: LocalStore,
  target: EstimateTarget,
  sectionId: string,
  index: number,
): Promise<void> {
  return editLines(store, target, async (transaction, groups) => {
    for (const { id, sort } of planMove(listSections(groups), sectionId, index)) {
      await transaction.updateRow('estimateSections', id, { sort });
    }
  });
}

/** Kept lines stay where they are in the list, so they join the section above. */
export function deleteSection(
  store: LocalStore,
  target: EstimateTarget,
  sectionId: string,
  lineAction: 'keep' | 'delete',
): Promise<void> {
  return editLines(store, target, async (transaction, groups) => {
    await transaction.requireRow('estimateSections', sectionId);
    if (lineAction === 'keep') {
      const groupIndex = groups.findIndex((group) => group.section?.id === sectionId);
      await moveAllLines(
        transaction,
        groups,
        sectionId,
        groups[groupIndex - 1]?.section?.id ?? null,
      );
    } else {
      for (const line of getSectionLines(groups, sectionId))
        await transaction.deleteRow('estimateLines', line.id);
    }
    await transaction.deleteRow('estimateSections', sectionId);
  });
}
