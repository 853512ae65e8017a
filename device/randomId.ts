import { getRandomValues } from 'expo-crypto';

/** 128 random bits as hex. `randomUUID` is unavailable on plain-HTTP origins. */
export function createRandomId(): string {
  const bytes = getRandomValues(new Uint8Array(16));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
