import type { Timestamp } from '@/models/fields';
import { UserError } from '@/models/userError';
import { FREE_LIMITS, type LimitName } from '@/rules/limits';

import { RequestError } from '../api/requestError';
import type { RefusedFile } from '../media/refusedFiles';
import type { SyncProgress } from './syncStore';

export const STORAGE_FULL_MESSAGE =
  "Your account's storage is full. New work stays on this device.";

/**
 * - `offline`, `failed`: retried with backoff.
 * - `unauthorized`: the server refused the token. Sync is paused until a new sign-in.
 * - `limit_reached`: the server named a free limit, which the upgrade screen handles.
 * - `storage_full`: the account is at the server's ceiling, which no purchase raises.
 */
export type SyncPhase =
  'idle' | 'syncing' | 'offline' | 'failed' | 'unauthorized' | 'limit_reached' | 'storage_full';

export interface SyncOutcome {
  phase: SyncPhase;
  /** Text for the user; null in the phases `idle` and `syncing`. */
  message: string | null;
  /** The limit of the phase `limit_reached`, if the server named one. */
  limit: LimitName | null;
}

export interface SyncStatus extends SyncOutcome {
  lastSyncedAt: Timestamp | null;
  /** Dirty rows, not counting refused ones. */
  waitingRowCount: number;
  waitingUploadCount: number;
  /** Since the controller started. It includes files that the user has deleted since. */
  refusedFiles: RefusedFile[];
  /** Set during a sync of more than one page. */
  progress: SyncProgress | null;
}

export function createOutcome(phase: SyncPhase, message: string | null = null): SyncOutcome {
  return { phase, message, limit: null };
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  ...createOutcome('idle'),
  lastSyncedAt: null,
  waitingRowCount: 0,
  waitingUploadCount: 0,
  refusedFiles: [],
  progress: null,
};

export function classifySyncError(error: unknown): SyncOutcome {
  if (!(error instanceof RequestError)) {
    const fallbackMessage = 'Sync could not save to this device. Check its free space.';
    return createOutcome('failed', error instanceof UserError ? error.message : fallbackMessage);
  }
  const { kind, status, code, field, message } = error;
  if (kind === 'network' || kind === 'timeout') return createOutcome('offline', message);
  // A 401 or 402 that is not in the API's format comes from a proxy or a captive portal.
  if (kind === 'server') return createOutcome('failed', message);
  if (status === 401) return createOutcome('unauthorized', 'Sign in again to keep syncing.');
  if (status === 402 || (status === 403 && code === 'free_limit')) {
    const limit = (Object.keys(FREE_LIMITS) as LimitName[]).find((name) => name === field) ?? null;
    return { phase: 'limit_reached', message: 'You have reached a limit of the free plan.', limit };
  }
  if (code === 'storage_full') return createOutcome('storage_full', STORAGE_FULL_MESSAGE);
  return createOutcome('failed', message);
}
