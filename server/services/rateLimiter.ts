import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from '@/models/apiError';

import { rateLimitCounters } from '../db/accountTables';
import type { Database } from '../db/connection';
import { computeSha256 } from './sha256';

export const DEFAULT_RATE_LIMITS = {
  // High, because a mobile carrier puts many users behind one address.
  authRequestsByIp: { maxCount: 300, windowSeconds: 900 },
  passwordAttemptsByEmail: { maxCount: 10, windowSeconds: 900 },
  resetCodesByEmail: { maxCount: 5, windowSeconds: 3600 },
  syncsByAccount: { maxCount: 1200, windowSeconds: 60 },
  uploadsByAccount: { maxCount: 600, windowSeconds: 60 },
};
export type RateLimits = typeof DEFAULT_RATE_LIMITS;
type RateLimitName = keyof RateLimits;

interface RateLimitDependencies {
  database: Database;
  config: { rateLimits: RateLimits };
}

export class RateLimitError extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(retryAfterSeconds: number) {
    const minutes = Math.ceil(retryAfterSeconds / 60);
    const delay = minutes === 1 ? 'a minute' : `${minutes} minutes`;
    super('rate_limited', `Too many attempts. Try again in ${delay}.`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** A limiter holds no state of its own: the counters are rows, shared by all processes. */
function createLimiter(
  { database, config }: RateLimitDependencies,
  name: RateLimitName,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimitCounters),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: config.rateLimits[name].maxCount,
    duration: config.rateLimits[name].windowSeconds,
  });
}

/** Counts one attempt, and throws past the limit. `key` is personal data, so it is stored hashed. */
export async function consumeRateLimit(
  dependencies: RateLimitDependencies,
  name: RateLimitName,
  key: string,
): Promise<void> {
  try {
    await createLimiter(dependencies, name).consume(computeSha256(key));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new RateLimitError(Math.max(1, Math.ceil(error.msBeforeNext / 1000)));
  }
}

export async function resetRateLimit(
  dependencies: RateLimitDependencies,
  name: RateLimitName,
  key: string,
): Promise<void> {
  await createLimiter(dependencies, name).delete(computeSha256(key));
}
