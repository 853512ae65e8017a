import type { Estimate } from '@/models/estimate';
import type { Job } from '@/models/job';
import { isJobArchived } from '@/rules/jobStages';
import { calculateJobValue, type CurrencyAmount } from '@/rules/jobValue';
import { groupByKey } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/memoize';

import { selectEstimateStatus, selectEstimateTotal, selectRows } from './selectors';
import type { StoreState } from './state';

const NO_ESTIMATES: readonly Estimate[] = [];

const sortJobs = memoizeByIdentity((jobs: readonly Job[]) =>
  [...jobs].sort((a, b) => b.createdAt - a.createdAt),
);

const groupEstimatesByJob = memoizeByIdentity((estimates: readonly Estimate[]) =>
  groupByKey(estimates, (estimate) => estimate.jobId),
);

const sortEstimates = memoizeByIdentity((estimates: readonly Estimate[]) =>
  [...estimates].sort((a, b) => b.createdAt - a.createdAt || b.sequenceNumber - a.sequenceNumber),
);

/** Newest first. */
export function selectJobs(state: StoreState): readonly Job[] {
  return sortJobs(selectRows(state, 'jobs'));
}

export function selectActiveJobCount(state: StoreState): number {
  return selectRows(state, 'jobs').filter((job) => !isJobArchived(job)).length;
}

/** Newest first. */
export function selectJobEstimates(state: StoreState, jobId: string): readonly Estimate[] {
  const estimatesByJob = groupEstimatesByJob(selectRows(state, 'estimates'));
  return sortEstimates(estimatesByJob.get(jobId) ?? NO_ESTIMATES);
}

export function selectJobValue(state: StoreState, jobId: string): CurrencyAmount[] {
  return calculateJobValue(
    selectJobEstimates(state, jobId).map((estimate) => ({
      status: selectEstimateStatus(state, estimate),
      currency: estimate.currency,
      total: selectEstimateTotal(state, estimate.id),
    })),
  );
}
