import AsyncStorage from '@react-native-async-storage/async-storage';

export async function exportSettings() {
  return Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

export async function replaceSettings(settings) {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(settings));
}
