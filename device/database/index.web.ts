import { deleteDB, openDB, type DBSchema, type IDBPObjectStore } from 'idb';

import type {
  Database,
  ExternalChangeListener,
  RecordKey,
  RecordTransaction,
  StoredRecord,
  TransactionMode,
} from './types';

/** An index skips values that lack its key, so each index holds only the records it serves. */
interface IndexedRecord {
  id: string;
  json: string;
  parentKey?: string;
  dirtyKey?: string;
}

interface Schema extends DBSchema {
  records: { key: string; value: IndexedRecord; indexes: { parentKey: string; dirtyKey: string } };
}

type ObjectStore = IDBPObjectStore<Schema, ['records'], 'records', 'readwrite'>;

function createKey(table: string, id: string): string {
  return `${table}/${id}`;
}

function createTableRange(table: string): IDBKeyRange {
  return IDBKeyRange.bound(createKey(table, ''), createKey(table, '\uffff'));
}

export function encodeRecord({ table, id, parentId, dirty, json }: StoredRecord): IndexedRecord {
  return {
    id,
    json,
    ...(parentId !== null && { parentKey: createKey(table, parentId) }),
    ...(dirty && { dirtyKey: createKey(table, `${parentId ?? ''}/${id}`) }),
  };
}

function decodeRecords(table: string, values: (IndexedRecord | undefined)[]): StoredRecord[] {
  return values
    .filter((value) => value !== undefined)
    .map(({ id, json, parentKey, dirtyKey }) => ({
      table,
      id,
      parentId: parentKey?.slice(table.length + 1) ?? null,
      dirty: dirtyKey !== undefined,
      json,
    }));
}

function createRecordTransaction(store: ObjectStore, writtenKeys: RecordKey[]): RecordTransaction {
  return {
    async getRecords(table, ids) {
      const values = await Promise.all(ids.map((id) => store.get(createKey(table, id))));
      return decodeRecords(table, values);
    },
    async listTable(table) {
      return decodeRecords(table, await store.getAll(createTableRange(table)));
    },
    async listChildren(table, parentId) {
      return decodeRecords(
        table,
        await store.index('parentKey').getAll(createKey(table, parentId)),
      );
    },
    async listDirty(table, limit) {
      const range = createTableRange(table);
      return decodeRecords(table, await store.index('dirtyKey').getAll(range, limit));
    },
    countDirty: (table) => store.index('dirtyKey').count(createTableRange(table)),
    async putRecords(records) {
      await Promise.all(
        records.map(async (record) => {
          writtenKeys.push({ table: record.table, id: record.id });
          await store.put(encodeRecord(record), createKey(record.table, record.id));
        }),
      );
    },
    async deleteRecord(key) {
      writtenKeys.push(key);
      await store.delete(createKey(key.table, key.id));
    },
  };
}

export async function openDatabase(
  name: string,
  onExternalChange: ExternalChangeListener,
): Promise<Database> {
  const connection = await openDB<Schema>(name, 1, {
    upgrade(database) {
      const store = database.createObjectStore('records');
      store.createIndex('parentKey', 'parentKey');
      store.createIndex('dirtyKey', 'dirtyKey');
    },
    // Another tab is deleting this database and waits for this connection to close.
    blocking: (): void => connection.close(),
  });
  const channel = new BroadcastChannel(name);
  channel.onmessage = (event: MessageEvent<RecordKey[]>) => onExternalChange(event.data);

  async function runTransaction<T>(
    mode: TransactionMode,
    work: (records: RecordTransaction) => Promise<T>,
  ): Promise<T> {
    const transaction = connection.transaction('records', mode);
    const writtenKeys: RecordKey[] = [];
    const records = createRecordTransaction(transaction.store as ObjectStore, writtenKeys);
    const pendingResult = work(records).catch((error: unknown) => {
      // A failed request has already aborted the transaction.
      if (!transaction.error) transaction.abort();
      throw error;
    });
    const [result] = await Promise.all([pendingResult, transaction.done]);
    if (writtenKeys.length > 0) channel.postMessage(writtenKeys);
    return result;
  }

  return {
    runTransaction,
    async close() {
      channel.close();
      connection.close();
    },
  };
}

export function deleteDatabase(name: string): Promise<void> {
  return deleteDB(name);
}
