import { sql } from 'drizzle-orm';

import { executeStatement } from '@/dev/localPostgres';

import { adminDatabaseUrl } from '../support/testDatabase';
import { createTestAccount, TEST_PASSWORD } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';
import { postJson, queryRows, readResponse, setUpTestServer, uploadPhoto } from './helpers';

const UNAVAILABLE = {
  status: 503,
  error: { code: 'service_unavailable', message: expect.stringContaining('database') },
};

const server = setUpTestServer();
const fetchHealth = () => fetch(`${server.baseUrl}/health`).then(readResponse);

function terminateConnections(condition = 'true') {
  return executeStatement(
    adminDatabaseUrl,
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity
     where datname = '${server.databaseName}' and backend_type = 'client backend' and ${condition}`,
  );
}

async function runDuringOutage(action) {
  const statement = `alter database ${server.databaseName} allow_connections`;
  await executeStatement(adminDatabaseUrl, `${statement} false`);
  await terminateConnections();
  return action().finally(() => executeStatement(adminDatabaseUrl, `${statement} true`));
}

test('the health check fails during an outage and recovers after it', async () => {
  expect(await runDuringOutage(fetchHealth)).toEqual(UNAVAILABLE);
  expect(await fetchHealth()).toEqual({ status: 'ok' });
});

test('an authenticated request gets a 503, not a 401', async () => {
  const account = await createTestAccount(server);
  expect(await runDuringOutage(() => uploadPhoto(server, account))).toEqual(UNAVAILABLE);
});

test('a rate-limited request gets a 503, not a 429', async () => {
  const response = await runDuringOutage(() => postJson(server, '/auth/login', {}));
  expect(await readResponse(response)).toEqual(UNAVAILABLE);
});

test('a connection lost in mid-transaction gives a 503', async () => {
  const account = await createTestAccount(server);
  await server.database.transaction(async (transaction) => {
    await transaction.execute(sql`select from accounts for update`);
    const response = uploadPhoto(server, account);
    await waitUntil(async () => (await terminateConnections(`wait_event_type = 'Lock'`)).length);
    expect(await response).toEqual(UNAVAILABLE);
  });
});

test('a connection lost before BEGIN is returned to the pool', async () => {
  const pool = server.database.$client;
  pool.once('acquire', (client) => client.connection.stream.destroy());
  await expect(server.database.transaction(async () => {})).rejects.toThrow('begin');
  expect(pool.idleCount).toBe(pool.totalCount);
});

test('a failed query is logged without its parameters', async () => {
  const email = 'blocked@example.com';
  await queryRows(
    server,
    `alter table accounts add constraint blocked check (email <> '${email}')`,
  );
  const response = await postJson(server, '/auth/signup', { email, password: TEST_PASSWORD });
  expect(response.status).toBe(500);
  expect(server.logLines.join('')).toContain('"code":"23514"');
  expect(server.logLines.join('')).not.toContain('argon2id');
});
