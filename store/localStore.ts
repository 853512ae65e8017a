import { createStore, type StoreApi } from 'zustand/vanilla';

import { deleteDatabase, openDatabase } from '@/device/database';
import type { RecordKey, RecordTransaction } from '@/device/database/types';
import type { Timestamp } from '@/models/fields';
import { UserError } from '@/models/userError';
import { groupByKey } from '@/utils/collections';
import { createTaskQueue } from '@/utils/taskQueue';

import { migrateStore, MIGRATIONS } from './migrations';
import {
  applyChanges,
  createChildrenKey,
  EMPTY_STATE,
  type RecordChange,
  type StoreState,
} from './state';
import { StoreReader } from './StoreReader';
import { StoreTransaction } from './StoreTransaction';
import { LIST_TABLES, LOCAL_VALUES_TABLE, SUMMARIES_TABLE, type ChildTable } from './tableLayout';

export const GUEST_STORE_ID = 'guest';

/** The data of the guest or of one account on this device. */
export interface LocalStore {
  readonly id: string;
  readonly deviceId: string;
  readonly state: Pick<StoreApi<StoreState>, 'getState' | 'subscribe'>;
  /**
   * The only write path. Runs `work` atomically and updates `state` once the data is stored.
   * `work` must await nothing but the transaction's own methods.
   */
  commit<T>(work: (transaction: StoreTransaction) => Promise<T>): Promise<T>;
  /** Reads a consistent snapshot that includes every commit requested before it. */
  read<T>(work: (reader: StoreReader) => Promise<T>): Promise<T>;
  /** Loads the children of `parentId` into `state`, where later commits keep them current. */
  loadChildren(table: ChildTable, parentId: string): Promise<void>;
  /** Calls `listener` after each commit that wrote a dirty row. Returns the unsubscribe function. */
  subscribeToEdits(listener: () => void): () => void;
  close(): Promise<void>;
}

export interface LocalStoreOptions {
  id: string;
  deviceId: string;
  getTime?: () => Timestamp;
}

function getDatabaseName(storeId: string): string {
  return `chalkbid-${storeId}`;
}

export function rethrowAsUserError(error: unknown): never {
  if (error instanceof UserError) throw error;
  throw new UserError(
    "Your change couldn't be saved. Check that this device has free storage, then try again.",
    { cause: error },
  );
}

async function readStartupRecords(records: RecordTransaction): Promise<RecordChange[]> {
  const tables = [...LIST_TABLES, SUMMARIES_TABLE, LOCAL_VALUES_TABLE];
  const recordsByTable = await Promise.all(tables.map((table) => records.listTable(table)));
  return recordsByTable.flat().map((record) => ({ table: record.table, id: record.id, record }));
}

async function readChanges(records: RecordTransaction, keys: RecordKey[]): Promise<RecordChange[]> {
  const changes: RecordChange[] = [];
  for (const [table, tableKeys] of groupByKey(keys, (key) => key.table)) {
    const ids = tableKeys.map((key) => key.id);
    const found = await records.getRecords(table, ids);
    const recordsById = new Map(found.map((record) => [record.id, record]));
    for (const id of ids) changes.push({ table, id, record: recordsById.get(id) ?? null });
  }
  return changes;
}

export async function openLocalStore(options: LocalStoreOptions): Promise<LocalStore> {
  const { id, deviceId, getTime = Date.now } = options;
  const state = createStore<StoreState>(() => EMPTY_STATE);
  const editListeners = new Set<() => void>();
  const enqueueTask = createTaskQueue();

  const database = await openDatabase(getDatabaseName(id), (keys) => {
    void loadRecords((records) => readChanges(records, keys));
  });

  function loadRecords(
    read: (records: RecordTransaction) => Promise<RecordChange[]>,
  ): Promise<void> {
    return enqueueTask(async () => {
      const changes = await database.runTransaction('readonly', read);
      state.setState((current) => applyChanges(current, changes), true);
    });
  }

  function commit<T>(work: (transaction: StoreTransaction) => Promise<T>): Promise<T> {
    return enqueueTask(async () => {
      const { result, changes } = await database
        .runTransaction('readwrite', async (records) => {
          const transaction = new StoreTransaction(records, deviceId, getTime());
          return { result: await work(transaction), changes: await transaction.finalizeChanges() };
        })
        .catch(rethrowAsUserError);
      state.setState((current) => applyChanges(current, changes), true);
      if (changes.some((change) => change.record?.dirty)) {
        for (const listener of editListeners) listener();
      }
      return result;
    });
  }

  function runRead<T>(work: (reader: StoreReader) => Promise<T>): Promise<T> {
    return database.runTransaction('readonly', (records) => work(new StoreReader(records)));
  }

  function loadChildren(table: ChildTable, parentId: string): Promise<void> {
    const key = createChildrenKey(table, parentId);
    return enqueueTask(async () => {
      if (state.getState().children.has(key)) return;
      const rows = await runRead((reader) => reader.listChildRows(table, parentId));
      state.setState(({ children }) => ({ children: new Map(children).set(key, rows) }));
    });
  }

  try {
    await enqueueTask(() =>
      database.runTransaction('readwrite', (records) => migrateStore(records, MIGRATIONS)),
    );
    await loadRecords(readStartupRecords);
  } catch (error) {
    await database.close();
    throw error;
  }

  return {
    id,
    deviceId,
    state,
    commit,
    read: (work) => enqueueTask(() => runRead(work)),
    loadChildren,
    subscribeToEdits(listener) {
      editListeners.add(listener);
      return () => editListeners.delete(listener);
    },
    close: () => enqueueTask(() => database.close()),
  };
}

/** Deletes the rows of a closed store. */
export function deleteLocalStore(storeId: string): Promise<void> {
  return deleteDatabase(getDatabaseName(storeId));
}
