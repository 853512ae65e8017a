// The expo-sqlite API on sql.js, so that the phone's SQL runs on a real SQLite engine.
import initSqlJs from 'sql.js';

const databases = new Map();
let engine;
let writeError = null;

/** Makes every write reject with `error`, until called with null. */
export function setWriteError(error) {
  writeError = error;
}

export function resetDatabases() {
  databases.clear();
  writeError = null;
}

export function exportDatabaseFile(name) {
  return databases.get(name).export();
}

export async function importDatabaseFile(name, bytes) {
  engine ??= await initSqlJs();
  databases.set(name, new engine.Database(bytes));
}

export async function openDatabaseAsync(name) {
  engine ??= await initSqlJs();
  if (!databases.has(name)) databases.set(name, new engine.Database());
  const database = databases.get(name);
  let isInTransaction = false;
  let isClosed = false;

  function assertOpen() {
    if (isClosed) throw new Error(`Access to closed database: ${name}`);
  }

  return {
    async execAsync(sql) {
      assertOpen();
      database.exec(sql);
      isInTransaction = sql.startsWith('BEGIN');
    },
    async runAsync(sql, params) {
      assertOpen();
      if (writeError) throw writeError;
      database.run(sql, params);
    },
    async getAllAsync(sql, params) {
      assertOpen();
      const statement = database.prepare(sql, params);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },
    isInTransactionAsync: async () => isInTransaction,
    async closeAsync() {
      isClosed = true;
    },
  };
}

export async function deleteDatabaseAsync(name) {
  if (!databases.has(name)) throw new Error(`Database '${name}' not found`);
  databases.get(name).close();
  databases.delete(name);
}
