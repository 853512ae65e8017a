import { randomUUID } from 'node:crypto';

import { addPhoto } from '@/services/media/photos';

import { Directory, File, Paths } from './fakes/expo-file-system';
import { createJpeg } from './images';

export const BEFORE_PHOTOS = { table: 'jobPhotos', parentId: 'job', kind: 'before' };

/** Returns the address of a temporary file, like those that the picker and the camera make. */
export function writeTemporaryFile(bytes) {
  const file = new File(Paths.cache, randomUUID());
  file.write(bytes);
  return file.uri;
}

export async function addTestPhoto(store, { group = BEFORE_PHOTOS, color } = {}) {
  return addPhoto(store, group, writeTemporaryFile(await createJpeg({ color })));
}

export function listMediaFiles(store) {
  return new Directory(Paths.document, 'media', store.id).list();
}
