import type { Job, JobStage } from '@/models/job';
import { createJobMatcher, createJobSearchEntry } from '@/rules/jobSearch';
import { getJobStatus, getStageFields, JOB_STATUSES, type JobStatus } from '@/rules/jobStages';
import { groupByKey } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/memoize';

export type JobFilter = JobStage | 'active';

export interface JobGroup {
  status: JobStatus;
  jobs: readonly Job[];
}

const getSearchEntry = memoizeByIdentity(createJobSearchEntry);

/** Optional: moves the cost of normalizing `jobs` ahead of the first search. */
export function buildJobSearchIndex(jobs: readonly Job[]): void {
  for (const job of jobs) getSearchEntry(job);
}

export function searchJobs(jobs: readonly Job[], query: string): readonly Job[] {
  if (query.trim() === '') return jobs;
  const matchesQuery = createJobMatcher(query);
  return jobs.filter((job) => matchesQuery(getSearchEntry(job)));
}

/** Returns the non-empty groups in stage order. Each keeps the order of `jobs`. */
export function groupJobs(jobs: readonly Job[]): JobGroup[] {
  const jobsByStatus = groupByKey(jobs, getJobStatus);
  const groups = JOB_STATUSES.map((status) => ({ status, jobs: jobsByStatus.get(status) ?? [] }));
  return groups.filter((group) => group.jobs.length > 0);
}

export function filterJobGroups(groups: readonly JobGroup[], filter: JobFilter): JobGroup[] {
  return groups.filter(({ status }) => {
    const { stage } = getStageFields(status);
    return filter === 'active' ? stage !== 'paid_archived' : stage === filter;
  });
}

export function countJobs(groups: readonly JobGroup[], filter: JobFilter): number {
  return filterJobGroups(groups, filter).reduce((count, group) => count + group.jobs.length, 0);
}
