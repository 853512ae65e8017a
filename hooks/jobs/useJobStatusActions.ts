import { useDialog } from '@/context/dialog';
import { useLocalStore } from '@/context/localStore';
import { showUndoToast } from '@/hooks/core/toast';
import { useErrorReporter } from '@/hooks/core/useErrorReporter';
import { useMenu } from '@/hooks/core/useMenu';
import type { Job } from '@/models/job';
import {
  getJobStatus,
  isJobArchived,
  JOB_STATUS_LABELS,
  JOB_STATUSES,
  type JobStatus,
} from '@/rules/jobStages';
import { listJobTools } from '@/services/entities/jobs';
import {
  moveJobToNextStage,
  returnJobTools,
  setJobStatus,
  undoJobArchiving,
  type JobChange,
} from '@/services/entities/jobStatus';
import { formatCount } from '@/utils/formatCount';

interface JobStatusActions {
  /** Returns at once, so that a button does not ignore a second tap while the first is saved. */
  moveToNextStage: () => void;
  changeStatus: (status: JobStatus) => Promise<void>;
  showStageMenu: () => Promise<void>;
}

export function useJobStatusActions(job: Job): JobStatusActions {
  const store = useLocalStore();
  const dialog = useDialog();
  const showMenu = useMenu();
  const reportError = useErrorReporter();

  /** Resolves to the ids of the tools that were returned. */
  async function offerToolReturn(): Promise<string[]> {
    const toolCount = listJobTools(store, job.id).length;
    if (toolCount === 0) return [];
    const shouldReturn = await dialog.askConfirmation({
      title: `Return ${formatCount(toolCount, 'tool')} to Available?`,
      message: `${toolCount === 1 ? 'It is' : 'They are'} still assigned to this job.`,
      confirmLabel: 'Return',
      cancelLabel: 'Keep assigned',
    });
    return shouldReturn ? returnJobTools(store, job.id) : [];
  }

  async function handleChange({ previous, current }: JobChange): Promise<void> {
    if (isJobArchived(previous) || !isJobArchived(current)) return;
    const returnedToolIds = await offerToolReturn();
    showUndoToast(current.notWon ? 'Job closed as not won' : 'Job archived', () =>
      undoJobArchiving(store, previous, returnedToolIds),
    );
  }

  async function changeStatus(status: JobStatus): Promise<void> {
    await handleChange(await setJobStatus(store, job.id, status));
  }

  return {
    changeStatus,
    moveToNextStage() {
      moveJobToNextStage(store, job.id).then(handleChange).catch(reportError);
    },
    showStageMenu() {
      const items = JOB_STATUSES.filter((status) => status !== getJobStatus(job)).map((status) => ({
        label: status === 'not_won' ? 'Close as not won' : JOB_STATUS_LABELS[status],
        onPress: () => changeStatus(status),
      }));
      return showMenu('Set stage', items);
    },
  };
}
