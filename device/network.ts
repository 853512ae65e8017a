import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export async function isOnline(): Promise<boolean> {
  const { isInternetReachable } = await getNetworkStateAsync();
  return isInternetReachable === true;
}

/** Calls `listener` when the device joins or changes a network. Returns the unsubscribe function. */
export function subscribeToReconnection(listener: () => void): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) => {
    if (isConnected) listener();
  });
  return () => subscription.remove();
}
