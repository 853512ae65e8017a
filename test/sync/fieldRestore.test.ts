import { describeReplacedVersion } from '@/services/sync/descriptions';
import { restoreReplacedField, selectReplacedVersions } from '@/services/sync/replacedVersions';
import { buildJob } from '@/test/support/factories';
import { createAccountWithDevices, syncInOrder } from '@/test/support/syncDevices';
import { buildTool } from '@/test/support/syncFixtures';
import { startTestServer } from '@/test/support/testServer';

let server, phone, tablet, job, tool;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

// The tablet's clock is later, so its edits win.
beforeEach(async () => {
  ({ phone, tablet } = await createAccountWithDevices(server));
  job = await phone.insertRow('jobs', buildJob());
  tool = await phone.insertRow('tools', buildTool());
  await syncInOrder(phone, tablet);
  tablet.clock.time = 3000;
});

const listVersions = () => selectReplacedVersions(phone.getState());
const restoreField = (field) => restoreReplacedField(phone.store, listVersions()[0], field);

async function editJobOnBothDevices() {
  await phone.updateRow('jobs', job.id, { notes: 'Gate code 4471' });
  await tablet.updateRow('jobs', job.id, { stage: 'planned' });
  await syncInOrder(tablet, phone, tablet);
}

test("keeps the other device's edit of another field", async () => {
  await editJobOnBothDevices();
  await restoreField('notes');
  await syncInOrder(tablet, phone, tablet);
  expect(await tablet.listRows('jobs')).toMatchObject([
    { notes: 'Gate code 4471', stage: 'planned' },
  ]);
});

test('leaves the entry listed until no field differs', async () => {
  await editJobOnBothDevices();
  await restoreField('notes');
  const { differences } = await describeReplacedVersion(phone.store, listVersions()[0]);
  expect(differences).toMatchObject([{ field: 'stage' }]);
  await restoreField('stage');
  expect(listVersions()).toEqual([]);
});

test("brings a tool's borrower back with its status", async () => {
  await phone.updateRow('tools', tool.id, { status: 'borrowed', borrowerName: 'Sam' });
  await tablet.updateRow('tools', tool.id, { serial: 'TS-1' });
  await syncInOrder(tablet, phone, tablet);
  await restoreField('status');
  expect(await phone.listRows('tools')).toMatchObject([
    { status: 'borrowed', borrowerName: 'Sam', serial: 'TS-1' },
  ]);
});
