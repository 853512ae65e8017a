import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

export function hasAppleMaps(): boolean {
  return Platform.OS === 'ios';
}

/** Rejects if no installed app handles the scheme of `url`. */
export async function openExternalApp(url: string): Promise<void> {
  await openURL(url);
}
