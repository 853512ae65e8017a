import { randomUUID } from 'node:crypto';

import { and, eq, type SQL } from 'drizzle-orm';

import { ApiError } from '@/models/apiError';
import { idSchema } from '@/models/fields';
import type { MediaUploadResponse } from '@/models/media';

import { accounts, mediaFiles, pendingMediaDeletions } from '../db/accountTables';
import type { QueryExecutor } from '../db/connection';
import type { AppDependencies } from '../dependencies';
import { lockAccount } from './accountLock';
import { normalizeImage } from './images';
import {
  getMediaPath,
  isFileComplete,
  removeAccountDirectory,
  writeMediaFile,
} from './mediaDirectory';
import { computeSha256 } from './sha256';

async function findMediaRow(
  executor: QueryExecutor,
  accountId: string,
  condition: SQL,
): Promise<typeof mediaFiles.$inferSelect | undefined> {
  const [row] = await executor
    .select()
    .from(mediaFiles)
    .where(and(eq(mediaFiles.accountId, accountId), condition));
  return row;
}

/** Idempotent: the same bytes get the same key, and rewrite their file if a restore lost it. */
export async function storeMedia(
  { database, config }: AppDependencies,
  accountId: string,
  upload: Buffer,
): Promise<MediaUploadResponse> {
  const { mimeType, bytes } = await normalizeImage(upload);
  const uploadHash = computeSha256(upload);

  return database.transaction(async (transaction) => {
    // The lock orders this write against other uploads and against the account's deletion.
    const account = await lockAccount(transaction, accountId);
    const existing = await findMediaRow(
      transaction,
      accountId,
      eq(mediaFiles.uploadHash, uploadHash),
    );
    const remoteKey = existing?.remoteKey ?? randomUUID();
    const filePath = getMediaPath(config.mediaDirectory, accountId, remoteKey);
    if (existing && (await isFileComplete(filePath, existing.byteCount))) return { remoteKey };

    const byteCount = bytes.length;
    const mediaByteCount = account.mediaByteCount + byteCount - (existing?.byteCount ?? 0);
    if (!existing && mediaByteCount > config.maxMediaBytesPerAccount) {
      throw new ApiError('storage_full', 'The photo storage of your account is full.');
    }
    await transaction.update(accounts).set({ mediaByteCount }).where(eq(accounts.id, accountId));
    await transaction
      .insert(mediaFiles)
      .values({ accountId, remoteKey, uploadHash, mimeType, byteCount })
      .onConflictDoUpdate({
        target: [mediaFiles.accountId, mediaFiles.remoteKey],
        set: { byteCount },
      });
    await writeMediaFile(filePath, bytes);
    return { remoteKey };
  });
}

export async function locateMedia(
  { database, config }: AppDependencies,
  accountId: string,
  remoteKey: unknown,
): Promise<{ filePath: string; mimeType: string }> {
  const validKey = idSchema.safeParse(remoteKey).data;
  const row =
    validKey && (await findMediaRow(database, accountId, eq(mediaFiles.remoteKey, validKey)));
  if (row) {
    const filePath = getMediaPath(config.mediaDirectory, accountId, row.remoteKey);
    if (await isFileComplete(filePath, row.byteCount)) return { filePath, mimeType: row.mimeType };
  }
  throw new ApiError('not_found', 'This picture is not stored in your account.');
}

/** Completes a pending deletion. On failure it stays pending, and the next cleanup retries it. */
export async function deleteAccountMedia(
  { database, config, logger }: AppDependencies,
  accountId: string,
): Promise<void> {
  try {
    await removeAccountDirectory(config.mediaDirectory, accountId);
    await database
      .delete(pendingMediaDeletions)
      .where(eq(pendingMediaDeletions.accountId, accountId));
  } catch (error) {
    logger.error({ err: error, accountId }, 'Deleting the media of an account failed');
  }
}
