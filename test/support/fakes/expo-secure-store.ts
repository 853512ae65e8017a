// The expo-secure-store API on a Map, with the library's own argument checks.
export const keychain = new Map();

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

function assertValidKey(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
}

export async function getItemAsync(key) {
  assertValidKey(key);
  return keychain.get(key) ?? null;
}

export async function setItemAsync(key, value) {
  assertValidKey(key);
  if (typeof value !== 'string') throw new Error('Invalid value provided to SecureStore');
  keychain.set(key, value);
}

export async function deleteItemAsync(key) {
  assertValidKey(key);
  keychain.delete(key);
}
