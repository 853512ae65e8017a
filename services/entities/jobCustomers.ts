import type { Job } from '@/models/job';
import {
  createComparisonKey,
  createNameMatcher,
  identifyCustomers,
  type Customer,
} from '@/rules/customers';
import { groupByKey } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/memoize';

const getNameKey = memoizeByIdentity((job: Job) => createComparisonKey(job.customerName));
const groupJobsByName = memoizeByIdentity((jobs: readonly Job[]) => groupByKey(jobs, getNameKey));
const getCustomers = memoizeByIdentity(identifyCustomers);

/** Optional: moves the cost of grouping `jobs` ahead of the first suggestion. */
export function buildCustomerIndex(jobs: readonly Job[]): void {
  groupJobsByName(jobs);
}

/** Returns up to `maxCount` customers: those named exactly `typedName`, then in `jobs` order. */
export function suggestCustomers(
  jobs: readonly Job[],
  typedName: string,
  maxCount: number,
): Customer[] {
  const jobsByName = groupJobsByName(jobs);
  const matchesName = createNameMatcher(typedName);
  const nameKeys = [createComparisonKey(typedName), ...jobsByName.keys()].filter(matchesName);

  const customers: Customer[] = [];
  for (const nameKey of new Set(nameKeys)) {
    if (customers.length >= maxCount) break;
    const jobsWithName = jobsByName.get(nameKey);
    if (jobsWithName) customers.push(...getCustomers(jobsWithName));
  }
  return customers.slice(0, maxCount);
}

/** Returns undefined if `job` is not one of `jobs`. */
export function findJobCustomer(jobs: readonly Job[], job: Job): Customer | undefined {
  const jobsWithName = groupJobsByName(jobs).get(getNameKey(job)) ?? [];
  return getCustomers(jobsWithName).find((customer) =>
    customer.jobs.some(({ id }) => id === job.id),
  );
}
