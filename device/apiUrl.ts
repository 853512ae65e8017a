import Constants from 'expo-constants';

/** The API_URL build setting. Empty in a build that was made without one. */
export function getApiUrl(): string {
  return String(Constants.expoConfig?.extra?.apiUrl ?? '');
}
