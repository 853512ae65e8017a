import { useEffect, useMemo, useState } from 'react';

import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import type { Job } from '@/models/job';
import { buildCustomerIndex } from '@/services/entities/jobCustomers';
import {
  buildJobSearchIndex,
  countJobs,
  filterJobGroups,
  groupJobs,
  searchJobs,
  type JobFilter,
  type JobGroup,
} from '@/services/entities/jobList';
import { selectJobs } from '@/store/jobSelectors';

/** Long enough for the list to be drawn first. */
const INDEXING_DELAY_MS = 400;

/** A job, or the heading of a group. */
export type JobListItem = Job | (JobGroup & { id: string });

export interface JobListState {
  items: JobListItem[];
  query: string;
  setQuery: (query: string) => void;
  filter: JobFilter;
  setFilter: (filter: JobFilter) => void;
  /** The number of jobs that match both `query` and the given filter. */
  countMatches: (filter: JobFilter) => number;
}

export function useJobList(): JobListState {
  const jobs = useStoreSelector(selectJobs);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<JobFilter>('active');

  useEffect(() => {
    const timer = setTimeout(() => {
      buildJobSearchIndex(jobs);
      buildCustomerIndex(jobs);
    }, INDEXING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [jobs]);

  const groups = useMemo(() => groupJobs(searchJobs(jobs, query)), [jobs, query]);
  const items = useMemo(
    () =>
      filterJobGroups(groups, filter).flatMap((group) => [
        { ...group, id: group.status },
        ...group.jobs,
      ]),
    [groups, filter],
  );

  return {
    items,
    query,
    setQuery,
    filter,
    setFilter,
    countMatches: (countedFilter) => countJobs(groups, countedFilter),
  };
}
