import { useDialog } from '@/context/dialog';
import { showUndoToast } from '@/hooks/core/toast';
import { createDocumentSnapshot } from '@/services/entities/estimateDocument';
import {
  clearCustomerDecision,
  markEstimateNotSent,
  markEstimateSent,
  recordCustomerDecision,
  revertStatusChange,
  type StatusChange,
} from '@/services/entities/estimateStatus';
import { setJobStatus } from '@/services/entities/jobStatus';
import { selectStatusById } from '@/store/estimateSelectors';
import type { LocalStore } from '@/store/localStore';
import { selectRow } from '@/store/selectors';

import type { Editor } from './useEditor';

type StatusActions = Record<
  'markSent' | 'markNotSent' | 'markAccepted' | 'markRejected' | 'markUndecided',
  () => Promise<void>
>;

export function announceStatusChange(
  store: LocalStore,
  message: string,
  change: StatusChange,
): void {
  showUndoToast(message, () => revertStatusChange(store, change));
}

export function useStatusActions({ store, estimateId, jobId }: Editor): StatusActions {
  const dialog = useDialog();

  async function offerPlanning(): Promise<void> {
    const job = selectRow(store.state.getState(), 'jobs', jobId);
    if (job?.stage !== 'quotation' && !job?.notWon) return;
    const shouldPlan = await dialog.askConfirmation({
      title: 'Move the job to Planned?',
      message: `The estimate for “${job.title}” is accepted.`,
      confirmLabel: 'Move to Planned',
      cancelLabel: 'Not now',
    });
    if (shouldPlan) await setJobStatus(store, jobId, 'planned');
  }

  return {
    async markSent() {
      const snapshot = await createDocumentSnapshot(store, estimateId);
      announceStatusChange(store, 'Marked as sent', await markEstimateSent(store, snapshot));
    },
    async markNotSent() {
      const change = await markEstimateNotSent(store, estimateId);
      const isStillSent = selectStatusById(store.state.getState(), estimateId) === 'sent';
      announceStatusChange(
        store,
        isStillSent ? 'Repeat removed. It was also sent earlier.' : 'Marked as not sent',
        change,
      );
    },
    async markAccepted() {
      await recordCustomerDecision(store, estimateId, 'accepted');
      await offerPlanning();
    },
    markRejected: () => recordCustomerDecision(store, estimateId, 'rejected'),
    markUndecided: () => clearCustomerDecision(store, estimateId),
  };
}
