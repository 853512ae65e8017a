import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

import { readAsDataUri } from '../dataUri';
import type { MediaFile } from './types';

interface Schema extends DBSchema {
  files: { key: [storeId: string, mediaId: string]; value: Blob };
}

let connection: Promise<IDBPDatabase<Schema>> | undefined;

/** By `storeId/mediaId`. A blob from IndexedDB stays on disk, so keeping its URL costs little. */
const objectUrls = new Map<string, string>();

function getConnection(): Promise<IDBPDatabase<Schema>> {
  connection ??= openDB<Schema>('chalkbid.media', 1, {
    upgrade: (database) => void database.createObjectStore('files'),
    // Safari closes the connections of a tab that stays in the background.
    terminated: () => (connection = undefined),
  });
  return connection;
}

function createStoreRange(storeId: string): IDBKeyRange {
  return IDBKeyRange.bound([storeId, ''], [storeId, '\uffff']);
}

function revokeObjectUrls(keyPrefix: string): void {
  for (const [key, url] of objectUrls) {
    if (!key.startsWith(keyPrefix)) continue;
    URL.revokeObjectURL(url);
    objectUrls.delete(key);
  }
}

async function readBlob(storeId: string, { id }: MediaFile): Promise<Blob> {
  const database = await getConnection();
  const blob = await database.get('files', [storeId, id]);
  if (!blob) throw new Error(`Missing media file: storeId=${storeId}, id=${id}`);
  return blob;
}

export async function writeMediaFile(
  storeId: string,
  { id, mimeType }: MediaFile,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  const database = await getConnection();
  await database.put('files', new Blob([bytes], { type: mimeType }), [storeId, id]);
}

export async function hasMediaFile(storeId: string, { id }: MediaFile): Promise<boolean> {
  const database = await getConnection();
  return (await database.count('files', [storeId, id])) > 0;
}

export async function getMediaFileUri(storeId: string, media: MediaFile): Promise<string> {
  const key = `${storeId}/${media.id}`;
  const blob = await readBlob(storeId, media);
  const url = objectUrls.get(key) ?? URL.createObjectURL(blob);
  objectUrls.set(key, url);
  return url;
}

export async function readMediaDataUri(storeId: string, media: MediaFile): Promise<string> {
  return readAsDataUri(await readBlob(storeId, media));
}

export const createMediaFormPart = readBlob;

export async function deleteMediaFile(storeId: string, { id }: MediaFile): Promise<void> {
  const database = await getConnection();
  await database.delete('files', [storeId, id]);
  revokeObjectUrls(`${storeId}/${id}`);
}

export async function copyMediaFiles(fromStoreId: string, toStoreId: string): Promise<void> {
  const database = await getConnection();
  for (const [, id] of await database.getAllKeys('files', createStoreRange(fromStoreId))) {
    const blob = await database.get('files', [fromStoreId, id]);
    if (blob) await database.put('files', blob, [toStoreId, id]);
  }
}

export async function deleteMediaFiles(storeId: string): Promise<void> {
  const database = await getConnection();
  await database.delete('files', createStoreRange(storeId));
  revokeObjectUrls(`${storeId}/`);
}
