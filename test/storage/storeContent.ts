import { TABLE_NAMES, TABLE_SCHEMAS } from '@/models/tables';
import { resolveEstimateStatus } from '@/rules/estimateStatus';
import { computeSha256 } from '@/server/services/sha256';
import { downloadAccount } from '@/services/account/syncEngine';
import { logIn } from '@/services/api/accountApi';
import { createHttpClient } from '@/services/api/httpClient';
import { entitlementState } from '@/store/entitlementState';
import { selectNextSequenceNumber } from '@/store/estimateSelectors';
import { readEstimateSummary } from '@/store/estimateSummary';
import { selectEstimateStatus, selectEstimateTotal, selectRows } from '@/store/selectors';
import { getSession } from '@/store/sessionState';
import { openTestStore } from '@/test/support/testStore';

/** The fixtures hold a hash of this password, so it must not change. */
export const FIXTURE_CREDENTIALS = {
  email: 'fixture@example.com',
  password: 'chalk-line-plumb-bob-7',
};

export async function signInToFixtureAccount({ baseUrl }) {
  const { token } = await logIn(createHttpClient({ baseUrl }), FIXTURE_CREDENTIALS);
  return createHttpClient({ baseUrl, token });
}

/** Includes deleted rows. Throws if a row does not match its table's current schema. */
export function readTables(store) {
  return store.read(async (reader) => {
    const tables = {};
    for (const table of TABLE_NAMES) {
      tables[table] = (await reader.listEntries(table))
        .map(({ row, dirty }) => ({ ...TABLE_SCHEMAS[table].parse(row), dirty }))
        .sort((a, b) => (a.id < b.id ? -1 : 1));
    }
    return tables;
  });
}

/** Each status and total twice: from the stored summary, and recomputed from the lines. */
async function readEstimateResults(store) {
  const state = store.state.getState();
  const results = {};
  for (const estimate of selectRows(state, 'estimates')) {
    const { contentHash, total } = await store.read((reader) =>
      readEstimateSummary(reader, estimate),
    );
    results[estimate.number] = {
      stored: {
        status: selectEstimateStatus(state, estimate),
        total: selectEstimateTotal(state, estimate.id),
      },
      recomputed: { status: resolveEstimateStatus(estimate, contentHash), total },
    };
  }
  return results;
}

async function readStoreContent(store, { readMediaBytes }) {
  const fileHashes = {};
  for (const media of await store.read((reader) => reader.listRows('media'))) {
    fileHashes[media.id] = computeSha256(await readMediaBytes(store.id, media));
  }
  return {
    nextSequenceNumber: selectNextSequenceNumber(store.state.getState()),
    estimates: await readEstimateResults(store),
    fileHashes,
    tables: await readTables(store),
  };
}

/** Everything that the open session holds. */
export async function readDeviceContent(storage) {
  const { store, ...session } = getSession();
  const localValues = new Map(store.state.getState().localValues);
  // Every migration raises it.
  localValues.delete('formatVersion');
  return {
    session,
    deviceId: store.deviceId,
    entitlement: entitlementState.getState(),
    localValues: Object.fromEntries(localValues),
    ...(await readStoreContent(store, storage)),
  };
}

/** Everything that a new device receives after signing in to the fixture account. */
export async function readServerContent(server, storage) {
  const store = await openTestStore();
  await downloadAccount(store, await signInToFixtureAccount(server));
  return readStoreContent(store, storage);
}
