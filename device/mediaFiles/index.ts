import { Directory, File, Paths } from 'expo-file-system';

import { createRandomId } from '../randomId';
import type { MediaFile } from './types';

/** Resolved on every call and never stored, because iOS moves the app's directory on update. */
function getStoreDirectory(storeId: string): Directory {
  return new Directory(Paths.document, 'media', storeId);
}

function getFile(storeId: string, { id, mimeType }: MediaFile): File {
  return new File(getStoreDirectory(storeId), `${id}.${mimeType === 'image/png' ? 'png' : 'jpg'}`);
}

/** Writes through a temporary file, so that a crash or a full disk leaves no partial image. */
async function writeAtomically(
  storeId: string,
  target: File,
  writeContent: (temporaryFile: File) => void | Promise<void>,
): Promise<void> {
  const temporaryFile = new File(Paths.cache, `${createRandomId()}.tmp`);
  await writeContent(temporaryFile);
  getStoreDirectory(storeId).create({ intermediates: true, idempotent: true });
  await temporaryFile.move(target, { overwrite: true });
}

export function writeMediaFile(
  storeId: string,
  media: MediaFile,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  return writeAtomically(storeId, getFile(storeId, media), (file) => file.write(bytes));
}

export async function hasMediaFile(storeId: string, media: MediaFile): Promise<boolean> {
  return getFile(storeId, media).exists;
}

export async function getMediaFileUri(storeId: string, media: MediaFile): Promise<string> {
  return getFile(storeId, media).uri;
}

export async function readMediaDataUri(storeId: string, media: MediaFile): Promise<string> {
  return `data:${media.mimeType};base64,${await getFile(storeId, media).base64()}`;
}

/** React Native's FormData takes a file as `{uri, name, type}`, which the DOM types do not know. */
export async function createMediaFormPart(storeId: string, media: MediaFile): Promise<Blob> {
  const { uri, name } = getFile(storeId, media);
  return { uri, name, type: media.mimeType } as unknown as Blob;
}

export async function deleteMediaFile(storeId: string, media: MediaFile): Promise<void> {
  const file = getFile(storeId, media);
  if (file.exists) file.delete();
}

/** Copies the files that the target store lacks. Safe to repeat after a crash. */
export async function copyMediaFiles(fromStoreId: string, toStoreId: string): Promise<void> {
  const sourceDirectory = getStoreDirectory(fromStoreId);
  if (!sourceDirectory.exists) return;
  for (const source of sourceDirectory.list()) {
    const target = new File(getStoreDirectory(toStoreId), source.name);
    if (!target.exists) await writeAtomically(toStoreId, target, (file) => source.copy(file));
  }
}

export async function deleteMediaFiles(storeId: string): Promise<void> {
  const directory = getStoreDirectory(storeId);
  if (directory.exists) directory.delete();
}
