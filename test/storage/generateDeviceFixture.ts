import { createLocalBilling } from '@/dev/localBilling';
import { rowMetadataSchema } from '@/models/row';
import { TABLE_SCHEMAS } from '@/models/tables';
import { restoreSession, runSessionTask, updateSession } from '@/services/account/session';
import { signUp } from '@/services/api/accountApi';
import { createHttpClient } from '@/services/api/httpClient';
import { purchasePro } from '@/services/entitlement';
import { createMediaStep } from '@/services/media/mediaStep';
import { syncStore } from '@/services/sync/syncStore';
import { getSession } from '@/store/sessionState';
import { openDevice } from '@/test/support/syncDevices';

import { addUnsyncedWork, fillStore } from './fillStore';
import { writeFixtureJson } from './fixtureFiles';
import { FIXTURE_CREDENTIALS, readDeviceContent } from './storeContent';

async function createReplacedVersion(store, client, jobId) {
  const tablet = await openDevice(client, 'tablet', { getTime: Date.now });
  await tablet.sync();
  await tablet.updateRow('jobs', jobId, { siteAddress: '14 Mill Lane' });
  await tablet.sync();
  await tablet.store.close();
  await store.commit((transaction) =>
    transaction.updateRow('jobs', jobId, { siteAddress: '12a Mill Lane' }),
  );
  await syncStore(store, client);
}

function listUnusedColumns(tables) {
  return Object.entries(TABLE_SCHEMAS).flatMap(([table, { shape }]) =>
    Object.keys(shape)
      .filter((column) => !(column in rowMetadataSchema.shape))
      .filter((column) => !tables[table].some((row) => row[column]))
      .map((column) => `${table}.${column}`),
  );
}

/** Signs a device up at `server`, fills it through the app's services and saves its `storage`. */
export async function generateDeviceFixture(release, storage, { baseUrl }) {
  const { accountId, email, token } = await signUp(
    createHttpClient({ baseUrl }),
    FIXTURE_CREDENTIALS,
  );
  const client = createHttpClient({ baseUrl, token });
  await restoreSession();
  await runSessionTask(() =>
    updateSession({ mode: 'account', account: { id: accountId, email }, token }),
  );
  await purchasePro(
    createLocalBilling(async () => 'succeed'),
    'local_pro_yearly',
  );

  const { store } = getSession();
  const job = await fillStore(store);
  await createMediaStep(store, client)({ wasServerRestored: false });
  await syncStore(store, client);
  await createReplacedVersion(store, client, job.id);
  await addUnsyncedWork(store);

  const content = await readDeviceContent(storage);
  await store.close();
  expect(listUnusedColumns(content.tables)).toEqual([]);
  await storage.saveStorage(release, store.id);
  writeFixtureJson(release, `${storage.directoryName}/expected.json`, content);
}
