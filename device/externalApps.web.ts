export function hasAppleMaps(): boolean {
  return /iPhone|iPad|Macintosh/.test(navigator.userAgent);
}

/** The browser hands `url` to the system and keeps the page. It does not report a missing app. */
export async function openExternalApp(url: string): Promise<void> {
  window.open(url, '_self');
}
