import { useMemo } from 'react';

import { useRows } from '@/hooks/core/useRows';
import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import type { Estimate, EstimateStatus } from '@/models/estimate';
import type { Job } from '@/models/job';
import { createSearchMatcher, normalizeForSearch } from '@/rules/search';
import { selectEstimateStatus, selectRow } from '@/store/selectors';
import { memoizeByIdentity } from '@/utils/memoize';

export type StatusFilter = EstimateStatus | 'all';

interface EstimateList {
  /** Newest first. */
  estimates: Estimate[];
  /** The number of estimates that match the query, for each filter. */
  counts: Record<StatusFilter, number>;
}

const getNumberText = memoizeByIdentity((estimate: Estimate) =>
  normalizeForSearch(estimate.number),
);
const getJobText = memoizeByIdentity((job: Job) =>
  normalizeForSearch(`${job.title} ${job.customerName}`),
);

export function useEstimateList(query: string, filter: StatusFilter): EstimateList {
  const state = useStoreSelector((current) => current);
  const rows = useRows('estimates');
  const newestFirst = useMemo(
    () =>
      [...rows].sort((a, b) => b.createdAt - a.createdAt || b.sequenceNumber - a.sequenceNumber),
    [rows],
  );

  return useMemo(() => {
    const matchesQuery = createSearchMatcher(query);
    const list: EstimateList = {
      estimates: [],
      counts: { all: 0, draft: 0, sent: 0, accepted: 0, rejected: 0 },
    };
    for (const estimate of newestFirst) {
      const job = selectRow(state, 'jobs', estimate.jobId);
      if (!job) continue;
      if (query !== '' && !matchesQuery(`${getNumberText(estimate)} ${getJobText(job)}`)) continue;
      const status = selectEstimateStatus(state, estimate);
      list.counts.all += 1;
      list.counts[status] += 1;
      if (filter === 'all' || filter === status) list.estimates.push(estimate);
    }
    return list;
  }, [state, newestFirst, query, filter]);
}
