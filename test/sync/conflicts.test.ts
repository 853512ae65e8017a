import { deleteJob } from '@/services/entities/jobs';
import { setToolStatus } from '@/services/entities/tool';
import { describeReplacedVersion } from '@/services/sync/descriptions';
import {
  dismissReplacedVersion,
  restoreReplacedVersion,
  selectReplacedVersions,
} from '@/services/sync/replacedVersions';
import { backUpAccount } from '@/test/support/accountBackup';
import { buildJob, buildLine } from '@/test/support/factories';
import {
  createAccountWithDevices,
  openDevice,
  syncInOrder,
  syncUntilReplyIsLost,
} from '@/test/support/syncDevices';
import { buildCompany, buildSentVersion, buildTool } from '@/test/support/syncFixtures';
import { startTestServer } from '@/test/support/testServer';

let server, accountId, client, phone, tablet, job, estimate, line, tool;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

// Both devices start equal. The tablet's clock is later, so its edits win.
beforeEach(async () => {
  ({ accountId, client, phone, tablet } = await createAccountWithDevices(server));
  job = await phone.insertRow('jobs', buildJob({ title: 'Hall' }));
  estimate = await phone.insertEstimate({ jobId: job.id });
  line = await phone.insertRow('estimateLines', buildLine(estimate.id));
  tool = await phone.insertRow('tools', buildTool());
  await syncInOrder(phone, tablet);
  phone.clock.time = 2000;
  tablet.clock.time = 3000;
});

const syncBothDevices = () => syncInOrder(phone, tablet, phone, tablet, phone);
const listVersions = (device) => selectReplacedVersions(device.getState());
const restoreFirstVersion = (device) =>
  restoreReplacedVersion(device.store, listVersions(device)[0]);
const describeFirstVersion = (device) =>
  describeReplacedVersion(device.store, listVersions(device)[0]);

describe('two edits of one line', () => {
  beforeEach(async () => {
    await phone.updateRow('estimateLines', line.id, { unitPrice: 5000 });
    await tablet.updateRow('estimateLines', line.id, { unitPrice: 6000 });
  });

  test('leave the later one on both devices, whichever arrives first', async () => {
    await syncInOrder(tablet, phone, tablet);
    expect(await phone.listRows('estimateLines')).toMatchObject([{ unitPrice: 6000 }]);
    expect(await tablet.listRows('estimateLines')).toMatchObject([{ unitPrice: 6000 }]);
  });

  test('return the loser in the reply to its own push', async () => {
    await syncInOrder(tablet, phone);
    expect(listVersions(phone)).toMatchObject([{ loser: { row: { unitPrice: 5000 } } }]);
  });

  test('list the loser once when the reply is lost', async () => {
    await tablet.sync();
    await syncUntilReplyIsLost(phone, client);
    await phone.sync();
    expect(listVersions(phone)).toHaveLength(1);
  });

  test('are described with both values', async () => {
    await syncBothDevices();
    expect(await describeFirstVersion(phone)).toEqual({
      title: 'Line “Lay floor tiles” of EST-0001',
      explanation: expect.stringMatching(/^A change made on .* was replaced/),
      differences: [
        {
          field: 'unitPrice',
          label: 'Unit price',
          replacedValue: '$50.00',
          currentValue: '$60.00',
        },
      ],
      restoreLabel: 'Restore',
    });
  });

  test('can be turned round by Restore, with no new conflict', async () => {
    await syncBothDevices();
    await restoreFirstVersion(phone);
    await syncBothDevices();
    expect(await tablet.listRows('estimateLines')).toMatchObject([{ unitPrice: 5000 }]);
    expect(listVersions(tablet)).toEqual([]);
  });

  test('lose nothing when the loser is restored before the winner has been pulled', async () => {
    await syncInOrder(phone, tablet);
    await syncUntilReplyIsLost(phone, client, 1, { pageSize: 1 });
    phone.clock.time = 4000;
    await restoreFirstVersion(phone);
    await syncBothDevices();
    expect(await tablet.listRows('estimateLines')).toMatchObject([{ unitPrice: 5000 }]);
  });

  test('stay dismissed on a new installation', async () => {
    await syncBothDevices();
    await dismissReplacedVersion(phone.store, listVersions(phone)[0]);
    const newPhone = await openDevice(client, 'new-phone');
    await syncInOrder(phone, newPhone);
    expect(listVersions(newPhone)).toEqual([]);
  });

  test('stay listed after the server is restored from a backup', async () => {
    const restoreBackup = await backUpAccount(server, accountId);
    await syncInOrder(tablet, phone);
    await restoreBackup();
    await syncInOrder(phone, tablet);
    expect(listVersions(tablet)).toHaveLength(1);
  });
});

test('edits made in turn are no conflict, although the second clock is behind', async () => {
  await tablet.updateRow('jobs', job.id, { title: 'Kitchen' });
  await syncInOrder(tablet, phone);
  await phone.updateRow('jobs', job.id, { title: 'Porch' });
  await syncBothDevices();
  expect(await tablet.listRows('jobs')).toMatchObject([{ title: 'Porch' }]);
  expect(listVersions(tablet)).toEqual([]);
});

test('a filled-in company wins over a later blank one', async () => {
  await phone.insertRow('company', buildCompany({ name: 'Stone Tiling' }));
  await tablet.insertRow('company', buildCompany({ paperSize: 'A4' }));
  await syncBothDevices();
  expect(await tablet.listRows('company')).toMatchObject([{ name: 'Stone Tiling' }]);
});

test('restoring a draft over a sent estimate keeps the time it was sent', async () => {
  await phone.updateRow('estimates', estimate.id, { note: 'Grout included' });
  await tablet.updateRow('estimates', estimate.id, { status: 'sent', sentAt: 3000 });
  await syncBothDevices();
  await restoreFirstVersion(phone);
  expect(await phone.listRows('estimates')).toMatchObject([
    { note: 'Grout included', sentAt: 3000 },
  ]);
});

describe('a deleted job', () => {
  test('is no conflict when its deletion had seen everything under it', async () => {
    await tablet.updateRow('estimateLines', line.id, { qty: 1000 });
    await deleteJob(tablet.store, job.id);
    await syncBothDevices();
    expect(listVersions(phone)).toEqual([]);
  });

  test.each([
    ['a new line', () => phone.insertRow('estimateLines', buildLine(estimate.id))],
    ['an edited line', () => phone.updateRow('estimateLines', line.id, { qty: 1000 })],
    ['a new estimate', () => phone.insertEstimate({ jobId: job.id })],
    ['an edited estimate', () => phone.updateRow('estimates', estimate.id, { note: 'Grout' })],
    ['a sent version', () => phone.insertRow('sentVersions', buildSentVersion(estimate))],
    [
      'a photo',
      () =>
        phone.insertRow('jobPhotos', { jobId: job.id, kind: 'after', mediaId: 'm', takenAt: 0 }),
    ],
  ])('is listed when it hides %s that its deletion had not seen', async (_name, makeEdit) => {
    await makeEdit();
    await deleteJob(tablet.store, job.id);
    await syncBothDevices();
    expect(await describeFirstVersion(phone)).toMatchObject({
      title: 'Job “Hall”',
      restoreLabel: 'Restore',
    });
  });

  test('is listed when a hidden edit has the same time as the one its deletion saw', async () => {
    phone.clock.time = tablet.clock.time;
    await phone.updateRow('estimateLines', line.id, { qty: 1000 });
    await tablet.updateRow('estimateLines', line.id, { qty: 2000 });
    await deleteJob(phone.store, job.id);
    await syncBothDevices();
    expect(listVersions(tablet).map((version) => version.cause)).toContain('hidden_children');
  });

  test('is listed once for several hidden edits', async () => {
    await deleteJob(tablet.store, job.id);
    for (const qty of [1000, 2000]) {
      await phone.updateRow('estimateLines', line.id, { qty });
      await syncBothDevices();
    }
    expect(listVersions(tablet)).toHaveLength(1);
  });

  test('comes back with the hidden line on Restore', async () => {
    await phone.insertRow('estimateLines', buildLine(estimate.id));
    await deleteJob(tablet.store, job.id);
    await syncBothDevices();
    await restoreFirstVersion(phone);
    await syncBothDevices();
    expect(await tablet.listRows('jobs')).toHaveLength(1);
    expect(await tablet.listRows('estimateLines')).toHaveLength(2);
  });

  test('that a later edit brought back can be deleted again', async () => {
    await deleteJob(phone.store, job.id);
    await tablet.updateRow('jobs', job.id, { notes: 'Dog' });
    await syncBothDevices();
    expect(await describeFirstVersion(phone)).toMatchObject({ restoreLabel: 'Delete again' });
    await restoreFirstVersion(phone);
    expect(await phone.listRows('jobs')).toEqual([]);
  });
});

describe('a tool', () => {
  const assignTool = (device) =>
    setToolStatus(device.store, tool.id, { status: 'assigned', jobId: job.id });

  async function listReleaseEvents(device) {
    return (await device.listRows('toolEvents')).filter((event) => event.toStatus === 'available');
  }

  test('on a job deleted elsewhere is released by the pull that brings the deletion', async () => {
    await assignTool(phone);
    await deleteJob(tablet.store, job.id);
    await syncInOrder(tablet, phone);
    expect(await phone.listRows('tools')).toMatchObject([{ status: 'available', jobId: null }]);
  });

  test('that two devices release gets one event, which names the job', async () => {
    await assignTool(phone);
    await deleteJob(tablet.store, job.id);
    await syncBothDevices();
    expect(await listReleaseEvents(phone)).toMatchObject([{ jobTitle: 'Hall' }]);
  });

  test('renamed while its job was deleted keeps the name and gets one event', async () => {
    await assignTool(phone);
    await syncBothDevices();
    await deleteJob(phone.store, job.id);
    await tablet.updateRow('tools', tool.id, { name: 'Wet saw' });
    await syncBothDevices();
    expect(await phone.listRows('tools')).toMatchObject([{ name: 'Wet saw', status: 'available' }]);
    expect(await listReleaseEvents(phone)).toHaveLength(1);
  });

  test('is not released while the pull is part-way', async () => {
    await assignTool(phone);
    await deleteJob(tablet.store, job.id);
    await tablet.sync();
    await tablet.insertRow('jobs', buildJob());
    await tablet.sync();
    await syncUntilReplyIsLost(phone, client, 1, { pageSize: 1 });
    expect(await phone.getRow('jobs', job.id)).toMatchObject({ deleted: true });
    expect(await phone.listRows('tools')).toMatchObject([{ status: 'assigned' }]);
  });

  test('gets an event when Restore changes its status', async () => {
    await setToolStatus(phone.store, tool.id, { status: 'borrowed', borrowerName: 'Sam' });
    await assignTool(tablet);
    await syncBothDevices();
    await restoreFirstVersion(phone);
    expect(await phone.listRows('toolEvents')).toContainEqual(
      expect.objectContaining({
        fromStatus: 'assigned',
        toStatus: 'borrowed',
        borrowerName: 'Sam',
      }),
    );
  });
});
