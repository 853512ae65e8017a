import { useStoreSelector } from '@/hooks/core/useStoreSelector';
import type { Job } from '@/models/job';
import type { Customer } from '@/rules/customers';
import { findJobCustomer } from '@/services/entities/jobCustomers';
import { selectJobs } from '@/store/jobSelectors';

export function useJobCustomer(job: Job | undefined): Customer | undefined {
  return useStoreSelector((state) => job && findJobCustomer(selectJobs(state), job));
}
