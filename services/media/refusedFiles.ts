import { COMPANY_ID } from '@/models/company';
import type { Row } from '@/models/tables';
import type { LocalStore } from '@/store/localStore';
import type { StoreReader } from '@/store/StoreReader';

import { deletePhoto, type PhotoGroup } from './photos';
import { dequeueUpload } from './uploads';

/** A queued file that the server will not store. */
export interface RefusedFile {
  /** The media id. */
  id: string;
  /** The server's message. */
  reason: string;
  /** Null for a logo. */
  photo: { group: PhotoGroup; row: Row<PhotoGroup['table']> } | null;
}

export async function findPhoto(
  reader: StoreReader,
  mediaId: string,
): Promise<RefusedFile['photo']> {
  const photos = [
    ...(await reader.listRows('jobPhotos')),
    ...(await reader.listRows('toolPhotos')),
  ];
  const row = photos.find((photo) => photo.mediaId === mediaId);
  if (!row) return null;
  return 'jobId' in row
    ? { row, group: { table: 'jobPhotos', parentId: row.jobId, kind: row.kind } }
    : { row, group: { table: 'toolPhotos', parentId: row.toolId } };
}

/** A logo's file stays on the device, for the sent versions that show it. */
export function discardRefusedFile(store: LocalStore, { id, photo }: RefusedFile): Promise<void> {
  if (photo) return deletePhoto(store, photo.group, photo.row);
  return store.commit(async (transaction) => {
    const company = await transaction.getRow('company', COMPANY_ID);
    if (company?.logoId === id)
      await transaction.updateRow('company', COMPANY_ID, { logoId: null });
    await dequeueUpload(transaction, id);
  });
}
