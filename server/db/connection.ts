import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';
import type { Logger } from 'pino';

import { runMigrations } from './migrate';

export type Database = NodePgDatabase & { $client: Pool };
/** The database or an open transaction. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 10_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

function createDatabase(pool: Pool): Database {
  const database = drizzle(pool, DRIZZLE_OPTIONS);
  // Drizzle never releases a pooled connection whose BEGIN fails, so outages would drain the pool.
  database.transaction = async (callback, transactionConfig) => {
    const client = await pool.connect();
    try {
      return await drizzle(client, DRIZZLE_OPTIONS).transaction(callback, transactionConfig);
    } finally {
      client.release();
    }
  };
  return database;
}

/** Connects to `databaseUrl` and applies pending migrations. */
export async function openDatabase(databaseUrl: string, logger: Logger): Promise<Database> {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An 'error' event without a listener ends the process. The pool emits it for idle connections.
  // A connection in use emits its own, and also rejects its query, which reports the failure.
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle PostgreSQL connection lost'));
  pool.on('connect', (client) => client.on('error', () => {}));
  try {
    await runMigrations(pool);
  } catch (error) {
    await pool.end();
    throw error;
  }
  return createDatabase(pool);
}

export function closeDatabase(database: Database): Promise<void> {
  return database.$client.end();
}
