import { getDeviceLocale } from '@/device/locale';
import { COMPANY_ID, type CompanyFields } from '@/models/company';
import type { Estimate, EstimateStatus } from '@/models/estimate';
import type { Cents } from '@/models/fields';
import type { Row } from '@/models/tables';
import { createDefaultCompany } from '@/rules/companyDefaults';
import { resolveEstimateStatus } from '@/rules/estimateStatus';
import { memoizeByIdentity } from '@/utils/memoize';

import { INCOMPLETE_ESTIMATES, type LocalValue } from './localValues';
import { createChildrenKey, type StoreState } from './state';
import type { ChildTable, ListTable } from './tableLayout';

const filterLiveRows = memoizeByIdentity((rows: ReadonlyMap<string, Row>) =>
  [...rows.values()].filter((row) => !row.deleted),
);

let defaultCompany: CompanyFields | undefined;

/** The settings suggested from the device's region, which apply until a company row exists. */
export function getDefaultCompany(): CompanyFields {
  defaultCompany ??= createDefaultCompany(getDeviceLocale().regionCode);
  return defaultCompany;
}

export function selectCompany(state: StoreState): CompanyFields {
  return state.company.get(COMPANY_ID) ?? getDefaultCompany();
}

/** The rows of `table` that are not deleted. The array keeps its identity until the table changes. */
export function selectRows<T extends ListTable>(state: StoreState, table: T): readonly Row<T>[] {
  return filterLiveRows(state[table]) as Row<T>[];
}

/** Returns undefined if the row is missing or deleted. */
export function selectRow<T extends ListTable>(
  state: StoreState,
  table: T,
  id: string,
): Row<T> | undefined {
  const row = state[table].get(id) as Row<T> | undefined;
  return row?.deleted ? undefined : row;
}

/** Returns undefined until `LocalStore.loadChildren` has finished for `parentId`. */
export function selectChildRows<T extends ChildTable>(
  state: StoreState,
  table: T,
  parentId: string,
): readonly Row<T>[] | undefined {
  return state.children.get(createChildrenKey(table, parentId)) as Row<T>[] | undefined;
}

export function selectLocalValue<T>(state: StoreState, { key, defaultValue }: LocalValue<T>): T {
  return state.localValues.has(key) ? (state.localValues.get(key) as T) : defaultValue;
}

/** True while a pull may not have delivered all lines. Such an estimate is read-only. */
export function selectIsEstimateIncomplete(state: StoreState, estimateId: string): boolean {
  return selectLocalValue(state, INCOMPLETE_ESTIMATES)[estimateId] === true;
}

/** Returns null while the estimate is incomplete. */
export function selectEstimateTotal(state: StoreState, estimateId: string): Cents | null {
  if (selectIsEstimateIncomplete(state, estimateId)) return null;
  return state.estimateSummaries.get(estimateId)?.total ?? null;
}

export function selectEstimateStatus(state: StoreState, estimate: Estimate): EstimateStatus {
  const summary = state.estimateSummaries.get(estimate.id);
  if (!summary || selectIsEstimateIncomplete(state, estimate.id)) return estimate.status;
  return resolveEstimateStatus(estimate, summary.contentHash);
}

/** True if the list row `id`, or for an estimate one of its lines or sections, is unsynced. */
export function selectIsDirty(state: StoreState, id: string): boolean {
  return state.dirtyIds.has(id) || state.estimateSummaries.get(id)?.hasDirtyContent === true;
}
