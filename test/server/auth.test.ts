import { logIn, logOut, requestResetCode, signUp } from '@/services/api/accountApi';
import { createHttpClient } from '@/services/api/httpClient';

import { createTestAccount, TEST_PASSWORD } from '../support/testServer';
import { isTokenValid, postJson, queryRows, readResponse, setUpTestServer } from './helpers';

const server = setUpTestServer();
const password = TEST_PASSWORD;
const createClient = (token?: string) => createHttpClient({ baseUrl: server.baseUrl, token });

function setTokenLifetime({ accountId }, interval: string) {
  const statement = 'update auth_tokens set expires_at = now() + $1 where account_id = $2';
  return queryRows(server, statement, [interval, accountId]);
}

describe('signup', () => {
  test('returns a valid token', async () => {
    const account = await signUp(createClient(), { email: 'new@example.com', password });
    expect(await isTokenValid(server, account)).toBe(true);
  });

  test('normalizes an address as typed or pasted', async () => {
    const account = await signUp(createClient(), {
      email: ' \u202DAnn@Example.COM\u202C\n',
      password,
    });
    expect(account.email).toBe('ann@example.com');
  });

  test('rejects an address that has an account', async () => {
    const { email } = await createTestAccount(server);
    await expect(
      signUp(createClient(), { email: email.toUpperCase(), password }),
    ).rejects.toMatchObject({ status: 409, code: 'email_taken', field: 'email' });
  });

  test('creates one account from parallel requests', async () => {
    const sendSignup = () =>
      postJson(server, '/auth/signup', { email: 'race@example.com', password });
    const responses = await Promise.all([sendSignup(), sendSignup(), sendSignup()]);
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  test.each([
    ['email', undefined, 'Enter your e-mail address.'],
    ['email', '  ', 'Enter your e-mail address.'],
    ['email', 'ann@example', 'like name@example.com'],
    ['email', 'ann@example.com\r\nBcc: bob@example.com', 'like name@example.com'],
    ['email', `${'a'.repeat(250)}@example.com`, 'at most 254 characters'],
    ['password', undefined, 'at least 8 characters'],
    ['password', 'kx7!pqz', 'at least 8 characters'],
    ['password', '🔨🔧🪛🧰', 'at least 8 characters'],
    ['password', 'k'.repeat(129), 'at most 128 characters'],
    ['password', 'Password123', 'too common'],
    ['password', '12345678', 'too common'],
    ['password', '00000000', 'too common'],
    ['password', '87654321', 'too common'],
    ['password', 'qwertyuiop', 'too common'],
  ])('rejects invalid input %#, naming the %s field', async (field, value, message) => {
    const body = { email: 'invalid@example.com', password, [field]: value };
    await expect(signUp(createClient(), body)).rejects.toMatchObject({
      status: 400,
      field,
      message: expect.stringContaining(message),
    });
  });

  test('stores the password as an Argon2id hash', async () => {
    const { accountId } = await createTestAccount(server);
    const [row] = await queryRows(server, 'select * from accounts where id = $1', [accountId]);
    expect(row.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });
});

describe('login', () => {
  test('returns the account that signup created', async () => {
    const { email, accountId } = await createTestAccount(server);
    const response = await logIn(createClient(), { email: email.toUpperCase(), password });
    expect(response).toEqual({ token: expect.any(String), accountId, email });
  });

  test('accepts an accented password in either Unicode form', async () => {
    const email = 'tiler@example.com';
    await signUp(createClient(), { email, password: 'żółta płytka'.normalize('NFD') });
    await expect(logIn(createClient(), { email, password: 'żółta płytka' })).resolves.toMatchObject(
      { email },
    );
  });

  test('responds alike to a wrong password and an unknown address', async () => {
    const { email } = await createTestAccount(server);
    const sendLogin = (body) => postJson(server, '/auth/login', body).then(readResponse);
    const response = await sendLogin({ email, password: 'wrong' });
    expect(response).toMatchObject({ status: 401, error: { code: 'invalid_credentials' } });
    expect(await sendLogin({ email: 'nobody@example.com', password })).toEqual(response);
  });
});

describe('a token', () => {
  test('is not stored in plain text', async () => {
    const { token, accountId } = await createTestAccount(server);
    const tableJson = JSON.stringify(await queryRows(server, 'select * from auth_tokens'));
    expect(tableJson).toContain(accountId);
    expect(tableJson).not.toContain(token);
  });

  test('is revoked by its own logout only', async () => {
    const phone = await createTestAccount(server);
    const tablet = await logIn(createClient(), { email: phone.email, password });
    await logOut(createClient(phone.token));
    expect(await isTokenValid(server, phone)).toBe(false);
    expect(await isTokenValid(server, tablet)).toBe(true);
  });

  test('expires', async () => {
    const account = await createTestAccount(server);
    await setTokenLifetime(account, '-1 minute');
    expect(await isTokenValid(server, account)).toBe(false);
  });

  test('is renewed by use', async () => {
    const account = await createTestAccount(server);
    await setTokenLifetime(account, '1 hour');
    await isTokenValid(server, account);
    const query = `select from auth_tokens where account_id = $1 and expires_at > now() + '89 days'`;
    expect(await queryRows(server, query, [account.accountId])).toHaveLength(1);
  });

  test.each([
    ['POST', '/auth/logout'],
    ['POST', '/account/password'],
    ['DELETE', '/account'],
    ['POST', '/media'],
    ['GET', '/media/key'],
  ])('is required by %s %s', async (method, path) => {
    const response = await readResponse(await fetch(server.baseUrl + path, { method }));
    expect(response).toMatchObject({ status: 401, error: { code: 'unauthorized' } });
  });
});

test('password reset says that it is unavailable without a mailer', async () => {
  await expect(
    requestResetCode(createClient(), { email: 'ann@example.com' }),
  ).rejects.toMatchObject({
    code: 'reset_unavailable',
    message: expect.stringContaining('unavailable'),
  });
});
