import type { LineType } from '@/models/fields';
import { defineDraft } from '@/services/drafts';
import type { LocalStore } from '@/store/localStore';
import type { LocalValue } from '@/store/localValues';

import { editEstimate, type EstimateTarget } from './estimate';

/** The line that the line form is open on. For a new line, `lineId` is not stored yet. */
export interface LineFormTarget {
  lineId: string;
  sectionId: string | null;
  type: LineType;
}

/** The key of the line form's typed text. An estimate has at most one unfinished line. */
export function getLineDraftKey(estimateId: string): string {
  return `line:${estimateId}`;
}

export function defineUnfinishedLine(estimateId: string): LocalValue<LineFormTarget | null> {
  return defineDraft<LineFormTarget>(`unfinishedLine:${estimateId}`);
}

/** Marking a line stores a new estimate too, so that the line can be found after a restart. */
export function setUnfinishedLine(
  store: LocalStore,
  target: EstimateTarget,
  line: LineFormTarget | null,
): Promise<void> {
  const unfinishedLine = defineUnfinishedLine(target.estimateId);
  return line
    ? editEstimate(store, target, (transaction) => transaction.setLocalValue(unfinishedLine, line))
    : store.commit((transaction) => transaction.clearLocalValue(unfinishedLine));
}

export function discardUnfinishedLine(store: LocalStore, estimateId: string): Promise<void> {
  return store.commit(async (transaction) => {
    await transaction.clearLocalValue(defineUnfinishedLine(estimateId));
    await transaction.clearLocalValue(defineDraft(getLineDraftKey(estimateId)));
  });
}
