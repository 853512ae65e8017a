import { createHttpClient } from '@/services/api/httpClient';

import { createTestAccount, startTestServer, TEST_PASSWORD } from '../support/testServer';

test('login returns the account that signup created', async () => {
  const server = await startTestServer();
  try {
    const { email, accountId } = await createTestAccount(server);
    const response = await createHttpClient(server).sendRequest({
      method: 'POST',
      path: '/auth/login',
      body: { email, password: TEST_PASSWORD },
    });
    expect(response).toEqual({ token: expect.any(String), accountId, email });
  } finally {
    await server.stop();
  }
});
