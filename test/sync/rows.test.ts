import { readSetting, writeSetting } from '@/device/settings';
import { MAX_PAGE_LENGTH } from '@/models/sync';
import { selectReplacedVersions } from '@/services/sync/replacedVersions';
import { clearSyncSettings } from '@/services/sync/syncSettings';
import { syncStore } from '@/services/sync/syncStore';
import { REPLICA } from '@/services/sync/syncValues';
import { countUnsyncedWork } from '@/services/sync/workCounts';
import { deleteLocalStore } from '@/store/localStore';
import { PENDING_UPLOADS } from '@/store/localValues';
import { selectEstimateStatus, selectEstimateTotal } from '@/store/selectors';
import { backUpAccount } from '@/test/support/accountBackup';
import { buildJob, buildLine } from '@/test/support/factories';
import { setWriteError } from '@/test/support/fakes/expo-sqlite';
import {
  createAccountWithDevices,
  interceptReplies,
  openDevice,
  syncInOrder,
  syncUntilReplyIsLost,
} from '@/test/support/syncDevices';
import { startTestServer } from '@/test/support/testServer';
import { reopenStore } from '@/test/support/testStore';

let server, accountId, client, phone, tablet;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  ({ accountId, client, phone, tablet } = await createAccountWithDevices(server));
});
afterEach(() => setWriteError(null));

function insertJobs(device, count, overrides = {}) {
  const jobs = Array.from({ length: count }, () => buildJob(overrides));
  return device.store.commit((transaction) => transaction.insertRows('jobs', jobs));
}

async function listJobTitles(device) {
  return (await device.listRows('jobs')).map((job) => job.title).sort();
}

describe('pushing and pulling', () => {
  test('a row arrives on another device unchanged', async () => {
    const job = await phone.insertRow('jobs', buildJob({ title: 'Łazienka "A" \\ 😀' }));
    await syncInOrder(phone, tablet);
    expect(await tablet.listRows('jobs')).toEqual([job]);
  });

  test('the largest amount arrives exactly', async () => {
    const estimate = await phone.insertEstimate({ discountAmount: 999_999_999_999_999 });
    await syncInOrder(phone, tablet);
    expect(await tablet.listRows('estimates')).toEqual([estimate]);
  });

  test('a deletion arrives as a mark', async () => {
    const job = await phone.insertRow('jobs', buildJob());
    await syncInOrder(phone, tablet);
    await phone.deleteRow('jobs', job.id);
    await syncInOrder(phone, tablet);
    expect(await tablet.getRow('jobs', job.id)).toMatchObject({ deleted: true });
  });

  test('a row stamped before the last pull is still pulled', async () => {
    tablet.clock.time = 9000;
    await tablet.insertRow('jobs', buildJob({ title: 'Late' }));
    await tablet.sync();
    await phone.insertRow('jobs', buildJob({ title: 'Early' }));
    await syncInOrder(phone, tablet);
    expect(await listJobTitles(tablet)).toEqual(['Early', 'Late']);
  });

  test('devices that sync in small pages at the same time miss no row', async () => {
    await Promise.all([insertJobs(phone, 30), insertJobs(tablet, 30)]);
    await Promise.all([phone.sync({ pageSize: 2 }), tablet.sync({ pageSize: 3 })]);
    await syncInOrder(phone, tablet);
    expect(await phone.listRows('jobs')).toHaveLength(60);
    expect(await tablet.listRows('jobs')).toHaveLength(60);
  });

  test('pages of long rows stay near the length limit in both directions', async () => {
    await insertJobs(phone, 250, { notes: 'x'.repeat(10_000) });
    const lengths = [];
    const measuringClient = interceptReplies(client, ({ request, reply }) => {
      lengths.push(JSON.stringify(request.body).length, JSON.stringify(reply).length);
    });
    await syncStore(phone.store, measuringClient);
    await syncStore(tablet.store, measuringClient);
    expect(await tablet.listRows('jobs')).toHaveLength(250);
    expect(Math.max(...lengths)).toBeLessThan(MAX_PAGE_LENGTH * 1.01);
  });

  test('a long sync reports its progress', async () => {
    await insertJobs(phone, 4);
    const onProgress = jest.fn();
    await phone.sync({ pageSize: 2, onProgress });
    await tablet.sync({ pageSize: 3, onProgress });
    expect(onProgress.mock.calls.flat()).toEqual([
      { direction: 'upload', fraction: 0.5 },
      { direction: 'download', fraction: 0.75 },
    ]);
  });
});

describe('dirty marks', () => {
  test('neither a pushed nor a pulled row is dirty', async () => {
    await phone.insertRow('jobs', buildJob());
    await syncInOrder(phone, tablet);
    expect([await phone.countDirtyRows(), await tablet.countDirtyRows()]).toEqual([0, 0]);
  });

  test('a row edited during its push stays dirty', async () => {
    const job = await phone.insertRow('jobs', buildJob());
    const editJob = () => phone.updateRow('jobs', job.id, { title: 'Hall' });
    await syncStore(phone.store, interceptReplies(client, editJob));
    expect(await phone.countDirtyRows()).toBe(1);
  });

  test('a pull does not overwrite a row edited while it was in flight', async () => {
    const job = await phone.insertRow('jobs', buildJob());
    await syncInOrder(phone, tablet);
    await tablet.updateRow('jobs', job.id, { title: 'Kitchen' });
    await tablet.sync();
    const editJob = () => phone.updateRow('jobs', job.id, { title: 'Hall' });
    await syncStore(phone.store, interceptReplies(client, editJob));
    expect(await listJobTitles(phone)).toEqual(['Hall']);
  });

  test('an edit after a lost reply is no conflict', async () => {
    const job = await phone.insertRow('jobs', buildJob());
    await syncUntilReplyIsLost(phone, client);
    await phone.updateRow('jobs', job.id, { title: 'Hall' });
    await syncInOrder(phone, tablet);
    expect(await listJobTitles(tablet)).toEqual(['Hall']);
    expect(selectReplacedVersions(tablet.getState())).toEqual([]);
  });

  test('unsynced work counts an estimate once, and counts waiting files', async () => {
    const estimate = await phone.insertEstimate();
    await phone.sync();
    await insertJobs(phone, 2);
    await phone.insertRow('estimateLines', buildLine(estimate.id));
    await phone.insertRow('estimateLines', buildLine(estimate.id));
    await phone.store.commit((transaction) => transaction.setLocalValue(PENDING_UPLOADS, ['m1']));
    expect(await countUnsyncedWork(phone.store)).toEqual({
      total: 4,
      description: '2 jobs, 1 estimate and 1 photo',
    });
  });
});

describe('the cursor', () => {
  beforeEach(async () => {
    await phone.insertRow('jobs', buildJob({ title: 'Hall' }));
    await phone.sync();
  });

  test('is ignored once its database has been evicted', async () => {
    await tablet.sync();
    await tablet.store.close();
    await deleteLocalStore(tablet.store.id);
    const emptyTablet = await openDevice(client, 'tablet', { id: tablet.store.id });
    await emptyTablet.sync();
    expect(await listJobTitles(emptyTablet)).toEqual(['Hall']);
  });

  test('is ignored when the database has lost the commit that it describes', async () => {
    await syncUntilReplyIsLost(tablet, client);
    const replica = await tablet.store.read((reader) => reader.getLocalValue(REPLICA));
    const cursor = { replicaId: replica.id, replyCount: 1, cursor: 1 };
    await writeSetting(`syncCursor.${tablet.store.id}`, cursor);
    await tablet.sync();
    expect(await listJobTitles(tablet)).toEqual(['Hall']);
  });

  test('does not advance when the page cannot be stored', async () => {
    const fillDisk = () => setWriteError(new Error('database or disk is full'));
    await expect(syncStore(tablet.store, interceptReplies(client, fillDisk))).rejects.toThrow(
      'free storage',
    );
    setWriteError(null);
    await tablet.sync();
    expect(await listJobTitles(tablet)).toEqual(['Hall']);
  });

  test('is removed by clearSyncSettings', async () => {
    await clearSyncSettings(phone.store.id);
    expect(await readSetting(`syncCursor.${phone.store.id}`)).toBeNull();
  });

  test("a reply that another tab's sync has overtaken is never applied", async () => {
    const [job] = await phone.listRows('jobs');
    const seenTitles = new Set();
    tablet.store.state.subscribe((state) => seenTitles.add(state.jobs.get(job.id)?.title));
    const slowClient = interceptReplies(client, async ({ replyCount }) => {
      if (replyCount > 1) return;
      await phone.updateRow('jobs', job.id, { title: 'Kitchen' });
      await syncInOrder(phone, tablet);
    });
    await syncStore(tablet.store, slowClient);
    expect([...seenTitles]).toEqual([undefined, 'Kitchen']);
  });
});

describe('an estimate with three lines', () => {
  let estimate, lines;

  beforeEach(async () => {
    estimate = await phone.insertEstimate();
    await phone.sync();
    const fields = [0, 1, 2].map((sort) => buildLine(estimate.id, { sort }));
    lines = await phone.store.commit((transaction) =>
      transaction.insertRows('estimateLines', fields),
    );
    await phone.sync();
  });

  test('has no total while its pull is part-way, even after a restart', async () => {
    await syncUntilReplyIsLost(tablet, client, 1, { pageSize: 2 });
    const state = (await reopenStore(tablet.store)).state.getState();
    expect(state.estimates.has(estimate.id)).toBe(true);
    expect(selectEstimateTotal(state, estimate.id)).toBeNull();
  });

  test('has its total once an interrupted pull is resumed', async () => {
    await syncUntilReplyIsLost(tablet, client, 1, { pageSize: 2 });
    await tablet.sync();
    expect(selectEstimateTotal(tablet.getState(), estimate.id)).toBe(108_000);
  });

  test('keeps edits to different lines from two devices', async () => {
    await tablet.sync();
    await phone.updateRow('estimateLines', lines[0].id, { unitPrice: 0 });
    await tablet.updateRow('estimateLines', lines[1].id, { qty: 1000 });
    await syncInOrder(phone, tablet, phone);
    expect(selectEstimateTotal(phone.getState(), estimate.id)).toBe(40_500);
  });

  test("returns from sent to draft on another device's concurrent edit", async () => {
    await tablet.sync();
    const statusContentHash = phone.getState().estimateSummaries.get(estimate.id).contentHash;
    const sent = await phone.updateRow('estimates', estimate.id, {
      status: 'sent',
      statusContentHash,
    });
    await tablet.updateRow('estimateLines', lines[0].id, { qty: 1000 });
    await syncInOrder(tablet, phone);
    expect(selectEstimateStatus(phone.getState(), sent)).toBe('draft');
  });
});

test('a new estimate does not reach another device before its lines', async () => {
  const estimate = await phone.insertEstimate();
  for (const sort of [0, 1, 2])
    await phone.insertRow('estimateLines', buildLine(estimate.id, { sort }));
  await syncUntilReplyIsLost(phone, client, 0, { pageSize: 2 });
  await tablet.sync();
  expect(await tablet.listRows('estimateLines')).toHaveLength(2);
  expect(await tablet.listRows('estimates')).toEqual([]);
});

describe('a server restored from a backup', () => {
  beforeEach(async () => {
    await phone.insertRow('jobs', buildJob({ title: 'Before' }));
    await syncInOrder(phone, tablet);
    const restoreBackup = await backUpAccount(server, accountId);
    await phone.insertRow('jobs', buildJob({ title: 'Lost' }));
    await phone.sync();
    await restoreBackup();
  });

  test('gets back the rows that it lost', async () => {
    await syncInOrder(phone, tablet);
    expect(await listJobTitles(tablet)).toEqual(['Before', 'Lost']);
  });

  test('is noticed after another device has brought it to the same version', async () => {
    await tablet.insertRow('jobs', buildJob({ title: 'New' }));
    await syncInOrder(tablet, phone, tablet);
    expect(await listJobTitles(phone)).toEqual(['Before', 'Lost', 'New']);
    expect(await listJobTitles(tablet)).toEqual(['Before', 'Lost', 'New']);
  });
});
