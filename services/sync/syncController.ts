import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_PAGE_ROWS } from '@/models/sync';
import { TABLE_NAMES, type TableName } from '@/models/tables';
import type { LocalStore } from '@/store/localStore';
import { PENDING_UPLOADS } from '@/store/localValues';
import { selectLocalValue } from '@/store/selectors';
import { coalesceCalls } from '@/utils/taskQueue';

import type { HttpClient } from '../api/httpClient';
import { RequestError } from '../api/requestError';
import type { RefusedFile } from '../media/refusedFiles';
import type { Exchange } from './applyPage';
import { readBackoff, writeBackoff, type Backoff } from './syncSettings';
import {
  classifySyncError,
  createOutcome,
  INITIAL_SYNC_STATUS,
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
 * Uploads waiting files. If it rejects, it is retried with a backoff of its own.
 * `wasServerRestored` stays true until a call with it set has resolved.
 */
export type MediaStep = (context: {
  wasServerRestored: boolean;
  signal: AbortSignal;
  onFileRefused: (file: RefusedFile) => void;
}) => Promise<void>;

/** Started after each row sync. Nothing waits for it, so it must not reject. */
export type PrefetchStep = (context: {
  /** The tables with rows pushed or pulled since the previous call. */
  changedTables: TableName[];
  signal: AbortSignal;
}) => Promise<void>;

export interface SyncController {
  readonly status: Pick<StoreApi<SyncStatus>, 'getState' | 'getInitialState' | 'subscribe'>;
  /** Syncs now, or when a stored backoff ends, and from then on after every edit. */
  start(): Promise<void>;
  /** Final: a reply in flight is dropped, and the store may be closed at once. */
  stop(): void;
  /** Syncs rows and then files, ignoring backoff. Failures go to the status. */
  requestSync(): Promise<SyncStatus>;
}

/** Never more than the full delay, even if the clock was set back. */
function calculateRetryDelay({ failureCount, failedAt }: Backoff): number {
  const delay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return Math.min(delay, Math.max(0, failedAt + delay - Date.now()));
}

function extendBackoff(backoff: Backoff | null): Backoff {
  return { failureCount: (backoff?.failureCount ?? 0) + 1, failedAt: Date.now() };
}

/**
 * Creates the scheduler of one account's store. A new token needs a new controller. Rows and files
 * have separate cycles, so that a slow or failing upload never delays an edit.
 */
export function createSyncController(
  store: LocalStore,
  client: HttpClient,
  syncMedia: MediaStep,
  prefetchMedia?: PrefetchStep,
): SyncController {
  const status = createStore<SyncStatus>(() => ({
    ...INITIAL_SYNC_STATUS,
    lastSyncedAt: selectLocalValue(store.state.getState(), LAST_SYNCED_AT),
  }));
  const abortController = new AbortController();
  const { signal } = abortController;
  const requestRowCycle = coalesceCalls(runRowCycle);
  const requestFileCycle = coalesceCalls(runFileCycle);
  const outcomes = { rows: createOutcome('idle'), files: createOutcome('idle') };
  const changedTables = new Set<TableName>();
  let rowTimer: ReturnType<typeof setTimeout> | undefined;
  let fileTimer: ReturnType<typeof setTimeout> | undefined;
  let rowBackoff: Backoff | null = null;
  let fileBackoff: Backoff | null = null;
  let pageSize = MAX_PAGE_ROWS;
  let unsubscribeFromEdits: (() => void) | undefined;

  function scheduleRowCycle(delayMs: number): void {
    clearTimeout(rowTimer);
    if (signal.aborted) return;
    rowTimer = setTimeout(
      () => runCycles({ includeFiles: outcomes.files.phase !== 'failed' }),
      delayMs,
    );
  }

  /** The status shows the outcome of the files only while the rows are idle. */
  function setOutcome(cycle: keyof typeof outcomes, outcome: SyncOutcome): void {
    outcomes[cycle] = outcome;
    if (signal.aborted) return;
    status.setState(outcomes.rows.phase === 'idle' ? outcomes.files : outcomes.rows);
  }

  function isPaused(): boolean {
    return signal.aborted || Object.values(outcomes).some(({ phase }) => phase === 'unauthorized');
  }

  function reportError(error: unknown): void {
    setOutcome('rows', classifySyncError(error));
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

  function recordChangedTables({ sent, reply }: Exchange): void {
    for (const table of TABLE_NAMES) {
      if (sent.rows[table] || reply.rows[table]) changedTables.add(table);
    }
  }

  async function syncRows(): Promise<SyncOutcome> {
    await syncStore(store, client, {
      pageSize,
      signal,
      onExchange: recordChangedTables,
      onProgress: (progress) => status.setState({ progress }),
    }).finally(() => status.setState({ progress: null }));
    await refreshCounts();
    const refusedRows = selectLocalValue(store.state.getState(), REFUSED_ROWS);
    return refusedRows.some((refused) => refused.reason === 'storage_full')
      ? createOutcome('storage_full', STORAGE_FULL_MESSAGE)
      : createOutcome('idle');
  }

  async function syncFiles(): Promise<void> {
    const wasServerRestored = selectLocalValue(store.state.getState(), WAS_SERVER_RESTORED);
    await syncMedia({
      wasServerRestored,
      signal,
      onFileRefused: (file) =>
        status.setState(({ refusedFiles }) => ({ refusedFiles: [...refusedFiles, file] })),
    }).finally(refreshCounts);
    if (wasServerRestored && !signal.aborted) {
      await store.commit((transaction) => transaction.clearLocalValue(WAS_SERVER_RESTORED));
    }
  }

  /** Resolves to whether the rows were synced. */
  async function runRowCycle(): Promise<boolean> {
    if (isPaused()) return false;
    setOutcome('rows', createOutcome('syncing'));
    let outcome: SyncOutcome;
    try {
      outcome = await syncRows();
      rowBackoff = null;
      pageSize = MAX_PAGE_ROWS;
      void prefetchMedia?.({ changedTables: [...changedTables], signal });
      changedTables.clear();
    } catch (error) {
      outcome = classifySyncError(error);
      if (outcome.phase === 'unauthorized') throw error;
      if (error instanceof RequestError && error.kind === 'timeout') {
        pageSize = PAGE_SIZE_AFTER_TIMEOUT;
      }
      rowBackoff = extendBackoff(rowBackoff);
    }
    // The connection may be back by the next launch, so being offline leaves no backoff for it.
    const storedBackoff = outcome.phase === 'offline' ? null : rowBackoff;
    if (rowBackoff) scheduleRowCycle(calculateRetryDelay(rowBackoff));
    if (!signal.aborted) await writeBackoff(store.id, storedBackoff);
    setOutcome('rows', outcome);
    return rowBackoff === null;
  }

  async function runFileCycle(): Promise<void> {
    if (isPaused()) return;
    clearTimeout(fileTimer);
    setOutcome('files', createOutcome('syncing'));
    try {
      await syncFiles();
      fileBackoff = null;
      setOutcome('files', createOutcome('idle'));
    } catch (error) {
      fileBackoff = extendBackoff(fileBackoff);
      setOutcome('files', classifySyncError(error));
      if (!isPaused()) fileTimer = setTimeout(requestFileCycle, calculateRetryDelay(fileBackoff));
    }
  }

  async function runCycles({ includeFiles }: { includeFiles: boolean }): Promise<void> {
    clearTimeout(rowTimer);
    rowTimer = undefined;
    try {
      if (!(await requestRowCycle())) return;
      if (includeFiles) await requestFileCycle();
      // Repairs and finished uploads dirty rows, also when a later upload fails.
      if (status.getState().waitingRowCount > 0 && !rowBackoff) await requestRowCycle();
    } catch (error) {
      reportError(error);
    }
  }

  function handleEdit(): void {
    refreshCounts().catch(reportError);
    // Edits do not cut short the backoff from a server that is failing or out of reach.
    if (outcomes.rows.phase === 'failed' || outcomes.rows.phase === 'offline') return;
    // Each finished upload is an edit, so a long queue would keep restarting the debounce.
    if (outcomes.files.phase === 'syncing' && rowTimer !== undefined) return;
    scheduleRowCycle(EDIT_DEBOUNCE_MS);
  }

  return {
    status,
    async requestSync() {
      await runCycles({ includeFiles: true });
      return status.getState();
    },
    async start() {
      unsubscribeFromEdits ??= store.subscribeToEdits(handleEdit);
      rowBackoff = await readBackoff(store.id);
      scheduleRowCycle(rowBackoff ? calculateRetryDelay(rowBackoff) : 0);
      await refreshCounts();
    },
    stop() {
      abortController.abort();
      clearTimeout(rowTimer);
      clearTimeout(fileTimer);
      unsubscribeFromEdits?.();
    },
  };
}
