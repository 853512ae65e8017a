import { RequestError } from '@/services/api/requestError';
import { createHttpClient } from '@/services/api/httpClient';
import { copyGuestWorkToAccount } from '@/services/sync/copyWork';
import { selectRefusedRows } from '@/services/sync/refusedRows';
import {
  clearSyncSettings,
  readStoredCursor,
  writeStoredCursor,
} from '@/services/sync/syncSettings';
import { syncStore } from '@/services/sync/syncStore';
import { deleteLocalStore, openLocalStore } from '@/store/localStore';
import { backUpAccount } from '@/test/support/accountBackup';
import { createTestAccount } from '@/test/support/testServer';

import {
  assertConverged,
  assertNoPartialTotals,
  assertOnlyRefusedRowsAreDirty,
} from './invariants';
import { createRandom } from './random';
import { resolveRefusedRow, runUserAction } from './userActions';

const STEP_COUNT = 120;
const HOUR_MS = 3_600_000;
const MAX_REQUEST_COUNT = 2000;
const MAX_SETTLE_ROUNDS = 6;

/** The shared clock and generator, and what the invariants need to know about past actions. */
function createWorld(seed, client) {
  const eventCounts = {};
  return {
    client,
    random: createRandom(seed),
    time: Date.UTC(2027, 0, 4),
    devices: [],
    expectedTokens: new Set(),
    fixedNumbers: new Map(),
    initialLineIds: new Map(),
    sentContents: new Set(),
    uploadedMediaIds: new Set(),
    usedGrants: [],
    grantsSinceBackup: [],
    delayedRequests: [],
    restoreBackup: null,
    hasRestoredServer: false,
    eventCounts,
    countEvent: (name, count = 1) => (eventCounts[name] = (eventCounts[name] ?? 0) + count),
  };
}

function openStore(world, device, id) {
  return openLocalStore({
    id,
    deviceId: device.name,
    getTime: () => world.time + device.clockOffset,
  });
}

async function createDevice(world, seed, name) {
  const clockOffset = world.random.pickItem([-HOUR_MS, 0, 0, HOUR_MS]);
  const device = {
    name,
    clockOffset,
    isOnline: true,
    isGuest: name === 'guest',
    grants: new Map(),
  };
  return Object.assign(device, { store: await openStore(world, device, `${seed}-${name}`) });
}

/** Delivers every request, and records what the replies grant and report. */
function createReliableClient(world, device) {
  return {
    async sendRequest(request) {
      if (world.countEvent('request') > MAX_REQUEST_COUNT) throw new Error('Endless sync');
      const reply = await world.client.sendRequest(request);
      for (const number of reply.numbering?.reserved ?? []) {
        device.grants.set(number, { number, isForgotten: false });
        world.grantsSinceBackup.push(device.grants.get(number));
      }
      world.countEvent('row pushed', Object.values(request.body.rows).flat().length);
      world.countEvent('row refused', reply.refusals?.length ?? 0);
      world.countEvent('restore noticed', reply.type === 'server_restored' ? 1 : 0);
      return reply;
    },
  };
}

function createUnreliableClient(world, device, isNested) {
  const { random } = world;
  return {
    async sendRequest(request) {
      if (!device.isOnline) throw new RequestError('network');
      if (random.nextBoolean(0.04)) {
        world.delayedRequests.push(request);
        throw new RequestError('timeout');
      }
      const reply = await createReliableClient(world, device).sendRequest(request);
      await assertNoPartialTotals(world, device);
      if (random.nextBoolean(0.3)) {
        world.countEvent('edit during a request');
        await runUserAction(world, device);
      }
      // Picking the same device again stands for a second browser tab.
      if (!isNested && random.nextBoolean(0.06)) {
        await syncDevice(world, random.pickItem(world.devices), true);
      }
      if (random.nextBoolean(0.1)) {
        world.countEvent('reply lost');
        throw new RequestError('timeout');
      }
      return reply;
    },
  };
}

function ignoreConnectionError(error) {
  if (!['network', 'timeout'].includes(error.kind)) throw error;
}

async function syncDevice(world, device, isNested = false) {
  if (device.isGuest) return;
  const client = createUnreliableClient(world, device, isNested);
  const pageSize = world.random.pickItem([3, 8, 1000]);
  await syncStore(device.store, client, { pageSize }).catch(ignoreConnectionError);
  await assertNoPartialTotals(world, device);
}

/** The app is killed after a sync has stored its rows, but not its cursor. */
async function restartDevice(world, device) {
  const cursor = await readStoredCursor(device.store.id);
  await syncDevice(world, device);
  await writeStoredCursor(device.store.id, cursor);
  await device.store.close();
  device.store = await openStore(world, device, device.store.id);
  world.countEvent('restart');
}

async function removeStore(store) {
  await store.close();
  await Promise.all([deleteLocalStore(store.id), clearSyncSettings(store.id)]);
}

async function joinAccount(world, device, isInterrupted) {
  device.accountStore ??= await openStore(world, device, `${device.store.id}-account`);
  const renumberings = await copyGuestWorkToAccount(device.accountStore, {
    guestStore: device.store,
    client: createReliableClient(world, device),
    copyMediaFiles: async () => {},
  });
  device.hasInterruptedJoin = isInterrupted;
  if (isInterrupted) return;
  await removeStore(device.store);
  Object.assign(device, { store: device.accountStore, accountStore: null, isGuest: false });
  world.countEvent('guest draft renumbered', renumberings.length);
}

async function backUpOrRestoreServer(world, backUp) {
  if (world.restoreBackup) {
    await world.restoreBackup();
    for (const grant of world.grantsSinceBackup) grant.isForgotten = true;
    Object.assign(world, { restoreBackup: null, hasRestoredServer: true });
  } else {
    Object.assign(world, { restoreBackup: await backUp(), grantsSinceBackup: [] });
  }
}

async function runStep(world, backUp) {
  const { random } = world;
  const device = random.pickItem(world.devices);
  // Time often stands still, so that stamps tie.
  world.time += random.pickItem([0, 0, 1, 60_000]);
  const percentile = random.nextInteger(100);

  if (percentile < 64) await runUserAction(world, device);
  else if (percentile < 70 && device.isGuest)
    await joinAccount(world, device, random.nextBoolean(0.3));
  else if (percentile < 90) await syncDevice(world, device);
  else if (percentile < 94) device.isOnline = !device.isOnline || random.nextBoolean(0.5);
  else if (percentile < 96) await restartDevice(world, device);
  else if (percentile < 97) device.clockOffset = random.pickItem([-HOUR_MS, 0, HOUR_MS]);
  else if (percentile < 98) await backUpOrRestoreServer(world, backUp);
  else if (world.delayedRequests.length > 0)
    await world.client.sendRequest(world.delayedRequests.pop());
}

/** Syncs all devices over a sound network until a whole round stores nothing. */
async function settleDevices(world) {
  const { eventCounts } = world;
  const countAcceptedRows = () => eventCounts['row pushed'] - eventCounts['row refused'];
  for (let round = 0; round < MAX_SETTLE_ROUNDS; round += 1) {
    const countBefore = countAcceptedRows();
    for (const device of world.devices) {
      const client = createReliableClient(world, device);
      await syncStore(device.store, client);
      // The second sync pushes the repairs of the first.
      await syncStore(device.store, client);
    }
    if (countAcceptedRows() === countBefore) break;
  }
  for (const device of world.devices) await assertOnlyRefusedRowsAreDirty(device);
}

/** Runs one seeded history of three devices. Resolves to counts of what happened in it. */
export async function runSimulation(server, seed) {
  const { token, accountId } = await createTestAccount(server);
  const world = createWorld(seed, createHttpClient({ baseUrl: server.baseUrl, token }));
  const { devices } = world;
  try {
    for (const name of ['phone', 'tablet', 'guest'])
      devices.push(await createDevice(world, seed, name));
    for (let step = 0; step < STEP_COUNT; step += 1) {
      await runStep(world, () => backUpAccount(server, accountId));
    }

    for (const device of devices.filter((each) => each.isGuest))
      await joinAccount(world, device, false);
    await settleDevices(world);
    for (const device of devices) {
      for (const refused of selectRefusedRows(device.store.state.getState())) {
        await resolveRefusedRow(world, device, refused);
      }
    }
    // A new installation shows what the server holds.
    devices.push(await createDevice(world, seed, 'reinstalled'));
    await settleDevices(world);
    await assertConverged(
      world,
      devices.map((device) => device.store),
    );
    return world.eventCounts;
  } finally {
    const stores = devices.flatMap((device) => [device.store, device.accountStore]);
    await Promise.all(stores.filter(Boolean).map(removeStore));
  }
}
