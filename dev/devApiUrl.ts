import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { getApiUrl } from '@/device/apiUrl';

/** Under `npm run dev`, the API is on its own port of the host that serves the bundle. */
export function getDevApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_DEV_API_PORT;
  if (!port) return getApiUrl();
  const host = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  return `http://${new URL(`http://${host}`).hostname}:${port}`;
}
