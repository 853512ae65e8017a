const listeners = new Set();
let state = { isConnected: true, isInternetReachable: true };

export function setIsOnline(isOnline) {
  state = { isConnected: isOnline, isInternetReachable: isOnline };
  for (const listener of listeners) listener(state);
}

export async function getNetworkStateAsync() {
  return state;
}

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
