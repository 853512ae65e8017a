import { getNetworkStateAsync } from 'expo-network';

export async function isOnline(): Promise<boolean> {
  const { isInternetReachable } = await getNetworkStateAsync();
  return isInternetReachable === true;
}
