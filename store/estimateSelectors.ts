import type { Estimate, EstimateContent, EstimateStatus } from '@/models/estimate';
import { createDefaultEstimateContent } from '@/rules/companySetup';
import { peekSequenceNumber } from '@/rules/estimateNumbers';
import { groupByKey } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/memoize';

import { ESTIMATE_NUMBERING } from './localValues';
import {
  selectCompany,
  selectEstimateStatus,
  selectLocalValue,
  selectRow,
  selectRows,
} from './selectors';
import type { StoreState } from './state';

const groupByNumber = memoizeByIdentity((estimates: readonly Estimate[]) =>
  groupByKey(estimates, (estimate) => estimate.number),
);

const getDefaultContent = memoizeByIdentity(createDefaultEstimateContent);

/** An estimate that is not stored yet shows the company's defaults. */
export function selectEstimateContent(state: StoreState, estimateId: string): EstimateContent {
  return state.estimates.get(estimateId) ?? getDefaultContent(selectCompany(state));
}

export function selectStatusById(state: StoreState, estimateId: string): EstimateStatus {
  const estimate = state.estimates.get(estimateId);
  return estimate ? selectEstimateStatus(state, estimate) : 'draft';
}

/** A deleted job hides its estimates. */
function selectIsEstimateVisible(state: StoreState, estimate: Estimate): boolean {
  return selectRow(state, 'jobs', estimate.jobId) !== undefined;
}

/** Two devices that both run out of reserved numbers while offline can take the same one. */
export function selectIsNumberRepeated(state: StoreState, estimate: Estimate): boolean {
  const sameNumber = groupByNumber(selectRows(state, 'estimates')).get(estimate.number) ?? [];
  return sameNumber.some(
    (other) => other.id !== estimate.id && selectIsEstimateVisible(state, other),
  );
}

const filterSharedNumbers = memoizeByIdentity((estimates: readonly Estimate[]) =>
  [...groupByNumber(estimates).values()].filter((group) => group.length > 1).flat(),
);

/** Estimates with the same number are adjacent. Each call returns a new array. */
export function selectEstimatesWithRepeatedNumbers(state: StoreState): Estimate[] {
  return filterSharedNumbers(selectRows(state, 'estimates')).filter(
    (estimate) =>
      selectIsEstimateVisible(state, estimate) && selectIsNumberRepeated(state, estimate),
  );
}

export function selectNextSequenceNumber(state: StoreState): number {
  return peekSequenceNumber(selectLocalValue(state, ESTIMATE_NUMBERING));
}
