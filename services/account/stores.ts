import { deleteMediaFiles } from '@/device/mediaFiles';
import { createRandomId } from '@/device/randomId';
import { readSetting, writeSetting } from '@/device/settings';
import { deleteLocalStore, openLocalStore, type LocalStore } from '@/store/localStore';
import { getSession } from '@/store/sessionState';

import { clearSyncSettings } from '../sync/syncSettings';

async function loadDeviceId(): Promise<string> {
  const storedId = await readSetting<string>('deviceId');
  if (storedId) return storedId;
  const deviceId = createRandomId();
  await writeSetting('deviceId', deviceId);
  return deviceId;
}

export async function openStore(storeId: string): Promise<LocalStore> {
  return openLocalStore({ id: storeId, deviceId: await loadDeviceId() });
}

/** Opens a store for the duration of `work`, unless it is the session's. Needs a session task. */
export async function runWithStore<T>(
  storeId: string,
  work: (store: LocalStore) => Promise<T>,
): Promise<T> {
  const sessionStore = getSession().store;
  if (sessionStore.id === storeId) return work(sessionStore);
  const store = await openStore(storeId);
  try {
    return await work(store);
  } finally {
    await store.close();
  }
}

/** Deletes the rows, files and sync settings of a store other than the session's. */
export async function removeStore(storeId: string): Promise<void> {
  await deleteLocalStore(storeId);
  await deleteMediaFiles(storeId);
  await clearSyncSettings(storeId);
}
