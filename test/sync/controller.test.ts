import { RequestError } from '@/services/api/requestError';
import { createSyncController } from '@/services/sync/syncController';
import { backUpAccount } from '@/test/support/accountBackup';
import { buildJob } from '@/test/support/factories';
import { createAccountWithDevices, interceptReplies } from '@/test/support/syncDevices';
import { buildMedia } from '@/test/support/syncFixtures';
import { startTestServer } from '@/test/support/testServer';
import { insertNumberedTools } from '@/test/support/toolFixtures';
import { waitUntil } from '@/test/support/waitUntil';

let server, accountId, client, phone, tablet, controller;

beforeAll(async () => {
  server = await startTestServer({ config: { maxRowsPerAccount: 5 } });
});
afterAll(() => server.stop());
beforeEach(async () => {
  ({ accountId, client, phone, tablet } = await createAccountWithDevices(server));
});
afterEach(() => {
  controller.stop();
  jest.useRealTimers();
});

function createController(httpClient, syncMedia = async () => {}) {
  controller = createSyncController(phone.store, httpClient, syncMedia);
  return controller;
}

function createFailingClient(kind, status?, details?) {
  const error = new RequestError(kind, status, details && { message: 'Refused.', ...details });
  return { sendRequest: jest.fn().mockRejectedValue(error) };
}

test('a burst of edits is pushed in one request, unasked', async () => {
  const pushedCounts = [];
  const countJobs = ({ request }) => pushedCounts.push(request.body.rows.jobs?.length ?? 0);
  await createController(interceptReplies(client, countJobs)).start();
  await controller.requestSync();
  for (let count = 0; count < 3; count += 1) await phone.insertRow('jobs', buildJob());
  await waitUntil(() => pushedCounts.some(Boolean));
  expect(pushedCounts.filter(Boolean)).toEqual([3]);
});

test('a finished sync is dated and leaves nothing waiting', async () => {
  await phone.insertRow('jobs', buildJob());
  expect(await createController(client).requestSync()).toMatchObject({
    phase: 'idle',
    lastSyncedAt: 1000,
    waitingRowCount: 0,
  });
});

test('an offline edit is counted as waiting', async () => {
  await createController(createFailingClient('network')).start();
  await phone.insertRow('jobs', buildJob());
  expect(await controller.requestSync()).toMatchObject({ lastSyncedAt: null, waitingRowCount: 1 });
});

test.each([
  ['no connection', ['network'], { phase: 'offline' }],
  ['a timeout', ['timeout'], { phase: 'offline' }],
  ['a 503', ['server', 503], { phase: 'failed' }],
  ['a 401', ['rejected', 401, { code: 'unauthorized' }], { phase: 'unauthorized' }],
  ["a captive portal's 401", ['server', 401], { phase: 'failed' }],
  ["a captive portal's 402", ['server', 402], { phase: 'failed' }],
  ['a 402', ['rejected', 402, { code: 'free_limit' }], { phase: 'limit_reached', limit: null }],
  [
    "a limit's 403",
    ['rejected', 403, { code: 'free_limit', field: 'tools' }],
    { phase: 'limit_reached', limit: 'tools' },
  ],
  ['any other 403', ['rejected', 403, { code: 'forbidden' }], { phase: 'failed' }],
  ['full media storage', ['rejected', 413, { code: 'storage_full' }], { phase: 'storage_full' }],
])('%s is reported in the status', async (_name, failure, expectedStatus) => {
  expect(await createController(createFailingClient(...failure)).requestSync()).toMatchObject(
    expectedStatus,
  );
});

test('rows past the ceiling are reported as full storage, and not as waiting', async () => {
  await phone.store.commit((transaction) => insertNumberedTools(transaction, 6));
  expect(await createController(client).requestSync()).toMatchObject({
    phase: 'storage_full',
    waitingRowCount: 0,
  });
});

test('a 401 pauses sync', async () => {
  const failingClient = createFailingClient('rejected', 401, { code: 'unauthorized' });
  await createController(failingClient).requestSync();
  await controller.requestSync();
  expect(failingClient.sendRequest).toHaveBeenCalledTimes(1);
});

test('pages shrink after a timeout', async () => {
  const failingClient = createFailingClient('timeout');
  await createController(failingClient).requestSync();
  await controller.requestSync();
  expect(failingClient.sendRequest.mock.calls.map(([{ body }]) => body.pageSize)).toEqual([
    1000, 50,
  ]);
});

test('a reply that arrives after stop is not applied', async () => {
  await tablet.insertRow('jobs', buildJob());
  await tablet.sync();
  await createController(interceptReplies(client, () => controller.stop())).requestSync();
  expect(await phone.listRows('jobs')).toEqual([]);
});

describe('with a failing server', () => {
  let failingClient;

  beforeEach(async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    failingClient = createFailingClient('server', 503);
    await createController(failingClient).start();
  });

  test('retries come after 2, 4 and 8 seconds', async () => {
    await jest.advanceTimersByTimeAsync(13_900);
    expect(failingClient.sendRequest).toHaveBeenCalledTimes(3);
    await jest.advanceTimersByTimeAsync(200);
    expect(failingClient.sendRequest).toHaveBeenCalledTimes(4);
  });

  test('an edit does not shorten the backoff', async () => {
    await jest.advanceTimersByTimeAsync(7000);
    await phone.insertRow('jobs', buildJob());
    await jest.advanceTimersByTimeAsync(5000);
    expect(failingClient.sendRequest).toHaveBeenCalledTimes(3);
  });

  test('a restart does not shorten the backoff', async () => {
    await jest.advanceTimersByTimeAsync(7000);
    controller.stop();
    await createController(failingClient).start();
    await jest.advanceTimersByTimeAsync(5000);
    expect(failingClient.sendRequest).toHaveBeenCalledTimes(3);
  });
});

describe('the media step', () => {
  async function insertJobAndWaitForPush() {
    await phone.insertRow('jobs', buildJob());
    await waitUntil(async () => (await phone.countDirtyRows()) === 0);
    await tablet.sync();
  }

  test('does not hold up an edit with its backoff', async () => {
    const syncMedia = jest.fn().mockRejectedValue(new RequestError('server', 503));
    await createController(client, syncMedia).start();
    for (let count = 0; count < 9; count += 1) await controller.requestSync();
    await insertJobAndWaitForPush();
    expect(await tablet.listRows('jobs')).toHaveLength(1);
  });

  test('does not hold up an edit while it runs', async () => {
    const syncMedia = jest.fn(() => new Promise(() => {}));
    await createController(client, syncMedia).start();
    await waitUntil(() => syncMedia.mock.calls.length > 0);
    await insertJobAndWaitForPush();
    expect(await tablet.listRows('jobs')).toHaveLength(1);
  });

  test('has its remote keys pushed in the same cycle, even if it then fails', async () => {
    const media = await phone.insertRow('media', buildMedia());
    await createController(client, async () => {
      await phone.updateRow('media', media.id, { remoteKey: 'key' });
      throw new RequestError('server', 503);
    }).requestSync();
    await tablet.sync();
    expect(await tablet.listRows('media')).toMatchObject([{ remoteKey: 'key' }]);
  });

  test('is told of a restored server until it has succeeded', async () => {
    const restoreBackup = await backUpAccount(server, accountId);
    await phone.insertRow('jobs', buildJob());
    await phone.sync();
    await restoreBackup();
    const syncMedia = jest.fn(async () => {}).mockRejectedValueOnce(new RequestError('network'));
    createController(client, syncMedia);
    for (let count = 0; count < 3; count += 1) await controller.requestSync();
    expect(syncMedia.mock.calls.map(([context]) => context.wasServerRestored)).toEqual([
      true,
      true,
      false,
    ]);
  });
});
