import { readdir } from 'node:fs/promises';

import sharp from 'sharp';

import { createLogger } from '@/server/logger';

import { startTestServer, type TestServer } from '../support/testServer';

/** Runs one server for the enclosing suite. The returned object is filled in by `beforeAll`. */
export function setUpTestServer(getOptions = () => ({})) {
  const server = { logLines: [] } as TestServer & { logLines: string[] };
  beforeAll(async () => {
    const logger = createLogger('info', { write: (line) => server.logLines.push(line) });
    Object.assign(server, await startTestServer({ logger, ...(await getOptions()) }));
  });
  afterAll(() => server.stop());
  return server;
}

export async function readResponse(response: Response) {
  return { status: response.status, ...(await response.json()) };
}

export function postJson(server, path: string, body: unknown, headers = {}) {
  return fetch(server.baseUrl + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
}

export async function queryRows(server, text: string, values = []) {
  return (await server.database.$client.query(text, values)).rows;
}

export function createImage(width = 40, height = 20, background = 'teal') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export async function uploadFile(server, { token }, bytes: Buffer, fieldName = 'file') {
  const body = new FormData();
  body.append(fieldName, new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  const headers = { Authorization: `Bearer ${token}` };
  return readResponse(await fetch(`${server.baseUrl}/media`, { method: 'POST', headers, body }));
}

export async function uploadPhoto(server, account, background = 'teal') {
  return uploadFile(server, account, await createImage(40, 20, background).jpeg().toBuffer());
}

export function downloadFile(server, { token }, remoteKey: string) {
  const headers = { Authorization: `Bearer ${token}` };
  return fetch(`${server.baseUrl}/media/${remoteKey}`, { headers });
}

export async function isTokenValid(server, account) {
  const { status } = await downloadFile(server, account, 'unknown');
  expect([401, 404]).toContain(status);
  return status === 404;
}

/** The paths under the media directory that belong to the account, its own directory included. */
export async function listAccountPaths(server, { accountId }) {
  const paths = await readdir(server.config.mediaDirectory, { recursive: true });
  return paths.filter((path) => path.startsWith(accountId));
}
