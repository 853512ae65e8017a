import { createRandomId } from '@/device/randomId';
import { openLocalStore } from '@/store/localStore';

/** Opens an empty store on the phone's SQL adapter. */
export function openTestStore(options = {}) {
  return openLocalStore({ id: createRandomId(), deviceId: 'device-a', ...options });
}

/** Closes `store` and opens the same database again, as an app restart does. */
export async function reopenStore(store) {
  await store.close();
  return openLocalStore({ id: store.id, deviceId: store.deviceId });
}

export function insertRow(store, table, fields) {
  return store.commit((transaction) => transaction.insertRow(table, fields));
}
