import type { EstimateLine, LineContent } from '@/models/estimateLine';
import type { LineGroup } from '@/rules/lineGroups';
import type { LinePosition } from '@/rules/outline';
import { assignSortValues, planMove } from '@/rules/sortOrder';
import type { LocalStore } from '@/store/localStore';
import type { StoreTransaction } from '@/store/StoreTransaction';

import { editLines, type EstimateTarget } from './estimate';
import { rememberLines } from './recentLines';

export type LineFields = LineContent & Pick<EstimateLine, 'measurement' | 'sectionId'>;

export function getSectionLines(groups: LineGroup[], sectionId: string | null): EstimateLine[] {
  return (groups.find((group) => group.section?.id === sectionId) ?? groups[0])?.lines ?? [];
}

async function writeLinePosition(
  transaction: StoreTransaction,
  groups: LineGroup[],
  lineId: string,
  { sectionId, index }: LinePosition,
): Promise<void> {
  for (const { id, sort } of planMove(getSectionLines(groups, sectionId), lineId, index)) {
    await transaction.updateRow('estimateLines', id, { sectionId, sort });
  }
}

/** Appends `lines` to the section `sectionId`. */
export function addLines(
  store: LocalStore,
  target: EstimateTarget,
  sectionId: string | null,
  lines: (LineContent & Partial<Pick<EstimateLine, 'id' | 'measurement'>>)[],
): Promise<void> {
  const { estimateId } = target;
  const newLines = lines.map((line) => ({ measurement: null, ...line, estimateId, sectionId }));
  return editLines(store, target, async (transaction, groups) => {
    await transaction.insertRows(
      'estimateLines',
      assignSortValues(getSectionLines(groups, sectionId), newLines),
    );
    await rememberLines(transaction, lines);
  });
}

/** A line whose section changes goes to the end of its new section. */
export function updateLine(
  store: LocalStore,
  target: EstimateTarget,
  lineId: string,
  patch: Partial<LineFields>,
): Promise<void> {
  return editLines(store, target, async (transaction, groups) => {
    const previous = await transaction.requireRow('estimateLines', lineId);
    const line = await transaction.updateRow('estimateLines', lineId, patch);
    if (line.sectionId !== previous.sectionId) {
      const index = getSectionLines(groups, line.sectionId).length;
      await writeLinePosition(transaction, groups, lineId, { sectionId: line.sectionId, index });
    }
    await rememberLines(transaction, [line]);
  });
}

export function moveLine(
  store: LocalStore,
  target: EstimateTarget,
  lineId: string,
  position: LinePosition,
): Promise<void> {
  return editLines(store, target, (transaction, groups) =>
    writeLinePosition(transaction, groups, lineId, position),
  );
}

/** Inserts a copy directly under the line. */
export function duplicateLine(
  store: LocalStore,
  target: EstimateTarget,
  lineId: string,
): Promise<void> {
  return editLines(store, target, async (transaction, groups) => {
    const line = await transaction.requireRow('estimateLines', lineId);
    const copy = await transaction.insertRow('estimateLines', { ...line, id: undefined });
    const index = getSectionLines(groups, line.sectionId).findIndex(({ id }) => id === lineId) + 1;
    await writeLinePosition(transaction, groups, copy.id, { sectionId: line.sectionId, index });
  });
}

export function setLineDeleted(
  store: LocalStore,
  target: EstimateTarget,
  lineId: string,
  deleted: boolean,
): Promise<void> {
  return editLines(store, target, (transaction) =>
    transaction.updateRow('estimateLines', lineId, { deleted }),
  );
}
