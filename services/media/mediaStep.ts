import { deleteMediaFile } from '@/device/mediaFiles';
import type { LocalStore } from '@/store/localStore';
import { selectLocalValue } from '@/store/selectors';

import type { HttpClient } from '../api/httpClient';
import type { MediaStep } from '../sync/syncController';
import { downloadMissingFile, mediaConnectionState, type MediaConnection } from './downloads';
import { UNCHECKED_MEDIA } from './pulledMedia';
import { findPhoto } from './refusedFiles';
import { enqueueAllUploads, uploadPendingFiles } from './uploads';

/** Like Promise.all, but waits for every task before it throws, so that none outlives the cycle. */
async function waitForAll(tasks: Promise<void>[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}

/** A logo that its device has not uploaded yet stays unchecked until a later cycle. */
async function checkPulledMedia(connection: MediaConnection): Promise<void> {
  const { store, signal } = connection;
  const uncheckedIds = selectLocalValue(store.state.getState(), UNCHECKED_MEDIA);
  if (uncheckedIds.length === 0) return;

  const entries = await store.read((reader) => reader.getEntries('media', uncheckedIds));
  const checkedIds = new Set<string>();
  await waitForAll(
    entries.map(async ({ row: media }) => {
      if (media.deleted) await deleteMediaFile(store.id, media);
      if (media.deleted || (await downloadMissingFile(connection, media))) checkedIds.add(media.id);
    }),
  );
  if (signal?.aborted) return;
  await store.commit((transaction) =>
    transaction.updateLocalValue(UNCHECKED_MEDIA, (ids) => ids.filter((id) => !checkedIds.has(id))),
  );
}

/** Each file cycle uploads the queue and downloads logos. A refused file is tried only once. */
export function createMediaStep(store: LocalStore, client: HttpClient): MediaStep {
  const refusedIds: string[] = [];
  return async ({ wasServerRestored, signal, onFileRefused }) => {
    async function reportRefusal(id: string, reason: string): Promise<void> {
      onFileRefused({ id, reason, photo: await store.read((reader) => findPhoto(reader, id)) });
      refusedIds.push(id);
    }

    const connection = { store, client, signal };
    mediaConnectionState.setState({ connection });
    if (wasServerRestored) await enqueueAllUploads(store);
    await waitForAll([
      uploadPendingFiles(connection, refusedIds, reportRefusal),
      checkPulledMedia(connection),
    ]);
  };
}
