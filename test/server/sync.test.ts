import { MAX_PAGE_ROWS, MAX_REQUEST_BYTES, WRITE_ORDER } from '@/models/sync';
import { TABLE_NAMES } from '@/models/tables';
import { createHttpClient } from '@/services/api/httpClient';
import { sendSyncRequest } from '@/services/api/syncApi';
import { buildJob, buildLine } from '@/test/support/factories';
import { spawnServerProcess } from '@/test/support/serverProcess';
import { buildRow, buildSyncRequest } from '@/test/support/syncFixtures';
import { createTestAccount, startTestServer } from '@/test/support/testServer';
import { waitUntil } from '@/test/support/waitUntil';

let server, account, postSync;

function createSyncSender({ baseUrl }, token) {
  const client = createHttpClient({ baseUrl, token });
  return (overrides?) => sendSyncRequest(client, buildSyncRequest(overrides));
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  account = await createTestAccount(server);
  postSync = createSyncSender(server, account.token);
});
afterEach(() => jest.restoreAllMocks());

test('the write order lists every table once', () => {
  expect([...WRITE_ORDER].sort()).toEqual([...TABLE_NAMES].sort());
});

describe('a request', () => {
  test('without a token gets a 401', async () => {
    await expect(createSyncSender(server, null)()).rejects.toMatchObject({ status: 401 });
  });

  test.each([
    ['another protocol version', { protocolVersion: 0 }, 'protocolVersion'],
    ['a cursor past its checkpoint', { cursor: 1 }, 'cursor'],
    ['too large a page size', { pageSize: MAX_PAGE_ROWS + 1 }, 'pageSize'],
    ['too many rows', { rows: { jobs: Array(MAX_PAGE_ROWS + 1).fill({ id: 'a' }) } }, 'rows'],
    ['an unknown table', { rows: { invoices: [] } }, 'rows'],
    ['a row without an id', { rows: { jobs: [null] } }, 'rows.jobs.0'],
  ])('with %s gets a 400 that names the field', async (_name, overrides, field) => {
    await expect(postSync(overrides)).rejects.toMatchObject({
      status: 400,
      field: expect.stringContaining(field),
    });
  });

  test('over the size limit gets a 413', async () => {
    const replicaId = 'x'.repeat(MAX_REQUEST_BYTES);
    await expect(postSync({ replicaId })).rejects.toMatchObject({ status: 413, code: 'too_large' });
  });

  test('over the rate limit gets a 429', async () => {
    jest.replaceProperty(server.config.rateLimits, 'syncsByAccount', {
      maxCount: 1,
      windowSeconds: 60,
    });
    await postSync();
    await expect(postSync()).rejects.toMatchObject({ status: 429 });
  });

  test('with an unknown checkpoint stores nothing', async () => {
    const request = {
      checkpoint: { version: 1, nonce: 'lost' },
      rows: { jobs: [buildRow(buildJob())] },
    };
    expect(await postSync(request)).toEqual({ type: 'server_restored' });
    expect((await postSync()).rows).toEqual({});
  });

  test('does not get its own rows back', async () => {
    expect((await postSync({ rows: { jobs: [buildRow(buildJob())] } })).rows).toEqual({});
  });

  test('that is replayed changes nothing', async () => {
    const request = { rows: { jobs: [buildRow(buildJob())] } };
    const { checkpoint, numbering } = await postSync(request);
    expect(await postSync(request)).toMatchObject({ checkpoint, numbering });
  });
});

describe('a pushed row', () => {
  test.each([
    ['a NUL in its id', { id: 'a\0' }, 'id'],
    ['half an emoji in its id', { id: '\ud83d' }, 'id'],
    ['a missing field', { title: undefined }, 'title'],
    ['an impossible date', { startDate: '2027-02-30' }, 'startDate'],
    ['the year 0000', { startDate: '0000-01-01' }, 'startDate'],
    ['a fractional stamp', { updatedAt: 1.5 }, 'updatedAt'],
  ])('with %s is refused alone', async (_name, fields, field) => {
    const [invalid, valid] = [{ ...buildRow(buildJob()), ...fields }, buildRow(buildJob())];
    const { refusals } = await postSync({ rows: { jobs: [invalid, valid] } });
    expect(refusals).toEqual([{ table: 'jobs', id: invalid.id, reason: 'invalid', field }]);
    expect((await postSync()).rows).toEqual({ jobs: [valid] });
  });

  test.each([
    ['no parent yet', 'estimateLines', buildLine('unknown')],
    ['the largest sort key', 'estimateLines', buildLine('a', { sort: Number.MAX_SAFE_INTEGER })],
    ['quotes and a written-out escape', 'jobs', buildJob({ notes: `O'Neil "$1" \\u0000` })],
  ])('with %s is stored unchanged', async (_name, table, fields) => {
    const rows = { [table]: [buildRow(fields)] };
    await postSync({ rows });
    expect((await postSync()).rows).toEqual(rows);
  });

  test('that is in one batch twice is stored in its later version', async () => {
    const earlier = buildRow(buildJob());
    const later = buildRow(buildJob({ title: 'Hall' }), { id: earlier.id, updatedAt: 2000 });
    await postSync({ rows: { jobs: [later, earlier] } });
    expect((await postSync()).rows).toEqual({ jobs: [later] });
  });
});

describe('another account', () => {
  let job, postOtherSync;

  beforeEach(async () => {
    job = buildRow(buildJob());
    await postSync({ rows: { jobs: [job] } });
    postOtherSync = createSyncSender(server, (await createTestAccount(server)).token);
  });

  test('pulls only its own rows', async () => {
    const rows = { jobs: [buildRow(buildJob({ title: 'Other' }))] };
    await postOtherSync({ rows });
    expect((await postOtherSync()).rows).toEqual(rows);
  });

  test('does not get a row by pushing an older one with its id', async () => {
    const older = buildRow(buildJob({ title: 'Other' }), { id: job.id, updatedAt: 1 });
    expect((await postOtherSync({ rows: { jobs: [older] } })).rows).toEqual({});
  });

  test('does not change a row by pushing a newer one with its id and account', async () => {
    const newer = { ...job, updatedAt: 9000, deleted: true, accountId: account.accountId };
    await postOtherSync({ accountId: account.accountId, rows: { jobs: [newer] } });
    expect((await postSync()).rows).toEqual({ jobs: [job] });
  });
});

test('a server killed in mid-push keeps all that it acknowledged and none of the rest', async () => {
  const { databaseUrl, mediaDirectory } = server.config;
  const serverProcess = spawnServerProcess({
    DATABASE_URL: databaseUrl,
    MEDIA_DIR: mediaDirectory,
  });
  const buildRows = () => ({
    estimateLines: [buildRow(buildLine('estimate'))],
    jobs: [buildRow(buildJob())],
  });
  const acknowledgedRows = buildRows();
  const connection = await server.database.$client.connect();
  try {
    const postToProcess = createSyncSender(await serverProcess.waitUntilListening(), account.token);
    await postToProcess({ rows: acknowledgedRows });

    // The lock halts the next push after it has written its line, and before its job.
    await connection.query('begin; lock table jobs in share mode');
    const failure = postToProcess({ rows: buildRows() }).catch((error) => error);
    const waitingLocks = `select from pg_locks where relation = 'jobs'::regclass and not granted`;
    await waitUntil(async () => (await connection.query(waitingLocks)).rowCount);
    await serverProcess.stop('SIGKILL');
    expect(await failure).toMatchObject({ kind: 'network' });
  } finally {
    connection.release(true);
    await serverProcess.stop('SIGKILL');
  }
  expect((await postSync()).rows).toEqual(acknowledgedRows);
});
