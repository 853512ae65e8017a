import { saveNumberSettings } from '@/services/entities/estimateNumbering';
import { selectReplacedVersions } from '@/services/sync/replacedVersions';
import { pullCompanyAndNumbering } from '@/services/sync/syncStore';
import { selectIsRestoring } from '@/services/sync/syncValues';
import { buildJob, buildLine } from '@/test/support/factories';
import { createAccountWithDevices, syncUntilReplyIsLost } from '@/test/support/syncDevices';
import { buildCompany, buildTool } from '@/test/support/syncFixtures';
import { startTestServer } from '@/test/support/testServer';

let server, client, phone, tablet;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

// The tablet fills the account, with the lines at the lowest versions. The phone is new.
beforeEach(async () => {
  ({ client, phone, tablet } = await createAccountWithDevices(server));
  for (let count = 0; count < 3; count += 1)
    await tablet.insertRow('estimateLines', buildLine('estimate'));
  await tablet.insertRow('jobs', buildJob({ title: 'Active' }));
  await tablet.sync();
  await tablet.insertRow('jobs', buildJob({ title: 'Archived', stage: 'paid_archived' }));
  await tablet.insertRow('tools', buildTool());
  await tablet.insertRow('company', buildCompany({ name: 'Stone Tiling' }));
  await saveNumberSettings(tablet.store, { nextNumber: 412 });
  await tablet.sync();
});

test('the request made at sign-in brings the company', async () => {
  await pullCompanyAndNumbering(phone.store, client);
  expect(await phone.listRows('company')).toMatchObject([{ name: 'Stone Tiling' }]);
});

test("the request made at sign-in reserves the numbers after the tablet's", async () => {
  await pullCompanyAndNumbering(phone.store, client);
  expect(await phone.insertEstimate()).toMatchObject({ sequenceNumber: 422 });
});

test('the first page of a restore brings active jobs and tools', async () => {
  await syncUntilReplyIsLost(phone, client, 1, { pageSize: 1 });
  expect(await phone.listRows('jobs')).toMatchObject([{ title: 'Active' }]);
  expect(await phone.listRows('tools')).toHaveLength(1);
});

test('a store is restoring from sign-in until its last page', async () => {
  await pullCompanyAndNumbering(phone.store, client);
  expect(selectIsRestoring(phone.getState())).toBe(true);
  await phone.sync({ pageSize: 2 });
  expect(selectIsRestoring(phone.getState())).toBe(false);
});

test("a later company that never saw the account's loses to it, and is listed", async () => {
  phone.clock.time = 9000;
  await phone.insertRow('company', buildCompany({ name: 'Stub' }));
  await phone.sync();
  expect(await phone.listRows('company')).toMatchObject([{ name: 'Stone Tiling' }]);
  expect(selectReplacedVersions(phone.getState())).toMatchObject([
    { loser: { row: { name: 'Stub' } } },
  ]);
});
