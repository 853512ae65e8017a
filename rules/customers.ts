import type { Job } from '@/models/job';

import { findNationalNumber } from './phoneNumbers';
import { normalizeForSearch } from './search';

const CUSTOMER_FIELDS = [
  'customerName',
  'customerPhone',
  'customerEmail',
  'customerTaxId',
  'siteAddress',
  'billingAddress',
] as const;
type CustomerField = (typeof CUSTOMER_FIELDS)[number];
export type CustomerDetails = Pick<Job, CustomerField>;

/** Derived from jobs: there is no customer table. */
export interface Customer {
  /** Those of the newest job that has more than a name, so that a cleared field stays cleared. */
  details: CustomerDetails;
  /** Newest first. */
  jobs: Job[];
}

/** Removes case, accents, punctuation and repeated spaces, so that retyped text compares equal. */
export function createComparisonKey(text: string): string {
  return normalizeForSearch(text)
    .replaceAll("'", '')
    .replace(/[\s.,"()/-]+/g, ' ')
    .trim();
}

/** Returns a predicate on a comparison key: each word of `typedName` starts one of its words. */
export function createNameMatcher(typedName: string): (nameKey: string) => boolean {
  const words = createComparisonKey(typedName).split(' ').filter(Boolean);
  return (nameKey) =>
    words.length > 0 &&
    words.every((word) => nameKey.startsWith(word) || nameKey.includes(` ${word}`));
}

function buildDetails(getValue: (field: CustomerField) => string): CustomerDetails {
  const entries = CUSTOMER_FIELDS.map((field) => [field, getValue(field)]);
  return Object.fromEntries(entries) as CustomerDetails;
}

/** An address without a number may be a whole town, so it counts only if nothing else is known. */
function listIdentityKeys(job: Job): string[] {
  const addressKeys = [job.siteAddress, job.billingAddress]
    .map(createComparisonKey)
    .filter(Boolean);
  const specificKeys = [
    findNationalNumber(job.customerPhone) ?? '',
    job.customerEmail.toLowerCase(),
    createComparisonKey(job.customerTaxId).replaceAll(' ', ''),
    ...addressKeys.filter((key) => /\d/.test(key)),
  ].filter(Boolean);
  return specificKeys.length > 0 ? specificKeys : addressKeys;
}

/** Returns the connected components of `jobs`, where an identity key links the jobs that have it. */
function groupLinkedJobs(jobs: readonly Job[]): Set<Job>[] {
  const groupsByJob = new Map<Job, Set<Job>>();
  const firstJobsByKey = new Map<string, Job>();

  for (const job of jobs) {
    for (const key of listIdentityKeys(job)) {
      const linkedJob = firstJobsByKey.get(key) ?? job;
      firstJobsByKey.set(key, linkedJob);
      const group = groupsByJob.get(linkedJob) ?? new Set();
      if (group.has(job)) continue;
      for (const member of groupsByJob.get(job) ?? [job])
        groupsByJob.set(member, group.add(member));
    }
  }
  return [...new Set(groupsByJob.values())];
}

function createCustomer(jobs: Iterable<Job>): Customer {
  const sortedJobs = [...jobs].sort((a, b) => b.createdAt - a.createdAt);
  const latestJob = sortedJobs.find((job) => listIdentityKeys(job).length > 0) ?? sortedJobs[0];
  const details = buildDetails((field) => latestJob?.[field] ?? '');
  return { details, jobs: sortedJobs };
}

/**
 * Splits `jobs`, which share a customer name, into customers. Jobs with a phone number, e-mail,
 * tax ID or address in common have one customer. Jobs with only a name join that customer if there
 * is just one, and otherwise form their own.
 */
export function identifyCustomers(jobs: readonly Job[]): Customer[] {
  const groups = groupLinkedJobs(jobs);
  if (groups.length <= 1) return [createCustomer(jobs)];

  const customers = groups.map(createCustomer);
  const nameOnlyJobs = jobs.filter((job) => listIdentityKeys(job).length === 0);
  return nameOnlyJobs.length > 0 ? [...customers, createCustomer(nameOnlyJobs)] : customers;
}

/**
 * Returns `chosen`, except where the user typed something new into `current`. A value that one of
 * `savedJobs` has was filled in for another customer, so it is replaced.
 */
export function mergeCustomerDetails(
  current: CustomerDetails,
  chosen: CustomerDetails,
  savedJobs: readonly Job[],
): CustomerDetails {
  return buildDetails((field) => {
    const value = current[field];
    const isNew = value.trim() !== '' && !savedJobs.some((job) => job[field] === value);
    return isNew && field !== 'customerName' ? value : chosen[field];
  });
}
