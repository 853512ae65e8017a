import { randomBytes } from 'node:crypto';

import { and, eq, sql } from 'drizzle-orm';

import { INITIAL_CHECKPOINT, type Checkpoint } from '@/models/sync';

import { syncCheckpoints, syncStates, type SyncState } from '../../db/syncStateTables';
import type { AccountTransaction } from './rowQueries';

/** A device that is further behind is treated as after a restore, which is safe but slower. */
const CHECKPOINT_RETENTION_VERSIONS = 100_000;

/** Locks the account's sync state until the transaction ends, creating it on first use. */
export async function lockSyncState(transaction: AccountTransaction): Promise<SyncState> {
  const { executor, accountId } = transaction;
  const [state] = await executor
    .select()
    .from(syncStates)
    .where(eq(syncStates.accountId, accountId))
    .for('update');
  if (state) return state;
  await executor.insert(syncStates).values({ accountId }).onConflictDoNothing();
  return lockSyncState(transaction);
}

/** Also records the state's checkpoint. It is one statement: round trips dominate a small sync. */
export async function saveSyncState(
  { executor, accountId }: AccountTransaction,
  state: SyncState,
): Promise<void> {
  await executor.execute(sql`
    with added as (
      insert into sync_checkpoints (account_id, version, nonce)
      values (${accountId}, ${state.version}, ${state.nonce})
      on conflict do nothing
    ), expired as (
      delete from sync_checkpoints
      where account_id = ${accountId} and version < ${state.version - CHECKPOINT_RETENTION_VERSIONS}
    )
    update sync_states
    set version = ${state.version}, nonce = ${state.nonce}, row_count = ${state.rowCount},
      next_estimate_no = ${state.nextEstimateNo}, minimum_estimate_no = ${state.minimumEstimateNo},
      number_grants = ${JSON.stringify(state.numberGrants)}
    where account_id = ${accountId}
  `);
}

/** False if `checkpoint` was issued after the backup that the database has been restored from. */
export async function isKnownCheckpoint(
  { executor, accountId }: AccountTransaction,
  state: SyncState,
  { version, nonce }: Checkpoint,
): Promise<boolean> {
  if (version === INITIAL_CHECKPOINT.version) return true;
  if (version === state.version) return nonce === state.nonce;
  const [checkpoint] = await executor
    .select()
    .from(syncCheckpoints)
    .where(and(eq(syncCheckpoints.accountId, accountId), eq(syncCheckpoints.version, version)));
  return checkpoint?.nonce === nonce;
}

export function createCheckpoint(version: number): Checkpoint {
  return { version, nonce: randomBytes(8).toString('hex') };
}
