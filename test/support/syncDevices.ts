import { createHttpClient } from '@/services/api/httpClient';
import { RequestError } from '@/services/api/requestError';
import { syncStore } from '@/services/sync/syncStore';
import { countDirtyRows } from '@/services/sync/workCounts';

import { insertNumberedEstimate } from './syncFixtures';
import { createTestAccount } from './testServer';
import { insertRow, openTestStore } from './testStore';

/** A store with a settable clock, and shorthands for editing and syncing it. */
export async function openDevice(client, deviceId, storeOptions = {}) {
  const clock = { time: 1000 };
  const store = await openTestStore({ deviceId, getTime: () => clock.time, ...storeOptions });
  return {
    store,
    clock,
    getState: store.state.getState,
    sync: (options?) => syncStore(store, client, options),
    insertRow: (table, fields) => insertRow(store, table, fields),
    insertEstimate: (overrides?) =>
      store.commit((transaction) => insertNumberedEstimate(transaction, 'job', overrides)),
    updateRow: (table, id, patch) =>
      store.commit((transaction) => transaction.updateRow(table, id, patch)),
    deleteRow: (table, id) => store.commit((transaction) => transaction.deleteRow(table, id)),
    getRow: (table, id) => store.read((reader) => reader.getRow(table, id)),
    listRows: (table) => store.read((reader) => reader.listRows(table)),
    countDirtyRows: () => store.read(countDirtyRows),
  };
}

/** Signs up an account, and opens two devices for it. */
export async function createAccountWithDevices(server) {
  const { token, accountId } = await createTestAccount(server);
  const client = createHttpClient({ baseUrl: server.baseUrl, token });
  const phone = await openDevice(client, 'phone');
  const tablet = await openDevice(client, 'tablet');
  return { accountId, client, phone, tablet };
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.sync();
}

/** Wraps `client` so that `onReply` runs after the server has answered, before the caller resumes. */
export function interceptReplies(client, onReply) {
  let replyCount = 0;
  return {
    async sendRequest(request) {
      const reply = await client.sendRequest(request);
      replyCount += 1;
      await onReply({ reply, request, replyCount });
      return reply;
    },
  };
}

/** Runs a sync whose connection drops after `deliveredCount` replies. */
export async function syncUntilReplyIsLost(device, client, deliveredCount = 0, options = {}) {
  const lossyClient = interceptReplies(client, ({ replyCount }) => {
    if (replyCount > deliveredCount) throw new RequestError('network');
  });
  await expect(syncStore(device.store, lossyClient, options)).rejects.toThrow('No connection');
}
