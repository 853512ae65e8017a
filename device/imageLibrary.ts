import { launchImageLibraryAsync } from 'expo-image-picker';

import { rethrowAsUnreadableImage } from './unreadableImage';

export interface PickedImage {
  /** A temporary copy of the user's file. */
  uri: string;
  mimeType?: string;
}

/**
 * Resolves to null if the user cancels. The system picker hands over only the chosen image, so it
 * needs no permission, and works even where access to photos is denied.
 */
export async function pickLibraryImage(): Promise<PickedImage | null> {
  const result = await launchImageLibraryAsync({ mediaTypes: ['images'] }).catch(
    rethrowAsUnreadableImage,
  );
  return result.assets?.[0] ?? null;
}
