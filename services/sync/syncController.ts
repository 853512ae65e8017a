import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_PAGE_ROWS } from '@/models/sync';
import type { LocalStore } from '@/store/localStore';
import { PENDING_UPLOADS } from '@/store/localValues';
import { selectLocalValue } from '@/store/selectors';
import { createTaskQueue } from '@/utils/taskQueue';

import type { HttpClient } from '../api/httpClient';
import { RequestError } from '../api/requestError';
import { readBackoff, writeBackoff, type Backoff } from './syncSettings';
import {
  classifySyncError,
  createOutcome,
  STORAGE_FULL_MESSAGE,
  type SyncOutcome,
  type SyncStatus,
} from './syncStatus';
import { syncStore } from './syncStore';
import { LAST_SYNCED_AT, REFUSED_ROWS, WAS_SERVER_RESTORED } from './syncValues';
import { countDirtyRows } from './workCounts';

const EDIT_DEBOUNCE_MS = 1000;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;
/** On a weak signal a full page may never arrive within the timeout. */
const PAGE_SIZE_AFTER_TIMEOUT = 50;

/**
 * Uploads waiting files, after the rows of each cycle. If it rejects, the cycle fails and is
 * retried. `wasServerRestored` stays true until a call with it set has resolved.
 */
export type MediaStep = (context: {
  wasServerRestored: boolean;
  signal: AbortSignal;
}) => Promise<void>;

export interface SyncController {
  readonly status: Pick<StoreApi<SyncStatus>, 'getState' | 'getInitialState' | 'subscribe'>;
  /** Syncs now, or when a stored backoff ends, and from then on after every edit. */
  start(): Promise<void>;
  /** Final: a reply in flight is dropped, and the store may be closed at once. */
  stop(): void;
  /** Runs a cycle that starts after this call, ignoring backoff. Failures go to the status. */
  requestSync(): Promise<SyncStatus>;
}

/** Never more than the full delay, even if the clock was set back. */
function calculateRetryDelay({ failureCount, failedAt }: Backoff): number {
  const delay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return Math.min(delay, Math.max(0, failedAt + delay - Date.now()));
}

/** Creates the scheduler of one account's store. A new token needs a new controller. */
export function createSyncController(
  store: LocalStore,
  client: HttpClient,
  syncMedia: MediaStep,
): SyncController {
  const status = createStore<SyncStatus>(() => ({
    ...createOutcome('idle'),
    lastSyncedAt: selectLocalValue(store.state.getState(), LAST_SYNCED_AT),
    waitingRowCount: 0,
    waitingUploadCount: 0,
    progress: null,
  }));
  const abortController = new AbortController();
  const { signal } = abortController;
  const enqueueTask = createTaskQueue();
  let queuedCycle: Promise<SyncStatus> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let backoff: Backoff | null = null;
  let pageSize = MAX_PAGE_ROWS;
  let unsubscribeFromEdits: (() => void) | undefined;

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    if (!signal.aborted) timer = setTimeout(requestSync, delayMs);
  }

  function reportError(error: unknown): void {
    if (!signal.aborted) status.setState({ ...classifySyncError(error), progress: null });
  }

  async function refreshCounts(): Promise<void> {
    if (signal.aborted) return;
    const counts = await store.read(async (reader) => {
      const refusedRows = await reader.getLocalValue(REFUSED_ROWS);
      return {
        lastSyncedAt: await reader.getLocalValue(LAST_SYNCED_AT),
        waitingRowCount: (await countDirtyRows(reader)) - refusedRows.length,
        waitingUploadCount: (await reader.getLocalValue(PENDING_UPLOADS)).length,
      };
    });
    status.setState(counts);
  }

  async function syncRows(): Promise<void> {
    await syncStore(store, client, {
      pageSize,
      signal,
      onProgress: (progress) => status.setState({ progress }),
    });
    status.setState({ progress: null });
    await refreshCounts();
  }

  async function syncFiles(): Promise<void> {
    if (signal.aborted) return;
    const wasServerRestored = selectLocalValue(store.state.getState(), WAS_SERVER_RESTORED);
    await syncMedia({ wasServerRestored, signal });
    if (wasServerRestored && !signal.aborted) {
      await store.commit((transaction) => transaction.clearLocalValue(WAS_SERVER_RESTORED));
    }
  }

  async function syncRowsAndFiles(): Promise<SyncOutcome> {
    await syncRows();
    try {
      await syncFiles();
    } finally {
      // Repairs and finished uploads dirty rows, also when a later upload fails.
      await refreshCounts();
      if (status.getState().waitingRowCount > 0) await syncRows();
    }
    const refusedRows = selectLocalValue(store.state.getState(), REFUSED_ROWS);
    return refusedRows.some((refused) => refused.reason === 'storage_full')
      ? createOutcome('storage_full', STORAGE_FULL_MESSAGE)
      : createOutcome('idle');
  }

  async function runCycle(): Promise<void> {
    if (signal.aborted || status.getState().phase === 'unauthorized') return;
    clearTimeout(timer);
    status.setState(createOutcome('syncing'));
    try {
      status.setState(await syncRowsAndFiles());
      backoff = null;
      pageSize = MAX_PAGE_ROWS;
    } catch (error) {
      reportError(error);
      if (status.getState().phase === 'unauthorized') return;
      if (error instanceof RequestError && error.kind === 'timeout') {
        pageSize = PAGE_SIZE_AFTER_TIMEOUT;
      }
      backoff = { failureCount: (backoff?.failureCount ?? 0) + 1, failedAt: Date.now() };
      scheduleSync(calculateRetryDelay(backoff));
    }
    // The connection may be back by the next launch, so being offline leaves no backoff for it.
    const isOffline = status.getState().phase === 'offline';
    if (!signal.aborted) await writeBackoff(store.id, isOffline ? null : backoff);
  }

  function requestSync(): Promise<SyncStatus> {
    queuedCycle ??= enqueueTask(async () => {
      queuedCycle = null;
      await runCycle().catch(reportError);
      return status.getState();
    });
    return queuedCycle;
  }

  function handleEdit(): void {
    refreshCounts().catch(reportError);
    // Edits do not cut short the backoff from a server that is failing or out of reach.
    const { phase } = status.getState();
    if (phase !== 'failed' && phase !== 'offline') scheduleSync(EDIT_DEBOUNCE_MS);
  }

  return {
    status,
    requestSync,
    async start() {
      unsubscribeFromEdits ??= store.subscribeToEdits(handleEdit);
      backoff = await readBackoff(store.id);
      scheduleSync(backoff ? calculateRetryDelay(backoff) : 0);
      await refreshCounts();
    },
    stop() {
      abortController.abort();
      clearTimeout(timer);
      unsubscribeFromEdits?.();
    },
  };
}
