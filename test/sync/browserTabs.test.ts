import 'fake-indexeddb/auto';

import { selectReplacedVersions } from '@/services/sync/replacedVersions';
import { buildJob } from '@/test/support/factories';
import { createAccountWithDevices, openDevice } from '@/test/support/syncDevices';
import { startTestServer } from '@/test/support/testServer';

jest.mock('@/device/database', () => jest.requireActual('@/device/database/index.web'));

let server, tabs, tablet;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  const account = await createAccountWithDevices(server);
  const { client, phone } = account;
  tabs = [phone, await openDevice(client, 'phone', { id: phone.store.id })];
  tablet = account.tablet;
});
afterEach(() => Promise.all([...tabs, tablet].map((device) => device.store.close())));

const syncBothTabs = () => Promise.all(tabs.map((tab) => tab.sync({ pageSize: 2 })));

test('two tabs that sync one IndexedDB store at once exchange every row, with no conflict', async () => {
  for (const device of [...tabs, ...tabs, tablet, tablet, tablet]) {
    await device.insertRow('jobs', buildJob());
  }
  await tablet.sync();
  await syncBothTabs();
  await tablet.sync();
  expect(await tabs[1].listRows('jobs')).toHaveLength(7);
  expect(await tablet.listRows('jobs')).toHaveLength(7);
  expect(selectReplacedVersions(tablet.getState())).toEqual([]);
});

test('two tabs that sync at once share one set of reserved numbers', async () => {
  await syncBothTabs();
  await tablet.sync();
  const estimates = [
    await tabs[0].insertEstimate(),
    await tabs[1].insertEstimate(),
    await tablet.insertEstimate(),
  ];
  expect(estimates.map((estimate) => estimate.sequenceNumber)).toEqual([1, 2, 11]);
});
