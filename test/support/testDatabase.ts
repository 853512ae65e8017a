import { randomBytes } from 'node:crypto';

import { createEmptyDatabase, executeStatement, getLocalDatabaseUrl } from '@/dev/localPostgres';

/** DATABASE_URL says only where PostgreSQL is. Tests never write to the database that it names. */
export const adminDatabaseUrl = process.env.DATABASE_URL || getLocalDatabaseUrl('postgres');

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `chalkbid_test_${randomBytes(8).toString('hex')}`;
  await createEmptyDatabase(adminDatabaseUrl, name);
  return {
    name,
    // Not `new URL()`, which rejects the socket form postgresql://user@/name?host=/path.
    url: adminDatabaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`),
    async drop() {
      await executeStatement(adminDatabaseUrl, `drop database if exists ${name} with (force)`);
    },
  };
}
