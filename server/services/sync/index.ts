import { isDeepStrictEqual } from 'node:util';

import { listTableRows, type RowsByTable, type SyncReply, type SyncRequest } from '@/models/sync';
import { reserveNumbers } from '@/rules/numberReservations';

import type { AppDependencies } from '../../dependencies';
import { pullPriorityRows, pullRows } from './pull';
import { pushRows } from './push';
import { createCheckpoint, isKnownCheckpoint, lockSyncState, saveSyncState } from './syncState';

function combineRows(first: RowsByTable, second: RowsByTable): RowsByTable {
  const combined = { ...first };
  for (const [table, rows] of listTableRows(second)) {
    const allRows = [...(first[table] ?? []), ...rows];
    combined[table] = [...new Map(allRows.map((row) => [row.id, row])).values()];
  }
  return combined;
}

/** Applies one pushed page and reads one pulled page. It resolves only after the commit. */
export function syncAccount(
  { database, config }: AppDependencies,
  accountId: string,
  request: SyncRequest,
): Promise<SyncReply> {
  return database.transaction(async (executor): Promise<SyncReply> => {
    const transaction = { executor, accountId };
    const state = await lockSyncState(transaction);
    if (!(await isKnownCheckpoint(transaction, state, request.checkpoint))) {
      return { type: 'server_restored' };
    }

    const { version, nonce, rowCount } = state;
    const maxRowCount = config.maxRowsPerAccount;
    const pushed = await pushRows(transaction, request.rows, { version, rowCount, maxRowCount });
    // The range ends before this push, so that the device does not receive its own rows.
    const range = { after: request.cursor, last: version };
    const pulled = await pullRows(transaction, range, request.pageSize);
    const startsLongPull = request.cursor === 0 && pulled.nextCursor !== null;
    const priorityRows = startsLongPull
      ? await pullPriorityRows(transaction, version, request.pageSize)
      : {};

    const numbering = reserveNumbers(state, request.replicaId, request.numbering);
    const checkpoint =
      pushed.version > version ? createCheckpoint(pushed.version) : { version, nonce };
    const nextState = { ...state, ...numbering.account, ...checkpoint, rowCount: pushed.rowCount };
    if (!isDeepStrictEqual(nextState, state)) await saveSyncState(transaction, nextState);

    return {
      type: 'page',
      checkpoint,
      cursor: pulled.nextCursor ?? checkpoint.version,
      numbering: numbering.granted,
      rows: [pulled.rows, priorityRows, pushed.rows].reduce(combineRows),
      refusals: pushed.refusals,
    };
  });
}
