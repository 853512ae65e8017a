import { readSetting, removeSetting, writeSetting } from '@/device/settings';
import type { Timestamp } from '@/models/fields';

import type { Replica } from './syncValues';

/** Written after the commit that it describes, so it can lag the database but never lead it. */
interface StoredCursor {
  replicaId: string;
  replyCount: number;
  cursor: number;
}

export interface Backoff {
  failureCount: number;
  failedAt: Timestamp;
}

const getCursorKey = (storeId: string): string => `syncCursor.${storeId}`;
const getBackoffKey = (storeId: string): string => `syncBackoff.${storeId}`;

export function readStoredCursor(storeId: string): Promise<StoredCursor | null> {
  return readSetting(getCursorKey(storeId));
}

export function writeStoredCursor(storeId: string, cursor: StoredCursor): Promise<void> {
  return writeSetting(getCursorKey(storeId), cursor);
}

/** Returns 0 if the database was evicted, or lost commits, after `stored` was written. */
export function resolveCursor(stored: StoredCursor | null, replica: Replica): number {
  const isValid = stored?.replicaId === replica.id && stored.replyCount <= replica.replyCount;
  return isValid ? stored.cursor : 0;
}

export function readBackoff(storeId: string): Promise<Backoff | null> {
  return readSetting(getBackoffKey(storeId));
}

export function writeBackoff(storeId: string, backoff: Backoff | null): Promise<void> {
  return writeSetting(getBackoffKey(storeId), backoff);
}

/** Removes the cursor and backoff of a store that is being deleted. */
export async function clearSyncSettings(storeId: string): Promise<void> {
  await Promise.all([removeSetting(getCursorKey(storeId)), removeSetting(getBackoffKey(storeId))]);
}
