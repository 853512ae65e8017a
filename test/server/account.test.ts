import { startServer } from '@/server/httpServer';
import { createLogger } from '@/server/logger';
import { changePassword, deleteAccount, logIn } from '@/services/api/accountApi';
import { createHttpClient } from '@/services/api/httpClient';

import { createTestAccount, TEST_PASSWORD } from '../support/testServer';
import {
  downloadFile,
  isTokenValid,
  listAccountPaths,
  queryRows,
  setUpTestServer,
  uploadPhoto,
} from './helpers';

const server = setUpTestServer();
let account;
let client;

beforeEach(async () => {
  account = await createTestAccount(server);
  client = createHttpClient({ baseUrl: server.baseUrl, token: account.token });
});

const logInWith = (password: string) => logIn(client, { email: account.email, password });

async function listTablesContaining(text: string) {
  const tables = await queryRows(
    server,
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const tableNames = [];
  for (const { tablename } of tables) {
    const query = `select from "${tablename}" as record where strpos(record::text, $1) > 0`;
    if ((await queryRows(server, query, [text])).length > 0) tableNames.push(tablename);
  }
  return tableNames;
}

describe('a password change', () => {
  const request = { currentPassword: TEST_PASSWORD, newPassword: 'copper elbow 22mm' };

  test('replaces the password', async () => {
    await changePassword(client, request);
    await expect(logInWith(TEST_PASSWORD)).rejects.toMatchObject({ code: 'invalid_credentials' });
    await expect(logInWith(request.newPassword)).resolves.toMatchObject({ email: account.email });
  });

  test('revokes the tokens of the other devices only', async () => {
    const otherDevice = await logInWith(TEST_PASSWORD);
    await changePassword(client, request);
    expect(await isTokenValid(server, otherDevice)).toBe(false);
    expect(await isTokenValid(server, account)).toBe(true);
  });

  test('rejects a wrong current password without a 401', async () => {
    await expect(
      changePassword(client, { ...request, currentPassword: 'wrong' }),
    ).rejects.toMatchObject({ status: 403, code: 'wrong_password', field: 'currentPassword' });
  });

  test('rejects a common new password', async () => {
    await expect(
      changePassword(client, { ...request, newPassword: 'iloveyou' }),
    ).rejects.toMatchObject({ code: 'common_password', field: 'newPassword' });
  });

  test('succeeds once when two requests race', async () => {
    const results = await Promise.allSettled([
      changePassword(client, request),
      changePassword(client, { ...request, newPassword: 'brass valve 15mm' }),
    ]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

describe('account deletion', () => {
  test('removes every row and file', async () => {
    await uploadPhoto(server, account);
    expect(await listTablesContaining(account.accountId)).toContain('media_files');
    await deleteAccount(client, { password: TEST_PASSWORD });
    expect(await listTablesContaining(account.accountId)).toEqual([]);
    expect(await listTablesContaining(account.email)).toEqual([]);
    expect(await listAccountPaths(server, account)).toEqual([]);
  });

  test('cascades to every table that has an account_id', async () => {
    const tablesWithoutCascade = await queryRows(
      server,
      `with recursive cascading (table_id) as (
         select 'accounts'::regclass
         union select conrelid::regclass from pg_constraint, cascading
           where confrelid = table_id and confdeltype = 'c'
       )
       select table_name::text from information_schema.columns
         where table_schema = 'public' and column_name = 'account_id'
       except select table_id::text from cascading`,
    );
    expect(tablesWithoutCascade).toEqual([{ table_name: 'pending_media_deletions' }]);
  });

  test("keeps another account's copy of the same photo", async () => {
    const otherAccount = await createTestAccount(server);
    await uploadPhoto(server, account);
    const { remoteKey } = await uploadPhoto(server, otherAccount);
    await deleteAccount(client, { password: TEST_PASSWORD });
    expect((await downloadFile(server, otherAccount, remoteKey)).status).toBe(200);
  });

  test('leaves no file from uploads that race it', async () => {
    let uploadCount = 0;
    async function uploadUntilRejected() {
      const { status } = await uploadPhoto(server, account, `hsl(${uploadCount++ * 7}, 90%, 50%)`);
      return status === 201 ? uploadUntilRejected() : status;
    }
    const finalStatuses = Promise.all([uploadUntilRejected(), uploadUntilRejected()]);
    await deleteAccount(client, { password: TEST_PASSWORD });
    expect(await finalStatuses).toEqual([401, 401]);
    expect(await listAccountPaths(server, account)).toEqual([]);
  });

  test('deletes nothing when the password is wrong', async () => {
    await expect(deleteAccount(client, { password: 'wrong' })).rejects.toMatchObject({
      status: 403,
      code: 'wrong_password',
    });
    expect(await isTokenValid(server, account)).toBe(true);
  });
});

describe('the cleanup at start-up', () => {
  async function startAndStopServer() {
    const options = { config: server.config, logger: createLogger('error'), mailer: null };
    await (await startServer(options)).stop();
  }

  test('removes the files of a deletion that a crash interrupted', async () => {
    await uploadPhoto(server, account);
    await queryRows(server, 'delete from accounts where id = $1', [account.accountId]);
    await queryRows(server, 'insert into pending_media_deletions values ($1)', [account.accountId]);
    await startAndStopServer();
    expect(await listAccountPaths(server, account)).toEqual([]);
  });

  test('removes expired tokens, reset codes and rate limit counters', async () => {
    await queryRows(server, `update auth_tokens set expires_at = 'yesterday'`);
    await queryRows(server, `insert into reset_codes select id, '', 0, 'yesterday' from accounts`);
    await queryRows(server, 'update rate_limit_counters set expire = 0');
    await startAndStopServer();
    for (const table of ['auth_tokens', 'reset_codes', 'rate_limit_counters']) {
      expect(await queryRows(server, `select * from ${table}`)).toEqual([]);
    }
  });

  test('keeps unexpired tokens and their files', async () => {
    const { remoteKey } = await uploadPhoto(server, account);
    await startAndStopServer();
    expect((await downloadFile(server, account, remoteKey)).status).toBe(200);
  });
});
