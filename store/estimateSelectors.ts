import type { Estimate } from '@/models/estimate';
import { groupByKey } from '@/utils/collections';
import { memoizeByIdentity } from '@/utils/memoize';

import { selectRow, selectRows } from './selectors';
import type { StoreState } from './state';

const groupByNumber = memoizeByIdentity((estimates: readonly Estimate[]) =>
  groupByKey(estimates, (estimate) => estimate.number),
);

/** A deleted job hides its estimates. */
export function selectIsEstimateVisible(state: StoreState, estimate: Estimate): boolean {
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
