import type { Job } from '@/models/job';
import { isSameVersion } from '@/rules/merge';
import type { LocalStore } from '@/store/localStore';
import { selectLocalValue } from '@/store/selectors';
import type { StoreState } from '@/store/state';
import type { StoreTransaction } from '@/store/StoreTransaction';

import { releaseJobTools } from '../entities/toolStatus';
import { REFUSED_ROWS, type RefusedRow } from './syncValues';

/** Each of these stays on the device, and every sync tries it again. */
export function selectRefusedRows(state: StoreState): readonly RefusedRow[] {
  return selectLocalValue(state, REFUSED_ROWS);
}

async function revertRow(
  transaction: StoreTransaction,
  { table, row, serverRow }: RefusedRow,
): Promise<void> {
  if (serverRow) {
    // Dirty, in case the server has been restored to a backup from before `serverRow`.
    await transaction.putEntries(table, [{ row: serverRow, dirty: true }]);
    return;
  }
  if (table === 'jobs') await releaseJobTools(transaction, row as Job);
  await transaction.purgeRow(table, row);
}

/**
 * Gives up a refused change: the row returns to the server's version, or is removed. A row that
 * was edited after the refusal only leaves the list, since that edit may yet be accepted.
 */
export function discardRefusedRow(store: LocalStore, { table, id }: RefusedRow): Promise<void> {
  return store.commit(async (transaction) => {
    const refusedRows = await transaction.getLocalValue(REFUSED_ROWS);
    const refused = refusedRows.find((other) => other.table === table && other.id === id);
    const row = await transaction.getRow(table, id);
    if (refused && row && isSameVersion(row, refused.row)) await revertRow(transaction, refused);
    const remainingRows = refusedRows.filter((other) => other !== refused);
    await transaction.setLocalValue(REFUSED_ROWS, remainingRows);
  });
}
