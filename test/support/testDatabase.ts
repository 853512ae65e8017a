import { randomBytes } from 'node:crypto';

import { executeStatement, getLocalDatabaseUrl } from '@/dev/localPostgres';

/** DATABASE_URL says only where PostgreSQL is. Tests never write to the database that it names. */
export const adminDatabaseUrl = process.env.DATABASE_URL || getLocalDatabaseUrl('postgres');

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `chalkbid_test_${randomBytes(8).toString('hex')}`;
  await executeStatement(
    adminDatabaseUrl,
    `create database ${name} template template0 encoding 'UTF8'`,
  );
  return {
    name,
    // Not `new URL()`, which rejects the socket form postgresql://user@/name?host=/path.
    url: adminDatabaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`),
    async drop() {
      await executeStatement(adminDatabaseUrl, `drop database if exists ${name} with (force)`);
    },
  };
}
