import type { Photo } from '@/models/photo';
import type { TableName } from '@/models/tables';
import { isJobArchived } from '@/rules/jobStages';
import type { LocalStore } from '@/store/localStore';
import { selectRow } from '@/store/selectors';
import { createTaskQueue } from '@/utils/taskQueue';

import type { HttpClient } from '../api/httpClient';
import { RequestError } from '../api/requestError';
import type { PrefetchStep } from '../sync/syncController';
import { downloadMissingFile, type MediaConnection } from './downloads';
import { MAX_SERVER_ERROR_COUNT } from './uploads';

/** The tables whose changes can add a photo to those that are needed on site. */
const TRIGGER_TABLES: TableName[] = ['jobs', 'tools', 'jobPhotos', 'toolPhotos', 'media'];

/** The photos of non-archived jobs and of tools, newest first. */
async function listPhotosToPrefetch(store: LocalStore): Promise<Photo[]> {
  const jobPhotos = await store.read((reader) => reader.listRows('jobPhotos'));
  const toolPhotos = await store.read((reader) => reader.listRows('toolPhotos'));
  const state = store.state.getState();
  return [
    ...jobPhotos.filter(({ jobId }) => {
      const job = selectRow(state, 'jobs', jobId);
      return job && !isJobArchived(job);
    }),
    ...toolPhotos.filter(({ toolId }) => selectRow(state, 'tools', toolId)),
  ].sort((a, b) => b.takenAt - a.takenAt);
}

/** Skips the media in `localIds`, and adds to it those that are now on this device. */
async function downloadPhotos(connection: MediaConnection, localIds: Set<string>): Promise<void> {
  const { store, signal } = connection;
  const serverErrors: RequestError[] = [];
  for (const { mediaId } of await listPhotosToPrefetch(store)) {
    if (signal?.aborted || serverErrors.length === MAX_SERVER_ERROR_COUNT) break;
    if (localIds.has(mediaId)) continue;
    const media = await store.read((reader) => reader.getRow('media', mediaId));
    try {
      if (media && (await downloadMissingFile(connection, media))) localIds.add(mediaId);
    } catch (error) {
      if (error instanceof RequestError && error.kind === 'server') serverErrors.push(error);
      else throw error;
    }
  }
  if (serverErrors[0]) throw serverErrors[0];
}

export function createPhotoPrefetch(store: LocalStore, client: HttpClient): PrefetchStep {
  const enqueueTask = createTaskQueue();
  const localIds = new Set<string>();
  let isDue = true;

  return ({ changedTables, signal }) => {
    isDue ||= TRIGGER_TABLES.some((table) => changedTables.includes(table));
    return enqueueTask(async () => {
      if (!isDue || signal.aborted) return;
      isDue = false;
      try {
        await downloadPhotos({ store, client, signal }, localIds);
      } catch {
        // The backup is not affected, so the only consequence is a retry after the next sync.
        isDue = true;
      }
    });
  };
}
