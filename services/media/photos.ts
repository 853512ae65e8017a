import type { ScalingOptions } from '@/device/imageScaling/types';
import { deleteMediaFile } from '@/device/mediaFiles';
import type { JobPhoto, Photo } from '@/models/photo';
import type { LocalStore } from '@/store/localStore';
import type { StoreReader } from '@/store/StoreReader';

import { assertCanAddItem } from '../limits';
import { addMedia } from './addMedia';
import { dequeueUpload } from './uploads';

const PHOTO_SCALING: ScalingOptions = { maxDimension: 2048, mimeType: 'image/jpeg', quality: 0.8 };

/** The photos of a tool, or the before or after photos of a job. */
export type PhotoGroup =
  | { table: 'jobPhotos'; parentId: string; kind: JobPhoto['kind'] }
  | { table: 'toolPhotos'; parentId: string; kind?: undefined };

/** A job's before and after photos count towards one limit. */
export async function assertCanAddPhoto(reader: StoreReader, group: PhotoGroup): Promise<void> {
  const photos = await reader.listChildRows(group.table, group.parentId);
  assertCanAddItem('photos', photos.length);
}

/** Stores the temporary image at `sourceUri` as a photo, and returns its media id. */
export function addPhoto(store: LocalStore, group: PhotoGroup, sourceUri: string): Promise<string> {
  return addMedia(store, sourceUri, PHOTO_SCALING, async (transaction, mediaId) => {
    await assertCanAddPhoto(transaction, group);
    const fields = { mediaId, takenAt: transaction.now };
    const { table, parentId, kind } = group;
    if (table === 'jobPhotos') {
      await transaction.requireRow('jobs', parentId);
      await transaction.insertRow(table, { ...fields, jobId: parentId, kind });
    } else {
      await transaction.requireRow('tools', parentId);
      await transaction.insertRow(table, { ...fields, toolId: parentId });
    }
  });
}

export async function deletePhoto(
  store: LocalStore,
  group: PhotoGroup,
  photo: Photo,
): Promise<void> {
  const media = await store.commit(async (transaction) => {
    await transaction.deleteRow(group.table, photo.id);
    await dequeueUpload(transaction, photo.mediaId);
    // A photo can be pulled before its media row.
    const mediaRow = await transaction.getRow('media', photo.mediaId);
    if (mediaRow) await transaction.deleteRow('media', mediaRow.id);
    return mediaRow;
  });
  if (media) await deleteMediaFile(store.id, media);
}
