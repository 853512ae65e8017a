import { DEFAULT_RATE_LIMITS } from '@/server/services/rateLimiter';

import { createTestAccount, TEST_PASSWORD } from '../support/testServer';
import { postJson, queryRows, setUpTestServer } from './helpers';

describe('password attempts', () => {
  const server = setUpTestServer();
  const sendLogin = (email, password = TEST_PASSWORD) =>
    postJson(server, '/auth/login', { email, password });
  const failLogins = (email, count) =>
    Promise.all(Array.from({ length: count }, () => sendLogin(email, 'wrong')));

  test('are blocked after ten failures, with Retry-After', async () => {
    const { email } = await createTestAccount(server);
    await failLogins(email, 10);
    const response = await sendLogin(email);
    expect(response.status).toBe(429);
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(800);
  });

  test('are blocked alike for an unknown address', async () => {
    await failLogins('nobody@example.com', 10);
    expect((await sendLogin('nobody@example.com')).status).toBe(429);
  });

  test('are allowed again after the window', async () => {
    const { email } = await createTestAccount(server);
    await failLogins(email, 11);
    await queryRows(server, 'update rate_limit_counters set expire = expire - 900000');
    expect((await sendLogin(email)).status).toBe(200);
  });

  test('are counted from zero after a success', async () => {
    const { email } = await createTestAccount(server);
    await failLogins(email, 9);
    await sendLogin(email);
    expect((await sendLogin(email)).status).toBe(200);
  });
});

describe.each([
  { trustedProxies: [], first: '192.0.2.1', second: '192.0.2.2', isLimited: true },
  { trustedProxies: ['loopback'], first: '192.0.2.1', second: '192.0.2.2', isLimited: false },
  { trustedProxies: ['loopback'], first: '2001:db8::1', second: '2001:db8::2', isLimited: true },
  {
    trustedProxies: ['loopback'],
    first: '::ffff:192.0.2.1',
    second: '::ffff:192.0.2.2',
    isLimited: false,
  },
])('with trusted proxies $trustedProxies', ({ trustedProxies, first, second, isLimited }) => {
  const rateLimits = {
    ...DEFAULT_RATE_LIMITS,
    authRequestsByIp: { maxCount: 1, windowSeconds: 900 },
  };
  const server = setUpTestServer(() => ({ config: { trustedProxies, rateLimits } }));

  test(`X-Forwarded-For ${first} and ${second} have ${isLimited ? 'one limit' : 'two limits'}`, async () => {
    await postJson(server, '/auth/login', {}, { 'X-Forwarded-For': first });
    const response = await postJson(server, '/auth/signup', {}, { 'X-Forwarded-For': second });
    expect(response.status).toBe(isLimited ? 429 : 400);
  });
});
