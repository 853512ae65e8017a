import { randomBytes } from 'node:crypto';

import { and, eq, gt } from 'drizzle-orm';

import { ApiError } from '@/models/apiError';

import { authTokens } from '../db/accountTables';
import type { QueryExecutor } from '../db/connection';
import { computeSha256 } from './sha256';

const DAY_MS = 86_400_000;
const TOKEN_LIFETIME_MS = 90 * DAY_MS;

export interface Session {
  accountId: string;
  tokenHash: string;
}

export function createUnauthorizedError(): ApiError {
  return new ApiError('unauthorized', 'You are signed out. Sign in again to continue.');
}

export async function issueToken(executor: QueryExecutor, accountId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await executor.insert(authTokens).values({
    tokenHash: computeSha256(token),
    accountId,
    expiresAt: new Date(Date.now() + TOKEN_LIFETIME_MS),
  });
  return token;
}

/** Resolves `token` and extends its lifetime, with at most one write a day. */
export async function verifyToken(executor: QueryExecutor, token: string): Promise<Session> {
  const tokenHash = computeSha256(token);
  const matchesToken = eq(authTokens.tokenHash, tokenHash);
  const [row] = await executor
    .select()
    .from(authTokens)
    .where(and(matchesToken, gt(authTokens.expiresAt, new Date())));
  if (!row) throw createUnauthorizedError();

  const expiresAt = new Date(Date.now() + TOKEN_LIFETIME_MS);
  if (expiresAt.getTime() - row.expiresAt.getTime() > DAY_MS) {
    await executor.update(authTokens).set({ expiresAt }).where(matchesToken);
  }
  return { accountId: row.accountId, tokenHash };
}

export async function revokeToken(executor: QueryExecutor, session: Session): Promise<void> {
  await executor.delete(authTokens).where(eq(authTokens.tokenHash, session.tokenHash));
}
