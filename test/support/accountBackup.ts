import { getTableName } from 'drizzle-orm';

import { SYNCED_TABLES } from '@/server/db/syncedTables';
import { syncCheckpoints, syncStates } from '@/server/db/syncStateTables';

const TABLES = [syncStates, syncCheckpoints, ...Object.values(SYNCED_TABLES)].map(getTableName);

/** Copies one account's sync tables, and returns a function that puts the copy back. */
export async function backUpAccount(server, accountId) {
  const pool = server.database.$client;
  const columns = TABLES.map(
    (table) => `(select json_agg(t)::text from ${table} t where account_id = $1) as ${table}`,
  );
  const { rows } = await pool.query(`select ${columns.join()}`, [accountId]);

  return async function restoreBackup() {
    await pool.query('delete from sync_states where account_id = $1', [accountId]);
    for (const table of TABLES.filter((name) => rows[0][name] !== null)) {
      await pool.query(
        `insert into ${table} select * from json_populate_recordset(null::${table}, $1)`,
        [rows[0][table]],
      );
    }
  };
}
