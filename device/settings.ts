import AsyncStorage from '@react-native-async-storage/async-storage';

/** Reads a small device-wide value. User data belongs in the database instead. */
export async function readSetting<T>(key: string): Promise<T | null> {
  const json = await AsyncStorage.getItem(`chalkbid.${key}`);
  return json === null ? null : (JSON.parse(json) as T);
}

export function writeSetting(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(`chalkbid.${key}`, JSON.stringify(value));
}

export function removeSetting(key: string): Promise<void> {
  return AsyncStorage.removeItem(`chalkbid.${key}`);
}
