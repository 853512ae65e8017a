import { createStore } from 'zustand/vanilla';

import { hasMediaFile, writeMediaFile } from '@/device/mediaFiles';
import type { Media } from '@/models/media';
import type { LocalStore } from '@/store/localStore';

import type { HttpClient } from '../api/httpClient';
import { downloadMedia } from '../api/mediaApi';
import { RequestError } from '../api/requestError';

export interface MediaConnection {
  store: LocalStore;
  client: HttpClient;
  /** Once it is aborted, nothing more is requested or written. */
  signal?: AbortSignal;
}

/** The connection for downloads on demand. Each sync cycle sets it, which cues screens to retry. */
export const mediaConnectionState = createStore<{ connection: MediaConnection | null }>(() => ({
  connection: null,
}));

/** Resolves to whether the file is now on this device: false if the server does not have it. */
export async function downloadMissingFile(
  { store, client, signal }: MediaConnection,
  media: Media,
): Promise<boolean> {
  if (await hasMediaFile(store.id, media)) return true;
  if (media.remoteKey === null || signal?.aborted) return false;
  try {
    const bytes = await downloadMedia(client, media.remoteKey);
    if (signal?.aborted) return false;
    await writeMediaFile(store.id, media, bytes);
    return true;
  } catch (error) {
    if (error instanceof RequestError && error.status === 404) return false;
    throw error;
  }
}

/** Downloads the file if it is missing and `store` is syncing. Resolves to whether it is here. */
export async function ensureMediaFile(store: LocalStore, media: Media): Promise<boolean> {
  const { connection } = mediaConnectionState.getState();
  if (connection?.store !== store) return hasMediaFile(store.id, media);
  try {
    return await downloadMissingFile(connection, media);
  } catch (error) {
    if (error instanceof RequestError) return false;
    throw error;
  }
}

/** Downloads every file that the server has and this device lacks. Rejects at the first failure. */
export async function downloadAllMedia(store: LocalStore, client: HttpClient): Promise<void> {
  for (const media of await store.read((reader) => reader.listRows('media'))) {
    await downloadMissingFile({ store, client }, media);
  }
}
