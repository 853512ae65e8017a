import { and, eq } from 'drizzle-orm';

import type { AuthResponse, Credentials } from '@/models/account';
import { ApiError } from '@/models/apiError';

import { accounts } from '../db/accountTables';
import type { AppDependencies } from '../dependencies';
import { assertUncommonPassword, hashSecret, verifySecret } from './passwords';
import { consumeRateLimit, resetRateLimit } from './rateLimiter';
import { issueToken } from './tokens';

export async function createAccount(
  { database }: AppDependencies,
  { email, password }: Credentials,
): Promise<AuthResponse> {
  assertUncommonPassword(password, 'password');
  const passwordHash = await hashSecret(password);
  return database.transaction(async (transaction) => {
    const [account] = await transaction
      .insert(accounts)
      .values({ email, passwordHash })
      .onConflictDoNothing()
      .returning({ id: accounts.id });
    if (!account) {
      const message = 'This e-mail address already has an account. Sign in instead.';
      throw new ApiError('email_taken', message, { field: 'email' });
    }
    return { token: await issueToken(transaction, account.id), accountId: account.id, email };
  });
}

export async function logIn(
  dependencies: AppDependencies,
  { email, password }: Credentials,
): Promise<AuthResponse> {
  const { database } = dependencies;
  await consumeRateLimit(dependencies, 'passwordAttemptsByEmail', email);
  const [account] = await database
    .select()
    .from(accounts)
    .where(and(eq(accounts.email, email)));
  if (!(await verifySecret(account?.passwordHash, password)) || !account) {
    throw new ApiError('invalid_credentials', 'The e-mail address or password is wrong.');
  }
  await resetRateLimit(dependencies, 'passwordAttemptsByEmail', email);
  return { token: await issueToken(database, account.id), accountId: account.id, email };
}
