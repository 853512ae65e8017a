// The system picker: it copies the chosen file to the cache directory.
import { randomUUID } from 'node:crypto';

import { File, Paths } from './expo-file-system';

let nextImage = null;

/** Sets what the user picks next. Without it, the user cancels. */
export function setNextPickedImage(bytes, mimeType = 'image/jpeg') {
  nextImage = { bytes, mimeType };
}

export async function launchImageLibraryAsync() {
  if (!nextImage) return { canceled: true, assets: null };
  const { bytes, mimeType } = nextImage;
  nextImage = null;
  const file = new File(Paths.cache, randomUUID());
  file.write(bytes);
  return { canceled: false, assets: [{ uri: file.uri, mimeType }] };
}
