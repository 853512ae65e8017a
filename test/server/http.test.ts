import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import * as fc from 'fast-check';

import { postJson, readResponse, setUpTestServer } from './helpers';

const ALLOWED_ORIGIN = 'https://app.example.com';
const SCRIPT_PATH = '/_expo/index-0123456789abcdef0123456789abcdef.js';
const WEB_FILES = {
  '/index.html': '<title>Chalkbid</title>',
  '/service-worker.js': 'self.skipWaiting();',
  [SCRIPT_PATH]: 'render();'.repeat(1000),
};

const server = setUpTestServer(async () => {
  const webDirectory = await mkdtemp(path.join(tmpdir(), '.chalkbid-web-'));
  await mkdir(path.join(webDirectory, '_expo'));
  for (const [filePath, text] of Object.entries(WEB_FILES)) {
    await writeFile(path.join(webDirectory, filePath), text);
  }
  return { config: { webDirectory, allowedOrigins: [ALLOWED_ORIGIN] } };
});
afterAll(() => rm(server.config.webDirectory, { recursive: true }));

const fetchPath = (urlPath: string, headers = {}) => fetch(server.baseUrl + urlPath, { headers });

describe('a request body', () => {
  test.each([
    ['malformed JSON', '{"password": "secret', {}, 400, 'not a valid JSON object'],
    ['an array', '[]', {}, 400, 'expected object'],
    ['plain text', 'email=a', { 'Content-Type': 'text/plain' }, 400, 'application/json'],
    ['an unknown encoding', '{}', { 'Content-Encoding': 'zip' }, 400, 'encoding'],
    ['more than 8 KB', `{"a":"${'a'.repeat(9000)}"}`, {}, 413, '8192 bytes'],
  ])('of %s is rejected with its cause', async (_name, body, headers, status, cause) => {
    const response = await readResponse(await postJson(server, '/auth/login', body, headers));
    expect(response).toMatchObject({ status, error: { message: expect.stringContaining(cause) } });
  });

  test('with arbitrary values never causes a 5xx', async () => {
    const text = fc.string({
      unit: fc.constantFrom('a', 'İ', '\0', '\ud83d', '😀', "'", '\\', '%'),
    });
    const email = fc.oneof(
      fc.jsonValue(),
      text.map((name) => `${name}@example.com`),
    );
    const body = fc.record({ email, password: fc.oneof(fc.jsonValue(), text) });
    const urlPath = fc.constantFrom('/auth/signup', '/auth/login');
    await fc.assert(
      fc.asyncProperty(urlPath, body, async (...request) => {
        expect((await postJson(server, ...request)).status).toBeLessThan(500);
      }),
      { seed: 1, numRuns: 150 },
    );
  });
});

test('an unknown route is a 404 in the error format', async () => {
  const response = await readResponse(
    await postJson(server, '/unknown', {}, { Accept: 'text/html' }),
  );
  expect(response).toMatchObject({ status: 404, error: { code: 'not_found' } });
});

test.each([
  [ALLOWED_ORIGIN, ALLOWED_ORIGIN],
  ['https://other.example.com', null],
])('a preflight from %s allows the origin %s', async (origin, expected) => {
  const headers = { Origin: origin, 'Access-Control-Request-Method': 'DELETE' };
  const response = await fetch(`${server.baseUrl}/account`, { method: 'OPTIONS', headers });
  expect(response.headers.get('Access-Control-Allow-Origin')).toBe(expected);
});

describe('the browser app', () => {
  test.each(['/', '/jobs/42', '/account'])('opens at %s', async (urlPath) => {
    const response = await fetchPath(urlPath, { Accept: 'text/html,*/*' });
    expect(await response.text()).toBe(WEB_FILES['/index.html']);
  });

  test('has no fallback for a missing script', async () => {
    expect((await fetchPath('/_expo/old.js', { Accept: '*/*' })).status).toBe(404);
  });

  test.each([
    ['/', 'no-cache'],
    ['/jobs/0123456789abcdef0123456789abcdef', 'no-cache'],
    ['/service-worker.js', 'no-cache'],
    [SCRIPT_PATH, 'public, max-age=31536000, immutable'],
  ])('serves %s with Cache-Control: %s', async (urlPath, expected) => {
    const response = await fetchPath(urlPath, { Accept: 'text/html' });
    expect(response.headers.get('Cache-Control')).toBe(expected);
  });

  test('is compressed', async () => {
    const response = await fetchPath(SCRIPT_PATH, { 'Accept-Encoding': 'gzip' });
    expect(response.headers.get('Content-Encoding')).toBe('gzip');
  });

  test('may run its own scripts only, also over plain HTTP', async () => {
    const directives = (await fetchPath('/')).headers.get('Content-Security-Policy').split(';');
    expect(directives).toContain("script-src 'self'");
    expect(directives).not.toContain('upgrade-insecure-requests');
  });
});
