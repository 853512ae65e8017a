import { and, eq, ne } from 'drizzle-orm';

import type {
  AuthResponse,
  ChangePasswordRequest,
  Credentials,
  DeleteAccountRequest,
} from '@/models/account';
import { ApiError } from '@/models/apiError';

import { accounts, authTokens, pendingMediaDeletions, resetCodes } from '../db/accountTables';
import type { QueryExecutor } from '../db/connection';
import type { AppDependencies } from '../dependencies';
import { type Account, lockAccount } from './accountLock';
import { deleteAccountMedia } from './media';
import { assertUncommonPassword, hashSecret, verifySecret } from './passwords';
import { consumeRateLimit, resetRateLimit } from './rateLimiter';
import { createUnauthorizedError, issueToken, type Session } from './tokens';

export async function findAccountByEmail(
  executor: QueryExecutor,
  email: string,
): Promise<Account | undefined> {
  const [account] = await executor.select().from(accounts).where(eq(accounts.email, email));
  return account;
}

async function getAccountEmail(executor: QueryExecutor, accountId: string): Promise<string> {
  const [account] = await executor.select().from(accounts).where(eq(accounts.id, accountId));
  if (!account) throw createUnauthorizedError();
  return account.email;
}

function createWrongPasswordError(field: string): ApiError {
  return new ApiError('wrong_password', 'This password is wrong.', { field });
}

/** Runs `action` under the account's lock if the credentials match, or throws `mismatchError`. */
async function runWithCredentials<T>(
  dependencies: AppDependencies,
  { email, password }: Credentials,
  mismatchError: ApiError,
  action: (transaction: QueryExecutor, accountId: string) => Promise<T>,
): Promise<T> {
  const { database } = dependencies;
  await consumeRateLimit(dependencies, 'passwordAttemptsByEmail', email);
  const account = await findAccountByEmail(database, email);
  const isMatch = await verifySecret(account?.passwordHash, password);
  if (!account || !isMatch) throw mismatchError;
  await resetRateLimit(dependencies, 'passwordAttemptsByEmail', email);

  return database.transaction(async (transaction) => {
    // The password may have changed while its hash was being verified.
    const { passwordHash } = await lockAccount(transaction, account.id);
    if (passwordHash !== account.passwordHash) throw mismatchError;
    return action(transaction, account.id);
  });
}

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

export function logIn(
  dependencies: AppDependencies,
  credentials: Credentials,
): Promise<AuthResponse> {
  return runWithCredentials(
    dependencies,
    credentials,
    new ApiError('invalid_credentials', 'The e-mail address or password is wrong.'),
    async (transaction, accountId) => ({
      token: await issueToken(transaction, accountId),
      accountId,
      email: credentials.email,
    }),
  );
}

/** Also revokes the account's reset code and all its tokens but `keptTokenHash`. */
export async function replacePassword(
  transaction: QueryExecutor,
  accountId: string,
  newPassword: string,
  keptTokenHash = '',
): Promise<void> {
  const passwordHash = await hashSecret(newPassword);
  await transaction.update(accounts).set({ passwordHash }).where(eq(accounts.id, accountId));
  await transaction.delete(resetCodes).where(eq(resetCodes.accountId, accountId));
  await transaction
    .delete(authTokens)
    .where(and(eq(authTokens.accountId, accountId), ne(authTokens.tokenHash, keptTokenHash)));
}

export async function changePassword(
  dependencies: AppDependencies,
  { accountId, tokenHash }: Session,
  { currentPassword, newPassword }: ChangePasswordRequest,
): Promise<void> {
  assertUncommonPassword(newPassword, 'newPassword');
  await runWithCredentials(
    dependencies,
    { email: await getAccountEmail(dependencies.database, accountId), password: currentPassword },
    createWrongPasswordError('currentPassword'),
    (transaction) => replacePassword(transaction, accountId, newPassword, tokenHash),
  );
}

export async function deleteAccount(
  dependencies: AppDependencies,
  { accountId }: Session,
  { password }: DeleteAccountRequest,
): Promise<void> {
  await runWithCredentials(
    dependencies,
    { email: await getAccountEmail(dependencies.database, accountId), password },
    createWrongPasswordError('password'),
    async (transaction) => {
      // Every table of account data references `accounts` with ON DELETE CASCADE.
      await transaction.delete(accounts).where(eq(accounts.id, accountId));
      await transaction.insert(pendingMediaDeletions).values({ accountId });
    },
  );
  await deleteAccountMedia(dependencies, accountId);
}
