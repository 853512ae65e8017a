import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type {
  Database,
  ExternalChangeListener,
  RecordTransaction,
  StoredRecord,
  TransactionMode,
} from './types';

const SCHEMA_SQL = `
  PRAGMA journal_mode = WAL;
  CREATE TABLE IF NOT EXISTS records (
    table_name TEXT NOT NULL,
    id TEXT NOT NULL,
    parent_id TEXT,
    dirty INTEGER NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (table_name, id)
  );
  CREATE INDEX IF NOT EXISTS records_by_parent ON records (table_name, parent_id);
  CREATE INDEX IF NOT EXISTS dirty_records ON records (table_name, dirty, parent_id, id)
    WHERE dirty = 1;
`;

type SqlRecord = Omit<StoredRecord, 'table' | 'dirty'> & { dirty: number };

function createRecordTransaction(sqlite: SQLiteDatabase): RecordTransaction {
  async function selectRecords(
    table: string,
    clause: string,
    ...params: (string | number)[]
  ): Promise<StoredRecord[]> {
    const rows = await sqlite.getAllAsync<SqlRecord>(
      `SELECT id, parent_id AS parentId, dirty, json FROM records WHERE table_name = ? ${clause}`,
      [table, ...params],
    );
    return rows.map((row) => ({ ...row, table, dirty: row.dirty === 1 }));
  }

  return {
    getRecords: (table, ids) =>
      selectRecords(table, 'AND id IN (SELECT value FROM json_each(?))', JSON.stringify(ids)),
    listTable: (table) => selectRecords(table, ''),
    listChildren: (table, parentId) => selectRecords(table, 'AND parent_id = ?', parentId),
    listDirty: (table, limit) =>
      selectRecords(table, 'AND dirty = 1 ORDER BY parent_id, id LIMIT ?', limit),
    async countDirty(table) {
      const [result] = await sqlite.getAllAsync<{ count: number }>(
        'SELECT count(*) AS count FROM records WHERE table_name = ? AND dirty = 1',
        [table],
      );
      return result?.count ?? 0;
    },
    async putRecords(records) {
      // One statement for the whole batch: each call crosses into native code.
      await sqlite.runAsync(
        `INSERT OR REPLACE INTO records
         SELECT value ->> 'table', value ->> 'id', value ->> 'parentId', value ->> 'dirty',
                value ->> 'json'
         FROM json_each(?)`,
        [JSON.stringify(records)],
      );
    },
    async deleteRecord({ table, id }) {
      await sqlite.runAsync('DELETE FROM records WHERE table_name = ? AND id = ?', [table, id]);
    },
  };
}

/** A phone has one connection for each database, so `_onExternalChange` is never called. */
export async function openDatabase(
  name: string,
  _onExternalChange: ExternalChangeListener,
): Promise<Database> {
  const sqlite = await openDatabaseAsync(`${name}.db`);
  await sqlite.execAsync(SCHEMA_SQL);
  const records = createRecordTransaction(sqlite);

  async function runTransaction<T>(
    mode: TransactionMode,
    work: (records: RecordTransaction) => Promise<T>,
  ): Promise<T> {
    await sqlite.execAsync(mode === 'readwrite' ? 'BEGIN IMMEDIATE' : 'BEGIN');
    try {
      const result = await work(records);
      await sqlite.execAsync('COMMIT');
      return result;
    } catch (error) {
      // SQLITE_FULL can end the transaction itself; an unconditional ROLLBACK would mask it.
      if (await sqlite.isInTransactionAsync()) await sqlite.execAsync('ROLLBACK');
      throw error;
    }
  }

  return { runTransaction, close: () => sqlite.closeAsync() };
}

export function deleteDatabase(name: string): Promise<void> {
  return deleteDatabaseAsync(`${name}.db`);
}
