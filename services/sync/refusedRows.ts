import type { Job } from '@/models/job';
import type { LocalStore } from '@/store/localStore';
import { selectLocalValue } from '@/store/selectors';
import type { StoreState } from '@/store/state';

import { releaseJobTools } from '../entities/toolStatus';
import { REFUSED_ROWS, type RefusedRow } from './syncValues';

/** Each of these stays on the device, and every sync tries it again. */
export function selectRefusedRows(state: StoreState): readonly RefusedRow[] {
  return selectLocalValue(state, REFUSED_ROWS);
}

/** Gives up a refused change: the row returns to the server's version, or is removed. */
export function discardRefusedRow(store: LocalStore, { table, id }: RefusedRow): Promise<void> {
  return store.commit(async (transaction) => {
    const refusedRows = await transaction.getLocalValue(REFUSED_ROWS);
    const refused = refusedRows.find((other) => other.table === table && other.id === id);
    if (!refused) return;

    if (refused.serverRow) {
      // Dirty, in case the server has been restored to a backup from before `serverRow`.
      await transaction.putEntries(table, [{ row: refused.serverRow, dirty: true }]);
    } else {
      if (table === 'jobs') await releaseJobTools(transaction, refused.row as Job);
      await transaction.purgeRow(table, refused.row);
    }
    const remainingRows = refusedRows.filter((other) => other !== refused);
    await transaction.setLocalValue(REFUSED_ROWS, remainingRows);
  });
}
