import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { closeDatabase, openDatabase } from '@/server/db/connection';
import { createLogger } from '@/server/logger';

import { spawnServerProcess } from '../support/serverProcess';
import { createTestDatabase } from '../support/testDatabase';
import { startTestInbox } from '../support/testInbox';
import { createTestAccount, TEST_PASSWORD } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';
import { downloadFile, postJson, uploadPhoto } from './helpers';

const serverProcesses = [];
let database;
let inbox;
let settings;

beforeAll(async () => {
  [database, inbox] = await Promise.all([createTestDatabase(), startTestInbox()]);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), '.chalkbid-media-'));
  settings = { DATABASE_URL: database.url, MEDIA_DIR: mediaDirectory, ...inbox.environment };
});

afterAll(async () => {
  await Promise.all(serverProcesses.map((serverProcess) => serverProcess.stop('SIGKILL')));
  await Promise.all([database.drop(), inbox.stop(), rm(settings.MEDIA_DIR, { recursive: true })]);
});

function spawnServer(overrides = {}, entryPoint?: string) {
  serverProcesses.push(spawnServerProcess({ ...settings, ...overrides }, entryPoint));
  return serverProcesses.at(-1);
}

test('parallel migrations of an empty database all succeed', async () => {
  const emptyDatabase = await createTestDatabase();
  const runMigrations = () =>
    openDatabase(emptyDatabase.url, createLogger('error')).then(closeDatabase);
  const results = await Promise.allSettled(Array.from({ length: 4 }, runMigrations));
  await emptyDatabase.drop();
  expect(results).toEqual(Array(4).fill({ status: 'fulfilled' }));
});

describe('two production processes', () => {
  let first;
  let second;

  beforeAll(async () => {
    [first, second] = await Promise.all([1, 2].map(() => spawnServer().waitUntilListening()));
  });

  test('share tokens and media', async () => {
    const account = await createTestAccount(first);
    const { remoteKey } = await uploadPhoto(first, account);
    expect((await downloadFile(second, account, remoteKey)).status).toBe(200);
  });

  test('share reset codes', async () => {
    const { email } = await createTestAccount(first);
    await postJson(first, '/auth/reset-code', { email });
    const body = { email, code: await inbox.takeResetCode(email), newPassword: 'brass valve 15mm' };
    expect((await postJson(second, '/auth/reset-password', body)).status).toBe(200);
  });

  test('share rate limits', async () => {
    const body = { email: 'nobody@example.com', password: 'wrong' };
    await Promise.all(Array.from({ length: 10 }, () => postJson(first, '/auth/login', body)));
    expect((await postJson(second, '/auth/login', body)).status).toBe(429);
  });

  test('cannot share a port', async () => {
    const serverProcess = spawnServer({ PORT: new URL(first.baseUrl).port });
    expect(await serverProcess.exitCode).toBe(1);
    expect(serverProcess.getOutput()).toContain('Cannot listen on PORT');
  });
});

test.each(['SIGTERM', 'SIGINT'])(
  '%s completes a request in progress, then exits',
  async (signal) => {
    const serverProcess = spawnServer();
    const { baseUrl } = await serverProcess.waitUntilListening();
    const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
    const request = createRequest(`${baseUrl}/auth/signup`, { method: 'POST', headers });
    await once(request, 'continue');

    const exitCode = serverProcess.stop(signal);
    await waitUntil(() => serverProcess.getOutput().includes('Server stopping'));
    request.end(JSON.stringify({ email: `${signal}@example.com`, password: TEST_PASSWORD }));

    const [response] = await once(request, 'response');
    expect(response.resume().statusCode).toBe(201);
    expect(await exitCode).toBe(0);
  },
);

describe('a start-up failure names its cause:', () => {
  // Nothing listens on a socket in the media directory.
  const getUnreachableSettings = () => ({ PGHOST: settings.MEDIA_DIR });

  test.each([
    [
      'missing settings',
      'server/main.ts',
      { DATABASE_URL: '', MEDIA_DIR: '' },
      /DATABASE_URL.*\n.*MEDIA_DIR/,
    ],
    [
      'an unwritable media directory',
      'server/main.ts',
      { MEDIA_DIR: 'package.json/media' },
      /Cannot write to MEDIA_DIR/,
    ],
    [
      'no PostgreSQL',
      'server/main.ts',
      { DATABASE_URL: 'postgresql:///name' },
      /Check that PostgreSQL runs/,
    ],
    [
      'no PostgreSQL in development',
      'dev/server.ts',
      { DATABASE_URL: '' },
      /createuser --createdb/,
    ],
  ])('%s', async (_name, entryPoint, overrides, expectedOutput) => {
    const serverProcess = spawnServer({ ...getUnreachableSettings(), ...overrides }, entryPoint);
    expect(await serverProcess.exitCode).toBe(1);
    expect(serverProcess.getOutput()).toMatch(expectedOutput);
  });
});

describe('the dev server', () => {
  let serverProcess;
  let server;

  beforeAll(async () => {
    serverProcess = spawnServer({}, 'dev/server.ts');
    server = await serverProcess.waitUntilListening();
  });

  test('prints mail instead of sending it', async () => {
    const { email } = await createTestAccount(server);
    await postJson(server, '/auth/reset-code', { email });
    await waitUntil(() => serverProcess.getOutput().includes(email));
    expect(serverProcess.getOutput()).toMatch(/Your code is \d{8}/);
  });

  test('allows the dev app on a LAN address', async () => {
    const origin = 'http://192.0.2.7:8081';
    const response = await fetch(`${server.baseUrl}/health`, { headers: { Origin: origin } });
    expect(response.headers.get('Access-Control-Allow-Origin')).toBe(origin);
  });
});
