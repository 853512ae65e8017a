/** One server serves both the browser app and the API. */
export function getApiUrl(): string {
  return window.location.origin;
}
