import { createRandomId } from '@/device/randomId';
import {
  countRows,
  hasMorePages,
  INITIAL_CHECKPOINT,
  MAX_PAGE_ROWS,
  SYNC_PROTOCOL_VERSION,
  type Refusal,
  type SyncReply,
} from '@/models/sync';
import { TABLE_NAMES } from '@/models/tables';
import type { LocalStore } from '@/store/localStore';
import { ESTIMATE_NUMBERING } from '@/store/localValues';
import type { StoreTransaction } from '@/store/StoreTransaction';

import type { HttpClient } from '../api/httpClient';
import { sendSyncRequest } from '../api/syncApi';
import { applyPage, type Exchange } from './applyPage';
import { readPushPage, type PushPage } from './pushPage';
import { markParentsUnchecked, repairParents } from './repairs';
import {
  clearSyncSettings,
  readStoredCursor,
  resolveCursor,
  writeStoredCursor,
} from './syncSettings';
import { LAST_SYNCED_AT, REPLICA, WAS_SERVER_RESTORED, type Replica } from './syncValues';
import { countDirtyRows } from './workCounts';

export interface SyncProgress {
  direction: 'upload' | 'download';
  /** From 0 to 1. */
  fraction: number;
}

interface SyncOptions {
  pageSize?: number;
  /** Once it is aborted, no request is sent and no reply is applied. */
  signal?: AbortSignal;
  /** Called after each page. */
  onExchange?: (exchange: Exchange) => void;
  /** Called after each page but the last. */
  onProgress?: (progress: SyncProgress) => void;
}

function createReplica(): Replica {
  return { id: createRandomId(), replyCount: 0, checkpoint: INITIAL_CHECKPOINT };
}

/** The id is stored before the first request, so that a retry is granted the same numbers. */
function ensureReplica(store: LocalStore): Promise<void> {
  return store.commit((transaction) =>
    transaction.updateLocalValue(REPLICA, (replica) => replica ?? createReplica()),
  );
}

function isLastExchange({ sent, reply }: Exchange): boolean {
  return !sent.hasMore && !hasMorePages(reply);
}

/** The server may have lost any row and may grant any number again, so everything starts over. */
async function resetAfterServerRestore(transaction: StoreTransaction): Promise<void> {
  for (const table of TABLE_NAMES) {
    const entries = await transaction.listEntries(table);
    const dirtyEntries = entries.map(({ row }) => ({ row, dirty: true }));
    await transaction.putEntries(table, dirtyEntries);
  }
  await transaction.updateLocalValue(ESTIMATE_NUMBERING, (value) => ({ ...value, reserved: [] }));
  await transaction.setLocalValue(REPLICA, createReplica());
  await transaction.setLocalValue(WAS_SERVER_RESTORED, true);
}

/** Returns null, with `reply` unapplied, if another tab has applied one since `replica` was read. */
async function applyReply(
  transaction: StoreTransaction,
  replica: Replica,
  sent: PushPage,
  reply: SyncReply,
): Promise<Exchange | null> {
  const current = (await transaction.getLocalValue(REPLICA)) ?? replica;
  if (current.id !== replica.id || current.replyCount !== replica.replyCount) return null;
  if (reply.type === 'server_restored') {
    await resetAfterServerRestore(transaction);
    return null;
  }

  const exchange = { sent, reply };
  const pulledRows = await applyPage(transaction, exchange);
  await markParentsUnchecked(transaction, [sent.rows, pulledRows]);
  if (isLastExchange(exchange)) {
    await repairParents(transaction);
    await transaction.setLocalValue(LAST_SYNCED_AT, transaction.now);
  }
  const replyCount = replica.replyCount + 1;
  await transaction.setLocalValue(REPLICA, {
    ...replica,
    replyCount,
    checkpoint: reply.checkpoint,
  });
  return exchange;
}

/** Sends one request and applies its reply. Returns null if the request has to be made again. */
async function exchangePage(
  store: LocalStore,
  client: HttpClient,
  { pageSize = MAX_PAGE_ROWS, signal }: SyncOptions,
  skipped: Refusal[],
): Promise<Exchange | null> {
  // Read before the replica, so that another tab's newer cursor cannot seem to lead the database.
  const storedCursor = await readStoredCursor(store.id);
  const { replica, numbering, sent } = await store.read(async (reader) => ({
    replica: (await reader.getLocalValue(REPLICA)) ?? createReplica(),
    numbering: await reader.getLocalValue(ESTIMATE_NUMBERING),
    sent: await readPushPage(reader, pageSize, skipped),
  }));

  const reply = await sendSyncRequest(client, {
    protocolVersion: SYNC_PROTOCOL_VERSION,
    replicaId: replica.id,
    checkpoint: replica.checkpoint,
    cursor: resolveCursor(storedCursor, replica),
    pageSize,
    numbering,
    rows: sent.rows,
  });
  if (signal?.aborted) return null;

  const exchange = await store.commit((transaction) =>
    applyReply(transaction, replica, sent, reply),
  );
  if (exchange) {
    await writeStoredCursor(store.id, {
      replicaId: replica.id,
      replyCount: replica.replyCount + 1,
      cursor: exchange.reply.cursor,
    });
  }
  return exchange;
}

async function measureProgress(
  store: LocalStore,
  { reply }: Exchange,
  sentRowCount: number,
): Promise<SyncProgress> {
  if (hasMorePages(reply)) {
    return { direction: 'download', fraction: reply.cursor / reply.checkpoint.version };
  }
  const totalRowCount = sentRowCount + (await store.read(countDirtyRows));
  return { direction: 'upload', fraction: sentRowCount / Math.max(totalRowCount, 1) };
}

/**
 * Pushes every dirty row and pulls every change, page by page. It rejects when a request or a
 * write fails; the pages applied until then stay applied. A refused row is tried once a call.
 */
export async function syncStore(
  store: LocalStore,
  client: HttpClient,
  options: SyncOptions = {},
): Promise<void> {
  await ensureReplica(store);
  const refusals: Refusal[] = [];
  let sentRowCount = 0;
  while (!options.signal?.aborted) {
    const exchange = await exchangePage(store, client, options, refusals);
    if (!exchange) continue;
    options.onExchange?.(exchange);
    if (isLastExchange(exchange)) return;
    refusals.push(...exchange.sent.refusals, ...exchange.reply.refusals);
    sentRowCount += countRows(exchange.sent.rows);
    options.onProgress?.(await measureProgress(store, exchange, sentRowCount));
  }
}

/** One small request from a new store. A reply to cursor 0 always holds the company. */
export async function pullCompanyAndNumbering(
  store: LocalStore,
  client: HttpClient,
): Promise<void> {
  await ensureReplica(store);
  await exchangePage(store, client, { pageSize: 1 }, []);
  // The first full sync starts at cursor 0 too, to get a full page of priority rows.
  await clearSyncSettings(store.id);
}
