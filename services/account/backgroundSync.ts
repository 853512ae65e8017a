import { subscribeToForeground } from '@/device/foreground';
import { subscribeToReconnection } from '@/device/network';
import type { LocalStore } from '@/store/localStore';

import type { HttpClient } from '../api/httpClient';
import type { SyncController } from '../sync/syncController';
import { classifySyncError, INITIAL_SYNC_STATUS } from '../sync/syncStatus';
import { loadSyncEngine } from './loadSyncEngine';
import { syncState } from './syncState';

let syncActiveStore: (() => Promise<void>) | null = null;

/** Syncs now, if an account is signed in. Failures go to `syncState`. */
export async function requestSync(): Promise<void> {
  await syncActiveStore?.();
}

/** Syncs `store` after edits, on reconnecting and on returning to the app. Returns the stop function. */
export function startBackgroundSync(store: LocalStore, client: HttpClient): () => void {
  let controller: SyncController | undefined;
  let isStopped = false;

  /** Called by every trigger, because loading the engine can fail while a browser is offline. */
  async function startController(): Promise<void> {
    try {
      const engine = await loadSyncEngine();
      if (isStopped || controller) return;
      controller = engine.createAccountSyncController(store, client);
      controller.status.subscribe((status) => {
        if (!isStopped) syncState.setState({ status });
      });
      await controller.start();
    } catch (error) {
      if (isStopped) return;
      syncState.setState({ status: { ...INITIAL_SYNC_STATUS, ...classifySyncError(error) } });
    }
  }

  async function syncNow(): Promise<void> {
    await startController();
    await controller?.requestSync();
  }

  const unsubscribeFromReconnection = subscribeToReconnection(syncNow);
  const unsubscribeFromForeground = subscribeToForeground(syncNow);
  syncActiveStore = syncNow;
  void startController();

  return () => {
    isStopped = true;
    syncActiveStore = null;
    controller?.stop();
    unsubscribeFromReconnection();
    unsubscribeFromForeground();
    syncState.setState({ status: INITIAL_SYNC_STATUS });
  };
}
