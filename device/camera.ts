import type { CameraView } from 'expo-camera';

import { UserError } from '@/models/userError';

export type CameraComponent = typeof CameraView;

/** Loads the camera library and asks for permission. Resolves to null if access is denied. */
export async function requestCamera(): Promise<CameraComponent | null> {
  const library = await import('expo-camera').catch((cause: unknown) => {
    throw new UserError(
      "The camera couldn't be opened. Choose a photo from your library instead.",
      { cause },
    );
  });
  const { granted } = await library.Camera.requestCameraPermissionsAsync();
  return granted ? library.CameraView : null;
}
