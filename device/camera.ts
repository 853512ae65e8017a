import type { CameraView } from 'expo-camera';

export type CameraComponent = typeof CameraView;

/** Loads the camera library and asks for permission. Resolves to null if access is denied. */
export async function requestCamera(): Promise<CameraComponent | null> {
  const library = await import('expo-camera');
  const { granted } = await library.Camera.requestCameraPermissionsAsync();
  return granted ? library.CameraView : null;
}
