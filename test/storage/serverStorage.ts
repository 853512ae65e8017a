import { cpSync, readFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';
import { escapeLiteral } from 'pg';

import { executeStatement } from '@/dev/localPostgres';
import { createTestDatabase } from '@/test/support/testDatabase';
import { startTestServer } from '@/test/support/testServer';

import { getFixturePath, writeFixtureFile } from './fixtureFiles';

/** The table that Drizzle's migrator creates for itself. */
const MIGRATIONS_TABLE_SQL = `CREATE SCHEMA drizzle;
CREATE TABLE drizzle.__drizzle_migrations (id serial PRIMARY KEY, hash text NOT NULL, created_at bigint);`;
const MIGRATIONS_SEQUENCE_SQL = `SELECT setval('drizzle.__drizzle_migrations_id_seq', max(id)) FROM drizzle.__drizzle_migrations;`;

/** Referenced tables come first. */
const TABLE_NAMES_QUERY = `
  select schemaname || '.' || tablename as name from pg_tables
  where schemaname in ('public', 'drizzle')
  order by tablename <> 'accounts', tablename <> 'sync_states', tablename`;

async function dumpTable(databaseUrl, name) {
  const rows = await executeStatement(
    databaseUrl,
    `select row_to_json(t)::text as json from ${name} t`,
  );
  if (rows.length === 0) throw new Error(`The fixture leaves table ${name} empty`);
  const rowsJson = escapeLiteral(`[\n${rows.map((row) => row.json).join(',\n')}\n]`);
  return `INSERT INTO ${name} SELECT * FROM json_populate_recordset(NULL::${name}, ${rowsJson});`;
}

export async function saveServerStorage(release, { databaseUrl, mediaDirectory }) {
  const migrations = readMigrationFiles({ migrationsFolder: 'server/db/migrations' });
  const statements = [MIGRATIONS_TABLE_SQL, ...migrations.map(({ sql }) => sql.join(''))];
  for (const { name } of await executeStatement(databaseUrl, TABLE_NAMES_QUERY)) {
    statements.push(await dumpTable(databaseUrl, name));
  }
  statements.push(MIGRATIONS_SEQUENCE_SQL);
  writeFixtureFile(release, 'postgresql/database.sql', `${statements.join('\n')}\n`);
  cpSync(mediaDirectory, getFixturePath(release, 'postgresql/media'), { recursive: true });
}

/** Starts the current server on a copy of the database and media directory of `release`. */
export async function startFixtureServer(release) {
  const database = await createTestDatabase();
  try {
    await executeStatement(
      database.url,
      readFileSync(getFixturePath(release, 'postgresql/database.sql'), 'utf8'),
    );
    const server = await startTestServer({ config: { databaseUrl: database.url } });
    cpSync(getFixturePath(release, 'postgresql/media'), server.config.mediaDirectory, {
      recursive: true,
    });
    return { baseUrl: server.baseUrl, stop: () => server.stop().finally(database.drop) };
  } catch (error) {
    await database.drop();
    throw error;
  }
}
