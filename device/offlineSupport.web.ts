import type { UpdateListener } from './offlineSupport';

/** Asks the browser to keep the app's storage, and installs the service worker. */
export async function enableOfflineSupport(onUpdateReady: UpdateListener): Promise<void> {
  // Browsers offer both only over HTTPS or on localhost.
  if (!('serviceWorker' in navigator)) return;
  void navigator.storage.persist();

  // A new release removes the old scripts from the cache, so every open tab must load it.
  let isControlled = navigator.serviceWorker.controller !== null;
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    if (isControlled) window.location.reload();
    isControlled = true;
  });

  const registration = await navigator.serviceWorker.register('/service-worker.js');
  const applyUpdate = (): void => registration.waiting?.postMessage({ type: 'SKIP_WAITING' });
  applyUpdate();

  function watchInstallation(): void {
    const worker = registration.installing;
    worker?.addEventListener('statechange', () => {
      if (worker.state === 'installed' && isControlled) onUpdateReady(applyUpdate);
    });
  }
  watchInstallation();
  registration.addEventListener('updatefound', watchInstallation);
}
