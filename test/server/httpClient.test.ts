import { once } from 'node:events';
import { createServer } from 'node:http';

import { deleteAccount } from '@/services/api/accountApi';
import { createHttpClient } from '@/services/api/httpClient';

let server;

afterEach(() => {
  server.close().closeAllConnections();
});

/** A client of a server that stands for whatever is between the device and the API. */
async function createClient(respond) {
  server = createServer((_request, response) => respond(response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return createHttpClient({ baseUrl: `http://127.0.0.1:${server.address().port}` });
}

const errorJson = JSON.stringify({ error: { code: 'some_code', message: 'The cause.' } });

test.each([
  ['a dropped connection', 'network', (response) => response.destroy()],
  [
    'a body that is cut off',
    'network',
    (response) => response.write('{', () => response.destroy()),
  ],
  ["a proxy's 502", 'server', (response) => response.writeHead(502).end('Bad gateway')],
  ["a proxy's 401", 'server', (response) => response.writeHead(401).end('Unauthorized')],
  ["a captive portal's 200", 'server', (response) => response.end('<h1>Hotel Wi-Fi</h1>')],
  ["the API's 503", 'server', (response) => response.writeHead(503).end(errorJson)],
  ["the API's 400", 'rejected', (response) => response.writeHead(400).end(errorJson)],
])('%s is an error of kind %s', async (_name, kind, respond) => {
  const client = await createClient(respond);
  await expect(deleteAccount(client, { password: 'any' })).rejects.toMatchObject({ kind });
});

test('no response within timeoutMs is an error of kind timeout', async () => {
  const client = await createClient(() => {});
  const response = client.sendRequest({ method: 'GET', path: '/', timeoutMs: 50 });
  await expect(response).rejects.toMatchObject({ kind: 'timeout' });
});
