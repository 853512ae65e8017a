import { useMemo } from 'react';

import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import type { Job } from '@/models/job';
import { isJobArchived } from '@/rules/jobStages';
import { searchJobs } from '@/services/entities/jobList';
import { selectJobs } from '@/store/jobSelectors';

/** The jobs that match `query`: active before archived, and otherwise newest first. */
export function useJobChoices(query: string, includeArchived: boolean): Job[] {
  const jobs = useStoreSelector(selectJobs);
  return useMemo(() => {
    const matches = searchJobs(jobs, query);
    const activeJobs = matches.filter((job) => !isJobArchived(job));
    return includeArchived ? [...activeJobs, ...matches.filter(isJobArchived)] : activeJobs;
  }, [jobs, query, includeArchived]);
}
