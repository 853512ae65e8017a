/** A phone runs one instance of the app, so `_listener` is never called. */
export function subscribeToExternalSettingChanges(_listener: () => void): () => void {
  return () => {};
}
