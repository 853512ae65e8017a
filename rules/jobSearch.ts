import type { JobDetails } from '@/models/job';

import { extractPhoneDigits, isPhoneFragment, MIN_SUBSCRIBER_DIGITS } from './phoneNumbers';
import { normalizeForSearch } from './search';

export interface JobSearchEntry {
  text: string;
  phoneDigits: string;
}

type JobMatcher = (entry: JobSearchEntry) => boolean;

export function createJobSearchEntry(job: JobDetails): JobSearchEntry {
  const { title, customerName, customerPhone, siteAddress, billingAddress } = job;
  // People type postcodes without their space.
  const compactAddress = siteAddress.replace(/[ -]/g, '');
  return {
    text: normalizeForSearch(
      [title, customerName, customerPhone, siteAddress, compactAddress, billingAddress].join('\n'),
    ),
    phoneDigits: extractPhoneDigits(customerPhone),
  };
}

/** True if `internationalDigits` is the complete number `nationalDigits` with a country code. */
function isInternationalForm(internationalDigits: string, nationalDigits: string): boolean {
  if (internationalDigits.length <= nationalDigits.length) return false;
  const significantDigits = nationalDigits.startsWith('0')
    ? nationalDigits.slice(1)
    : nationalDigits;
  return (
    significantDigits.length >= MIN_SUBSCRIBER_DIGITS &&
    internationalDigits.endsWith(significantDigits)
  );
}

function createPhoneMatcher(query: string): JobMatcher {
  if (!isPhoneFragment(query)) return () => false;
  const queryDigits = extractPhoneDigits(query);
  return ({ phoneDigits }) =>
    phoneDigits.includes(queryDigits) ||
    isInternationalForm(phoneDigits, queryDigits) ||
    isInternationalForm(queryDigits, phoneDigits);
}

function createWordMatcher(word: string): JobMatcher {
  const matchesPhone = createPhoneMatcher(word);
  return (entry) => entry.text.includes(word) || matchesPhone(entry);
}

/** Matches a job that contains every word of `query`, or whose phone number is `query`. */
export function createJobMatcher(query: string): JobMatcher {
  const wordMatchers = normalizeForSearch(query).split(/\s+/).map(createWordMatcher);
  const matchesPhone = createPhoneMatcher(query);
  return (entry) => wordMatchers.every((matchesWord) => matchesWord(entry)) || matchesPhone(entry);
}
