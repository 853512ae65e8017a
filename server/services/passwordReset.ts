import { randomInt } from 'node:crypto';

import { and, eq, gt, lt, sql } from 'drizzle-orm';

import {
  type AuthResponse,
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
  type ResetCodeRequest,
  type ResetPasswordRequest,
} from '@/models/account';
import { ApiError } from '@/models/apiError';

import { accounts, resetCodes } from '../db/accountTables';
import type { AppDependencies } from '../dependencies';
import { lockAccount } from './accountLock';
import { findAccountByEmail, replacePassword } from './accounts';
import type { MailMessage } from './mailer';
import { assertUncommonPassword, hashSecret, verifySecret } from './passwords';
import { consumeRateLimit, resetRateLimit } from './rateLimiter';
import { issueToken } from './tokens';

const MAX_ATTEMPT_COUNT = 5;

function composeResetMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: 'Your Chalkbid password reset code',
    text: [
      `Your code is ${code}`,
      '',
      `Enter it in Chalkbid within ${RESET_CODE_LIFETIME_MINUTES} minutes to choose a new password.`,
      'If you did not ask for it, ignore this e-mail. Nothing will change.',
    ].join('\n'),
  };
}

function createInvalidCodeError(): ApiError {
  const message = 'This code is wrong or has expired. Check it, or ask for a new one.';
  return new ApiError('invalid_code', message, { field: 'code' });
}

export async function sendResetCode(
  dependencies: AppDependencies,
  { email }: ResetCodeRequest,
): Promise<void> {
  const { database, mailer, logger } = dependencies;
  if (!mailer) {
    const message = 'Password reset is unavailable, because this server cannot send e-mail.';
    throw new ApiError('reset_unavailable', message);
  }
  await consumeRateLimit(dependencies, 'resetCodesByEmail', email);

  // The response must not reveal whether the account exists, by its timing or by a mail failure.
  // So the code is hashed in both cases, and the delivery is not awaited.
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  const values = {
    codeHash: await hashSecret(code),
    attemptCount: 0,
    expiresAt: new Date(Date.now() + RESET_CODE_LIFETIME_MINUTES * 60_000),
  };
  const account = await findAccountByEmail(database, email);
  if (!account) return;
  await database
    .insert(resetCodes)
    .values({ accountId: account.id, ...values })
    .onConflictDoUpdate({ target: resetCodes.accountId, set: values });
  mailer.sendMail(composeResetMessage(email, code)).catch((error: unknown) => {
    logger.error({ err: error, accountId: account.id }, 'Sending a reset code failed');
  });
}

export async function resetPassword(
  dependencies: AppDependencies,
  { email, code, newPassword }: ResetPasswordRequest,
): Promise<AuthResponse> {
  const { database } = dependencies;
  assertUncommonPassword(newPassword, 'newPassword');

  // The attempt is counted before it is checked, so parallel guesses cannot exceed the maximum.
  const [resetCode] = await database
    .update(resetCodes)
    .set({ attemptCount: sql`${resetCodes.attemptCount} + 1` })
    .from(accounts)
    .where(
      and(
        eq(accounts.email, email),
        eq(resetCodes.accountId, accounts.id),
        lt(resetCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(resetCodes.expiresAt, new Date()),
      ),
    )
    .returning({ accountId: resetCodes.accountId, codeHash: resetCodes.codeHash });
  const isMatch = await verifySecret(resetCode?.codeHash, code);
  if (!resetCode || !isMatch) throw createInvalidCodeError();
  await resetRateLimit(dependencies, 'passwordAttemptsByEmail', email);

  const { accountId, codeHash } = resetCode;
  return database.transaction(async (transaction) => {
    await lockAccount(transaction, accountId);
    const { rowCount } = await transaction
      .delete(resetCodes)
      .where(and(eq(resetCodes.accountId, accountId), eq(resetCodes.codeHash, codeHash)));
    if (rowCount === 0) throw createInvalidCodeError();
    await replacePassword(transaction, accountId, newPassword);
    return { token: await issueToken(transaction, accountId), accountId, email };
  });
}
