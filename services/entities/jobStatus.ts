import type { Job } from '@/models/job';
import {
  getJobStatus,
  getNextStage,
  getStageFields,
  isJobArchived,
  type JobStatus,
} from '@/rules/jobStages';
import type { LocalStore } from '@/store/localStore';
import type { StoreTransaction } from '@/store/StoreTransaction';

import { assertCanAddJob, listJobTools } from './jobs';
import { changeToolStatus, releaseJobTools } from './toolStatus';

export interface JobChange {
  previous: Job;
  current: Job;
}

/** The only write path for a job's stage, so that every un-archiving meets the free limit. */
async function writeJobStatus(
  store: LocalStore,
  transaction: StoreTransaction,
  previous: Job,
  status: JobStatus,
): Promise<JobChange> {
  const fields = getStageFields(status);
  if (isJobArchived(previous) && !isJobArchived(fields)) assertCanAddJob(store);
  return { previous, current: await transaction.updateRow('jobs', previous.id, fields) };
}

export function setJobStatus(
  store: LocalStore,
  jobId: string,
  status: JobStatus,
): Promise<JobChange> {
  return store.commit(async (transaction) =>
    writeJobStatus(store, transaction, await transaction.requireRow('jobs', jobId), status),
  );
}

/** Reads the stage inside the commit, so overlapping calls move one stage each. */
export function moveJobToNextStage(store: LocalStore, jobId: string): Promise<JobChange> {
  return store.commit(async (transaction) => {
    const job = await transaction.requireRow('jobs', jobId);
    return writeJobStatus(store, transaction, job, getNextStage(job.stage) ?? getJobStatus(job));
  });
}

/** Resolves to the ids of the tools that became available. */
export function returnJobTools(store: LocalStore, jobId: string): Promise<string[]> {
  return store.commit(async (transaction) => {
    const toolIds = listJobTools(store, jobId).map((tool) => tool.id);
    await releaseJobTools(transaction, await transaction.requireRow('jobs', jobId));
    return toolIds;
  });
}

/** Restores the stage of `previous`, and reassigns each of `returnedToolIds` that is still free. */
export function undoJobArchiving(
  store: LocalStore,
  previous: Job,
  returnedToolIds: readonly string[],
): Promise<void> {
  return store.commit(async (transaction) => {
    const job = await transaction.requireRow('jobs', previous.id);
    if (isJobArchived(job)) await writeJobStatus(store, transaction, job, getJobStatus(previous));
    for (const { row: tool } of await transaction.getEntries('tools', returnedToolIds)) {
      if (tool.deleted || tool.status !== 'available') continue;
      await changeToolStatus(transaction, tool, { status: 'assigned', jobId: job.id });
    }
  });
}
