// A browser has no keychain, so the token is kept in the origin's own storage.
import { readSetting, removeSetting, writeSetting } from '../settings';
import type { StoredToken } from './types';

const TOKEN_KEY = 'token';

export function readToken(): Promise<StoredToken | null> {
  return readSetting(TOKEN_KEY);
}

export function writeToken(storedToken: StoredToken): Promise<void> {
  return writeSetting(TOKEN_KEY, storedToken);
}

export function removeToken(): Promise<void> {
  return removeSetting(TOKEN_KEY);
}
