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

/** This stores a new estimate too, so that the line can be found again after a restart. */
export function markLineUnfinished(
  store: LocalStore,
  target: EstimateTarget,
  line: LineFormTarget,
): Promise<void> {
  return editEstimate(store, target, (transaction) =>
    transaction.setLocalValue(defineUnfinishedLine(target.estimateId), line),
  );
}

export function clearUnfinishedLine(store: LocalStore, estimateId: string): Promise<void> {
  return store.commit(async (transaction) => {
    await transaction.clearLocalValue(defineUnfinishedLine(estimateId));
    await transaction.clearLocalValue(defineDraft(getLineDraftKey(estimateId)));
  });
}
