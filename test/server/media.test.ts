import { once } from 'node:events';
import fs from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import path from 'node:path';

import sharp from 'sharp';

import { idSchema } from '@/models/fields';
import { MAX_UPLOAD_BYTES } from '@/models/media';

import { createTestAccount } from '../support/testServer';
import {
  createImage,
  downloadFile,
  listAccountPaths,
  queryRows,
  readResponse,
  setUpTestServer,
  uploadFile,
  uploadPhoto,
} from './helpers';

const server = setUpTestServer();
let account;

beforeEach(async () => {
  account = await createTestAccount(server);
});

async function uploadAndDownload(bytes: Buffer) {
  const { remoteKey } = await uploadFile(server, account, bytes);
  const response = await downloadFile(server, account, remoteKey);
  return { headers: response.headers, image: sharp(Buffer.from(await response.arrayBuffer())) };
}

async function listFileNames() {
  const paths = await listAccountPaths(server, account);
  return paths.filter((item) => item !== account.accountId).map((item) => path.basename(item));
}

/** Sends the headers of an upload but no body, and resolves to the response status. */
async function sendUploadHeaders(token: string, contentLength: number) {
  const request = createRequest(`${server.baseUrl}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'multipart/form-data; boundary=x',
      'Content-Length': contentLength,
    },
  });
  request.flushHeaders();
  const [response] = await once(request, 'response');
  request.destroy();
  return response.statusCode;
}

describe('an upload', () => {
  test('gets a key that a synced row can hold', async () => {
    const { status, remoteKey } = await uploadPhoto(server, account);
    expect(status).toBe(201);
    expect(idSchema.parse(remoteKey)).toBe(remoteKey);
  });

  test('is rotated upright and stripped of EXIF', async () => {
    const photo = createImage(40, 20).withMetadata({ orientation: 6 }).jpeg();
    const { image } = await uploadAndDownload(await photo.toBuffer());
    const { width, height, exif } = await image.metadata();
    expect({ width, height, exif }).toEqual({ width: 20, height: 40, exif: undefined });
  });

  test('keeps the pixels and transparency of a PNG', async () => {
    const logo = await createImage().ensureAlpha(0.5).png().toBuffer();
    const { image } = await uploadAndDownload(logo);
    expect(await image.raw().toBuffer()).toEqual(await sharp(logo).raw().toBuffer());
  });

  test.each(['jpeg', 'png'])('of a %s is served with its type, uncached', async (format) => {
    const { headers } = await uploadAndDownload(await createImage().toFormat(format).toBuffer());
    expect(headers.get('Content-Type')).toBe(`image/${format}`);
    expect(headers.get('Cache-Control')).toBe('no-store');
  });

  test('is stored once when repeated in parallel', async () => {
    const responses = await Promise.all([1, 2, 3].map(() => uploadPhoto(server, account)));
    const { remoteKey } = responses[0];
    expect(responses).toEqual(Array(3).fill({ status: 201, remoteKey }));
    expect(await listFileNames()).toEqual([remoteKey]);
  });

  test('restores a lost file under its old key when repeated', async () => {
    const { remoteKey } = await uploadPhoto(server, account);
    await fs.rm(path.join(server.config.mediaDirectory, account.accountId), { recursive: true });
    expect((await downloadFile(server, account, remoteKey)).status).toBe(404);
    await uploadPhoto(server, account);
    expect((await downloadFile(server, account, remoteKey)).status).toBe(200);
  });

  test('gets a 503 and leaves nothing behind when the disk fills up', async () => {
    const { writeFile } = fs;
    const writeSpy = jest.spyOn(fs, 'writeFile').mockImplementationOnce(async (filePath) => {
      await writeFile(filePath, 'partial');
      throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    });
    const response = await uploadPhoto(server, account).finally(() => writeSpy.mockRestore());
    expect(response).toMatchObject({
      status: 503,
      error: { message: expect.stringContaining('disk space') },
    });
    expect(await listFileNames()).toEqual([]);
  });
});

describe('a download', () => {
  test("of another account's key is the same 404 as an unknown key", async () => {
    const { remoteKey } = await uploadPhoto(server, await createTestAccount(server));
    const response = await readResponse(await downloadFile(server, account, remoteKey));
    expect(response.status).toBe(404);
    expect(await readResponse(await downloadFile(server, account, 'unknown'))).toEqual(response);
  });

  test("cannot name another account's directory", async () => {
    const owner = await createTestAccount(server);
    const { remoteKey } = await uploadPhoto(server, owner);
    const key = encodeURIComponent(`../${owner.accountId}/${remoteKey}`);
    expect((await downloadFile(server, account, key)).status).toBe(404);
  });

  test.each([
    ['a%00b', 404],
    ['%E0%A4%A', 400],
  ])('of the malformed key %s is a %i', async (key, status) => {
    expect((await downloadFile(server, account, key)).status).toBe(status);
  });
});

describe('an invalid upload', () => {
  const truncateBytes = (bytes: Buffer) => bytes.subarray(0, bytes.length / 2);
  const padBytes = (bytes: Buffer) => Buffer.concat([bytes], MAX_UPLOAD_BYTES + 1);

  test.each([
    ['an empty file', 415, 'not a JPEG or PNG', () => Buffer.alloc(0)],
    ['an SVG', 415, 'not a JPEG or PNG', () => Buffer.from('<svg width="9" height="9"/>')],
    ['a WebP', 415, 'not a JPEG or PNG', () => createImage().webp().toBuffer()],
    [
      'half a JPEG',
      415,
      'damaged',
      () => createImage(900, 900).jpeg().toBuffer().then(truncateBytes),
    ],
    [
      'half a PNG',
      415,
      'damaged',
      () => createImage(900, 900).png().toBuffer().then(truncateBytes),
    ],
    ['too many pixels', 413, '25 megapixels', () => createImage(5001, 5000).jpeg().toBuffer()],
    ['too many bytes', 413, '10 MB', () => createImage().jpeg().toBuffer().then(padBytes)],
  ])('of %s is a %i that names the cause', async (_name, status, cause, createBytes) => {
    const response = await uploadFile(server, account, await createBytes());
    expect(response).toMatchObject({ status, error: { message: expect.stringContaining(cause) } });
    expect(await listFileNames()).toEqual([]);
  });

  test('in another field names the right field', async () => {
    const response = await uploadFile(server, account, Buffer.from('x'), 'photo');
    expect(response).toMatchObject({
      status: 400,
      error: { message: expect.stringContaining('"file"') },
    });
  });

  test.each(['application/json', 'multipart/form-data', 'multipart/form-data; boundary=x'])(
    'with a malformed %s body is a 400',
    async (contentType) => {
      const headers = { Authorization: `Bearer ${account.token}`, 'Content-Type': contentType };
      const response = await fetch(`${server.baseUrl}/media`, {
        method: 'POST',
        headers,
        body: '--x',
      });
      expect(await readResponse(response)).toMatchObject({
        status: 400,
        error: { code: 'invalid_request' },
      });
    },
  );

  test('with an unknown token is rejected before its body is sent', async () => {
    expect(await sendUploadHeaders('unknown', 1000)).toBe(401);
  });

  test('that declares 1 GB is rejected before its body is sent', async () => {
    expect(await sendUploadHeaders(account.token, 1e9)).toBe(413);
  });
});

describe('an account with room for one small photo', () => {
  beforeEach(async () => {
    const values = [server.config.maxMediaBytesPerAccount - 1000, account.accountId];
    await queryRows(server, 'update accounts set media_byte_count = $1 where id = $2', values);
  });

  test('stores one of two parallel uploads', async () => {
    const responses = await Promise.all(
      ['red', 'blue'].map((color) => uploadPhoto(server, account, color)),
    );
    expect(responses.map(({ error }) => error?.code).sort()).toEqual(['storage_full', undefined]);
    expect(await listFileNames()).toHaveLength(1);
  });

  test('accepts a repeat of that photo', async () => {
    const { remoteKey } = await uploadPhoto(server, account);
    expect(await uploadPhoto(server, account)).toEqual({ status: 201, remoteKey });
  });
});
