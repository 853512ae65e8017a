import type { PickedImage } from '@/device/imageLibrary';
import { readMediaDataUri } from '@/device/mediaFiles';
import { UserError } from '@/models/userError';
import type { LocalStore } from '@/store/localStore';

import type { DocumentLogo } from '../pdf/types';
import { addMedia } from './addMedia';
import { ensureMediaFile } from './downloads';

const MAX_LOGO_DIMENSION = 600;

/** Returns the media id. Logos are never deleted, because sent versions keep referring to them. */
export function addLogo(store: LocalStore, image: PickedImage): Promise<string> {
  return addMedia(store, image.uri, {
    maxDimension: MAX_LOGO_DIMENSION,
    // Any format but JPEG may have transparency.
    mimeType: image.mimeType === 'image/jpeg' ? 'image/jpeg' : 'image/png',
    quality: 0.92,
  });
}

/** Throws a UserError if the file is not on this device and cannot be downloaded now. */
export async function loadDocumentLogo(store: LocalStore, logoId: string): Promise<DocumentLogo> {
  const media = await store.read((reader) => reader.getRow('media', logoId));
  if (!media || !(await ensureMediaFile(store, media))) {
    throw new UserError(
      "Your logo hasn't reached this device yet. Connect to the internet and try again, or choose the logo again in your company profile.",
    );
  }
  const { width, height } = media;
  return { dataUri: await readMediaDataUri(store.id, media), width, height };
}
