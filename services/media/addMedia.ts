import { scaleImage } from '@/device/imageScaling';
import type { ScalingOptions } from '@/device/imageScaling/types';
import { deleteMediaFile, writeMediaFile } from '@/device/mediaFiles';
import { createRandomId } from '@/device/randomId';
import { rethrowAsUserError, type LocalStore } from '@/store/localStore';
import { PENDING_UPLOADS } from '@/store/localValues';
import type { StoreTransaction } from '@/store/StoreTransaction';

/**
 * Stores the temporary image at `sourceUri`, queues its upload and returns the media id.
 * `insertOwner` runs in the same commit; if it throws, nothing is kept.
 */
export async function addMedia(
  store: LocalStore,
  sourceUri: string,
  scaling: ScalingOptions,
  insertOwner?: (transaction: StoreTransaction, mediaId: string) => Promise<void>,
): Promise<string> {
  const { bytes, ...fields } = await scaleImage(sourceUri, scaling).catch(rethrowAsUserError);
  const media = { ...fields, id: createRandomId(), remoteKey: null };
  // The file comes first, so that a crash cannot leave a row without one.
  await writeMediaFile(store.id, media, bytes).catch(rethrowAsUserError);
  try {
    await store.commit(async (transaction) => {
      await transaction.insertRow('media', media);
      await transaction.updateLocalValue(PENDING_UPLOADS, (ids) => [...ids, media.id]);
      await insertOwner?.(transaction, media.id);
    });
  } catch (error) {
    await deleteMediaFile(store.id, media);
    throw error;
  }
  return media.id;
}
