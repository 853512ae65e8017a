import { useDialog } from '@/context/dialog';
import { useLocalStore } from '@/context/localStore';
import { showToast } from '@/hooks/core/toast';
import type { Job } from '@/models/job';
import { countJobContents, deleteJob, type JobContents } from '@/services/entities/jobs';
import { formatCount } from '@/utils/formatCount';

function describeDeletion(job: Job, { estimateCount, photoCount, toolCount }: JobContents): string {
  const children = [
    estimateCount > 0 && formatCount(estimateCount, 'estimate'),
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ].filter(Boolean);
  const contents = [children.join(', '), 'customer details'].filter(Boolean).join(' and ');
  const sentences = [
    `“${job.title}” will be deleted with its ${contents}.`,
    toolCount > 0 && `${formatCount(toolCount, 'tool')} will return to Available.`,
    "This can't be undone.",
  ];
  return sentences.filter(Boolean).join(' ');
}

/**
 * Returns a function that deletes `job` after a confirmation. `closeScreen` runs before the write,
 * so that the job's screen does not report it missing while it closes.
 */
export function useJobDeletion(job: Job, closeScreen?: () => void): () => Promise<void> {
  const store = useLocalStore();
  const dialog = useDialog();

  return async () => {
    const isConfirmed = await dialog.askConfirmation({
      title: 'Delete this job?',
      message: describeDeletion(job, await countJobContents(store, job.id)),
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    closeScreen?.();
    await deleteJob(store, job.id);
    showToast('Job deleted');
  };
}
