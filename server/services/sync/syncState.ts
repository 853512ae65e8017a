import { randomBytes } from 'node:crypto';

import { and, eq, lt } from 'drizzle-orm';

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

export async function saveSyncState(
  { executor }: AccountTransaction,
  { accountId, ...values }: SyncState,
): Promise<void> {
  await executor.update(syncStates).set(values).where(eq(syncStates.accountId, accountId));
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

export async function createCheckpoint(
  { executor, accountId }: AccountTransaction,
  version: number,
): Promise<Checkpoint> {
  const checkpoint = { version, nonce: randomBytes(8).toString('hex') };
  await executor.insert(syncCheckpoints).values({ accountId, ...checkpoint });
  const oldestVersion = version - CHECKPOINT_RETENTION_VERSIONS;
  if (oldestVersion > 0) {
    const isExpired = lt(syncCheckpoints.version, oldestVersion);
    await executor
      .delete(syncCheckpoints)
      .where(and(eq(syncCheckpoints.accountId, accountId), isExpired));
  }
  return checkpoint;
}
