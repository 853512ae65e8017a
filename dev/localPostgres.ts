import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client } from 'pg';

import { ConfigError } from '@/server/config';
import { describeError } from '@/server/errorCauses';

const DEV_DATABASE_NAME = 'chalkbid_dev';
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** Addresses the local PostgreSQL as psql does: as the current user, by socket where one exists. */
export function getLocalDatabaseUrl(databaseName: string): string {
  const port = process.env.PGPORT ?? '5432';
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.${port}`),
  );
  const host = encodeURIComponent(process.env.PGHOST ?? socketDirectory ?? 'localhost');
  return `postgresql://${user}@${host}:${port}/${databaseName}`;
}

/** Runs one statement on a connection of its own, and returns the rows. */
export async function executeStatement(databaseUrl: string, statement: string): Promise<unknown[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

export async function createEmptyDatabase(adminUrl: string, name: string): Promise<void> {
  await executeStatement(adminUrl, `create database ${name} template template0 encoding 'UTF8'`);
}

/** Creates the dev database in the local PostgreSQL unless it exists, and returns its URL. */
export async function createDevDatabase(): Promise<string> {
  const adminUrl = getLocalDatabaseUrl('postgres');
  try {
    const query = `select 1 from pg_database where datname = '${DEV_DATABASE_NAME}'`;
    const rows = await executeStatement(adminUrl, query);
    if (rows.length === 0) await createEmptyDatabase(adminUrl, DEV_DATABASE_NAME);
  } catch (error) {
    throw new ConfigError(
      [
        `Cannot use the local PostgreSQL: ${describeError(error)}`,
        'Start it:            sudo service postgresql start   (macOS: brew services start postgresql)',
        'Create your role:    sudo -u postgres createuser --createdb "$USER"',
        'Or use another one:  DATABASE_URL=postgresql://user:password@host:5432/name npm run dev',
      ].join('\n  '),
    );
  }
  return getLocalDatabaseUrl(DEV_DATABASE_NAME);
}
