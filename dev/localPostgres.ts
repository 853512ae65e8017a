import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client } from 'pg';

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
