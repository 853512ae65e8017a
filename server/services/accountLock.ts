import { eq } from 'drizzle-orm';

import { accounts } from '../db/accountTables';
import type { QueryExecutor } from '../db/connection';
import { createUnauthorizedError } from './tokens';

export type Account = typeof accounts.$inferSelect;

/** Locks the account's row until `transaction` ends. Throws a 401 if it was deleted meanwhile. */
export async function lockAccount(transaction: QueryExecutor, accountId: string): Promise<Account> {
  const [account] = await transaction
    .select()
    .from(accounts)
    .where(eq(accounts.id, accountId))
    .for('no key update');
  if (!account) throw createUnauthorizedError();
  return account;
}
