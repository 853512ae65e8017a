import type { Job, JobDetails } from '@/models/job';
import type { Tool } from '@/models/tool';
import { getStageFields } from '@/rules/jobStages';
import { assertCanAddItem } from '@/services/limits';
import { selectActiveJobCount, selectJobEstimates } from '@/store/jobSelectors';
import type { LocalStore } from '@/store/localStore';
import { selectRows } from '@/store/selectors';

import { releaseJobTools } from './toolStatus';

export interface JobContents {
  estimateCount: number;
  photoCount: number;
  toolCount: number;
}

/** Also valid inside a commit: commits run one at a time, so `store.state` is current there. */
export function assertCanAddJob(store: LocalStore): void {
  assertCanAddItem('jobs', selectActiveJobCount(store.state.getState()));
}

export function createJob(store: LocalStore, details: JobDetails): Promise<Job> {
  return store.commit(async (transaction) => {
    assertCanAddJob(store);
    const fields = { ...details, ...getStageFields('quotation'), createdAt: transaction.now };
    return transaction.insertRow('jobs', fields);
  });
}

export function updateJob(
  store: LocalStore,
  jobId: string,
  patch: Partial<JobDetails>,
): Promise<Job> {
  return store.commit(async (transaction) => {
    await transaction.requireRow('jobs', jobId);
    return transaction.updateRow('jobs', jobId, patch);
  });
}

export function listJobTools(store: LocalStore, jobId: string): Tool[] {
  return selectRows(store.state.getState(), 'tools').filter((tool) => tool.jobId === jobId);
}

export async function countJobContents(store: LocalStore, jobId: string): Promise<JobContents> {
  const photos = await store.read((reader) => reader.listChildRows('jobPhotos', jobId));
  return {
    estimateCount: selectJobEstimates(store.state.getState(), jobId).length,
    photoCount: photos.length,
    toolCount: listJobTools(store, jobId).length,
  };
}

/** Releases the job's tools. Its estimates and photos are not written: a deleted job hides them. */
export function deleteJob(store: LocalStore, jobId: string): Promise<void> {
  return store.commit(async (transaction) => {
    await releaseJobTools(transaction, await transaction.requireRow('jobs', jobId));
    await transaction.deleteRow('jobs', jobId);
  });
}
