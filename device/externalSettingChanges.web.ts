/** Calls `listener` when another tab may have changed a setting. Returns the unsubscribe function. */
export function subscribeToExternalSettingChanges(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  // A page in the back/forward cache receives no storage events.
  window.addEventListener('pageshow', listener);
  return () => {
    window.removeEventListener('storage', listener);
    window.removeEventListener('pageshow', listener);
  };
}
