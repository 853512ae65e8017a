import { lt } from 'drizzle-orm';

import {
  authTokens,
  pendingMediaDeletions,
  rateLimitCounters,
  resetCodes,
} from '../db/accountTables';
import type { AppDependencies } from '../dependencies';
import { deleteAccountMedia } from './media';

const CLEANUP_INTERVAL_MS = 3_600_000;

/** Deletes expired rows, and the files that an interrupted account deletion left. */
async function runCleanup(dependencies: AppDependencies): Promise<void> {
  const { database, logger } = dependencies;
  const now = new Date();
  try {
    await database.delete(authTokens).where(lt(authTokens.expiresAt, now));
    await database.delete(resetCodes).where(lt(resetCodes.expiresAt, now));
    await database.delete(rateLimitCounters).where(lt(rateLimitCounters.expire, now.getTime()));
    for (const { accountId } of await database.select().from(pendingMediaDeletions)) {
      await deleteAccountMedia(dependencies, accountId);
    }
  } catch (error) {
    logger.error({ err: error }, 'Cleanup failed');
  }
}

/** Runs the cleanup now and hourly. The returned function cancels it and awaits the current run. */
export function scheduleCleanup(dependencies: AppDependencies): () => Promise<void> {
  let currentRun = runCleanup(dependencies);
  const timer = setInterval(() => {
    currentRun = runCleanup(dependencies);
  }, CLEANUP_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return currentRun;
  };
}
