import { createSmtpMailer } from '@/server/services/smtpMailer';
import { logIn, requestResetCode, resetPassword } from '@/services/api/accountApi';
import { createHttpClient } from '@/services/api/httpClient';

import { startTestInbox } from '../support/testInbox';
import { createTestAccount, TEST_PASSWORD } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';
import { isTokenValid, postJson, queryRows, setUpTestServer } from './helpers';

const NEW_PASSWORD = 'copper elbow 22mm';
const UNDELIVERABLE_EMAIL = 'undeliverable@example.com';
const INVALID_CODE = { status: 400, code: 'invalid_code', field: 'code' };

let inbox;
let account;
let email;
let client;

const server = setUpTestServer(async () => {
  inbox = await startTestInbox({
    onRcptTo: ({ address }, _session, callback) =>
      callback(address === UNDELIVERABLE_EMAIL ? new Error('No such mailbox') : null),
  });
  return { mailer: inbox.mailer };
});
afterAll(() => inbox.stop());

beforeEach(async () => {
  account = await createTestAccount(server);
  email = account.email;
  client = createHttpClient(server);
});

async function receiveCode() {
  await requestResetCode(client, { email });
  return inbox.takeResetCode(email);
}

function submitCode(code: string, overrides = {}) {
  return resetPassword(client, { email, code, newPassword: NEW_PASSWORD, ...overrides });
}

function submitWrongCodes(code: string, count: number) {
  const wrongCode = code === '00000000' ? '00000001' : '00000000';
  return Promise.all(
    Array.from({ length: count }, () =>
      expect(submitCode(wrongCode)).rejects.toMatchObject(INVALID_CODE),
    ),
  );
}

describe('a reset', () => {
  test('sets the new password', async () => {
    await submitCode(await receiveCode());
    await expect(logIn(client, { email, password: NEW_PASSWORD })).resolves.toMatchObject({
      email,
    });
  });

  test('replaces every token with a new one', async () => {
    const response = await submitCode(await receiveCode());
    expect(await isTokenValid(server, account)).toBe(false);
    expect(await isTokenValid(server, response)).toBe(true);
  });

  test('lifts the limit on password attempts', async () => {
    await Promise.allSettled(
      Array.from({ length: 11 }, () => logIn(client, { email, password: 'wrong' })),
    );
    await submitCode(await receiveCode());
    await expect(logIn(client, { email, password: NEW_PASSWORD })).resolves.toMatchObject({
      email,
    });
  });

  test('logs no code, token or password', async () => {
    const code = await receiveCode();
    const { token } = await submitCode(code);
    const log = server.logLines.join('');
    expect(log).toContain('/auth/reset-password');
    for (const secret of [code, token, account.token, NEW_PASSWORD, TEST_PASSWORD]) {
      expect(log).not.toContain(secret);
    }
  });
});

describe('a code', () => {
  test('may be typed with spaces', async () => {
    const code = await receiveCode();
    await expect(submitCode(` ${code.slice(0, 4)} ${code.slice(4)} `)).resolves.toMatchObject({
      email,
    });
  });

  test('works once, even in parallel', async () => {
    const code = await receiveCode();
    const results = await Promise.allSettled([submitCode(code), submitCode(code)]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('works on the fifth attempt', async () => {
    const code = await receiveCode();
    await submitWrongCodes(code, 4);
    await expect(submitCode(code)).resolves.toMatchObject({ email });
  });

  test('is invalid on the sixth attempt', async () => {
    const code = await receiveCode();
    await submitWrongCodes(code, 5);
    await expect(submitCode(code)).rejects.toMatchObject(INVALID_CODE);
  });

  test('expires after ten minutes', async () => {
    const code = await receiveCode();
    await queryRows(server, `update reset_codes set expires_at = expires_at - interval '10 min'`);
    await expect(submitCode(code)).rejects.toMatchObject(INVALID_CODE);
  });

  test('is replaced by a newer one', async () => {
    const oldCode = await receiveCode();
    await receiveCode();
    await expect(submitCode(oldCode)).rejects.toMatchObject(INVALID_CODE);
  });

  test('is invalid for another account', async () => {
    const otherAccount = await createTestAccount(server);
    await expect(
      submitCode(await receiveCode(), { email: otherAccount.email }),
    ).rejects.toMatchObject(INVALID_CODE);
  });

  test('stays valid after a common password is rejected', async () => {
    const code = await receiveCode();
    await expect(submitCode(code, { newPassword: 'password' })).rejects.toMatchObject({
      code: 'common_password',
    });
    await expect(submitCode(code)).resolves.toMatchObject({ email });
  });

  test('is stored as an Argon2id hash', async () => {
    await receiveCode();
    const [row] = await queryRows(server, 'select * from reset_codes where account_id = $1', [
      account.accountId,
    ]);
    expect(row.code_hash).toMatch(/^\$argon2id\$/);
  });
});

describe('a request for a code', () => {
  test('succeeds for an unknown address and sends nothing', async () => {
    const response = await postJson(server, '/auth/reset-code', { email: 'nobody@example.com' });
    await receiveCode();
    expect(response.status).toBe(204);
    expect(inbox.unreadMail).toEqual([]);
  });

  test('succeeds when delivery fails, and logs the failure', async () => {
    await createTestAccount(server, UNDELIVERABLE_EMAIL);
    await requestResetCode(client, { email: UNDELIVERABLE_EMAIL });
    const logLine = await waitUntil(() =>
      server.logLines.find((line) => line.includes('code failed')),
    );
    expect(logLine).toContain('No such mailbox');
  });

  test('is limited to five an hour', async () => {
    const sendRequest = () => requestResetCode(client, { email: 'limited@example.com' });
    await Promise.all(Array.from({ length: 5 }, sendRequest));
    await expect(sendRequest()).rejects.toThrow('Too many attempts. Try again in 60 minutes.');
  });
});

describe('the SMTP mailer', () => {
  const message = { to: 'ann@example.com', subject: 'Subject', text: 'Text' };

  test('sends over TLS from the configured sender', async () => {
    await inbox.mailer.sendMail(message);
    expect(await inbox.takeMail(message.to)).toEqual({
      recipients: [message.to],
      isEncrypted: true,
      source: expect.stringContaining('From: Chalkbid <no-reply@example.com>'),
    });
  });

  test('rejects a server without STARTTLS', async () => {
    const plainInbox = await startTestInbox({ disabledCommands: ['STARTTLS'] });
    await expect(plainInbox.mailer.sendMail(message).finally(plainInbox.stop)).rejects.toThrow(
      'STARTTLS',
    );
  });

  test('rejects an untrusted certificate', async () => {
    const mailer = createSmtpMailer({ url: inbox.environment.SMTP_URL, sender: 'a@example.com' });
    await expect(mailer.sendMail(message)).rejects.toThrow('certificate');
  });
});
