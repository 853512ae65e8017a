import { createMediaFormPart, hasMediaFile } from '@/device/mediaFiles';
import type { LocalStore } from '@/store/localStore';
import { PENDING_UPLOADS } from '@/store/localValues';
import { selectLocalValue } from '@/store/selectors';
import type { StoreTransaction } from '@/store/StoreTransaction';

import { uploadMedia } from '../api/mediaApi';
import { RequestError } from '../api/requestError';
import type { MediaConnection } from './downloads';

/** After this many server errors in one cycle, the fault is taken to be the server's. */
export const MAX_SERVER_ERROR_COUNT = 3;
/** The server will give the same answer for this file every time. */
const FILE_REJECTION_CODES = ['invalid_request', 'too_large', 'unsupported_media'];

export function dequeueUpload(transaction: StoreTransaction, mediaId: string): Promise<void> {
  return transaction.updateLocalValue(PENDING_UPLOADS, (ids) => ids.filter((id) => id !== mediaId));
}

function moveToEndOfQueue(store: LocalStore, mediaId: string): Promise<void> {
  return store.commit(async (transaction) => {
    await dequeueUpload(transaction, mediaId);
    await transaction.updateLocalValue(PENDING_UPLOADS, (ids) => [...ids, mediaId]);
  });
}

/** Queues every file on this device, for a server that may have lost any of them. */
export async function enqueueAllUploads(store: LocalStore): Promise<void> {
  const localIds: string[] = [];
  for (const media of await store.read((reader) => reader.listRows('media'))) {
    if (await hasMediaFile(store.id, media)) localIds.push(media.id);
  }
  await store.commit((transaction) =>
    transaction.updateLocalValue(PENDING_UPLOADS, (ids) => [...new Set([...ids, ...localIds])]),
  );
}

async function uploadFile(connection: MediaConnection, mediaId: string): Promise<void> {
  const { store, client, signal } = connection;
  const media = await store.read((reader) => reader.getRow('media', mediaId));
  if (!media || media.deleted || !(await hasMediaFile(store.id, media))) {
    return store.commit((transaction) => dequeueUpload(transaction, mediaId));
  }
  const remoteKey = await uploadMedia(client, await createMediaFormPart(store.id, media));
  if (signal?.aborted) return;
  await store.commit(async (transaction) => {
    await transaction.updateRowAutomatically('media', mediaId, { remoteKey });
    await dequeueUpload(transaction, mediaId);
  });
}

/**
 * Uploads the queue in order. A file that fails stays queued, behind the others. One that the
 * server rejects is passed to `onRefused`; any other failure is thrown.
 */
export async function uploadPendingFiles(
  connection: MediaConnection,
  skippedIds: string[],
  onRefused: (mediaId: string, reason: string) => Promise<void>,
): Promise<void> {
  const { store, signal } = connection;
  const serverErrors: RequestError[] = [];
  for (const mediaId of selectLocalValue(store.state.getState(), PENDING_UPLOADS)) {
    if (signal?.aborted || serverErrors.length === MAX_SERVER_ERROR_COUNT) break;
    if (skippedIds.includes(mediaId)) continue;
    try {
      await uploadFile(connection, mediaId);
    } catch (error) {
      if (signal?.aborted) return;
      await moveToEndOfQueue(store, mediaId);
      if (!(error instanceof RequestError)) throw error;
      if (FILE_REJECTION_CODES.includes(error.code ?? '')) await onRefused(mediaId, error.message);
      else if (error.kind === 'server') serverErrors.push(error);
      else throw error;
    }
  }
  if (serverErrors[0]) throw serverErrors[0];
}
