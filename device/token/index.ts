import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { StoredToken } from './types';

const TOKEN_KEY = 'chalkbid.token';

/** An unreadable keychain counts as signed out, because local work must still open. */
export async function readToken(): Promise<StoredToken | null> {
  const json = await getItemAsync(TOKEN_KEY).catch(() => null);
  return json === null ? null : (JSON.parse(json) as StoredToken);
}

export function writeToken(storedToken: StoredToken): Promise<void> {
  return setItemAsync(TOKEN_KEY, JSON.stringify(storedToken), {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export function removeToken(): Promise<void> {
  return deleteItemAsync(TOKEN_KEY);
}
