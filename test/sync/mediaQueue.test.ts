import { rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

import { createHttpClient } from '@/services/api/httpClient';
import { downloadAllMedia, ensureMediaFile } from '@/services/media/downloads';
import { addLogo } from '@/services/media/logo';
import { createMediaStep } from '@/services/media/mediaStep';
import { createPhotoPrefetch } from '@/services/media/photoPrefetch';
import { addPhoto, deletePhoto } from '@/services/media/photos';
import { discardRefusedFile } from '@/services/media/refusedFiles';
import { createSyncController } from '@/services/sync/syncController';
import { StoreReader } from '@/store/StoreReader';
import { backUpAccount } from '@/test/support/accountBackup';
import { buildJob } from '@/test/support/factories';
import {
  createSidewaysJpeg,
  createTransparentPng,
  describeImage,
  UPRIGHT_PHOTO,
} from '@/test/support/images';
import {
  addTestPhoto,
  BEFORE_PHOTOS,
  listMediaFiles,
  writeTemporaryFile,
} from '@/test/support/mediaFixtures';
import { installPhoneFormData } from '@/test/support/phoneFormData';
import { createAccountWithDevices } from '@/test/support/syncDevices';
import { buildCompany, buildSentVersion, buildTool } from '@/test/support/syncFixtures';
import { startTestServer } from '@/test/support/testServer';

installPhoneFormData();

/** Answers like a proxy: with an HTML page, under the status that starts the path. */
const proxyServer = createServer((request, response) => {
  const status = Number(request.url.split('/')[1]);
  request.resume().on('end', () => response.writeHead(status).end('<html></html>'));
});
let server, accountId, client, phone, tablet;

/** Each of the device's next media requests gets the next of `proxyStatuses`, if there is one. */
function attachController(device, { hasPrefetch = false } = {}) {
  const proxyStatuses = [];
  const deviceClient = {
    sendRequest(request) {
      const status = request.path.startsWith('/media') && proxyStatuses.shift();
      const baseUrl = `http://127.0.0.1:${proxyServer.address().port}/${status}`;
      return (status ? createHttpClient({ baseUrl }) : client).sendRequest(request);
    },
  };
  const mediaStep = createMediaStep(device.store, deviceClient);
  const prefetch = jest.fn(
    hasPrefetch ? createPhotoPrefetch(device.store, deviceClient) : undefined,
  );
  const { requestSync, stop } = createSyncController(
    device.store,
    deviceClient,
    mediaStep,
    prefetch,
  );
  const runSync = () => requestSync().finally(() => prefetch.mock.results.at(-1)?.value);
  const showPhoto = async (id) => ensureMediaFile(device.store, await device.getRow('media', id));
  return { ...device, client: deviceClient, proxyStatuses, runSync, stop, showPhoto };
}

async function addSyncedPhoto() {
  const mediaId = await addTestPhoto(phone.store);
  await phone.runSync();
  await tablet.runSync();
  return mediaId;
}

async function addTestLogo() {
  return addLogo(phone.store, { uri: writeTemporaryFile(await createTransparentPng()) });
}

beforeAll(async () => {
  server = await startTestServer();
  await new Promise((resolve) => proxyServer.listen(0, '127.0.0.1', resolve));
});

afterAll(async () => {
  proxyServer.close();
  await server.stop();
});

beforeEach(async () => {
  const account = await createAccountWithDevices(server);
  ({ accountId, client } = account);
  [phone, tablet] = [account.phone, account.tablet].map((device) => attachController(device));
  await phone.insertRow('jobs', buildJob({ id: 'job' }));
});

afterEach(() => [phone, tablet].forEach((device) => device.stop()));

describe('uploads', () => {
  test('an upload that gets a 503 stays pending, keeps its file and goes through later', async () => {
    const mediaId = await addTestPhoto(phone.store);
    phone.proxyStatuses.push(503);
    expect(await phone.runSync()).toMatchObject({ phase: 'failed', waitingUploadCount: 1 });
    expect((await phone.getRow('media', mediaId)).remoteKey).toBeNull();
    expect(listMediaFiles(phone.store)).toHaveLength(1);

    expect(await phone.runSync()).toMatchObject({ phase: 'idle', waitingUploadCount: 0 });
    expect((await phone.getRow('media', mediaId)).remoteKey).toEqual(expect.any(String));
  });

  test('a file that causes a server error does not block the next', async () => {
    await addTestPhoto(phone.store);
    await addTestPhoto(phone.store);
    phone.proxyStatuses.push(500);
    expect(await phone.runSync()).toMatchObject({ phase: 'failed', waitingUploadCount: 1 });
  });

  test('a corrupt file neither blocks the next nor fails the sync', async () => {
    await addTestPhoto(phone.store);
    listMediaFiles(phone.store)[0].write('corrupt');
    await addTestPhoto(phone.store);
    expect(await phone.runSync()).toMatchObject({ phase: 'idle', waitingUploadCount: 1 });
  });

  test("a corrupt file is listed with its job and the server's reason", async () => {
    const id = await addTestPhoto(phone.store);
    listMediaFiles(phone.store)[0].write('corrupt');
    await phone.runSync();
    expect((await phone.runSync()).refusedFiles).toMatchObject([
      { id, reason: 'The file is not a JPEG or PNG picture.', photo: { row: { jobId: 'job' } } },
    ]);
  });

  test('discarding a refused logo clears it from the company and the queue', async () => {
    await phone.insertRow('company', buildCompany({ logoId: await addTestLogo() }));
    listMediaFiles(phone.store)[0].write('corrupt');
    await discardRefusedFile(phone.store, (await phone.runSync()).refusedFiles[0]);
    expect(await phone.runSync()).toMatchObject({ waitingUploadCount: 0 });
    expect(await phone.listRows('company')).toMatchObject([{ logoId: null }]);
  });

  test('full storage is reported, and the photo stays queued', async () => {
    await server.database.$client.query('update accounts set media_byte_count = $1 where id = $2', [
      server.config.maxMediaBytesPerAccount,
      accountId,
    ]);
    await addTestPhoto(phone.store);
    expect(await phone.runSync()).toMatchObject({ phase: 'storage_full', waitingUploadCount: 1 });
  });

  test('files are uploaded again after a server restore', async () => {
    await phone.runSync();
    const restoreBackup = await backUpAccount(server, accountId);
    const mediaId = await addSyncedPhoto();
    await restoreBackup();
    await server.database.$client.query('delete from media_files where account_id = $1', [
      accountId,
    ]);
    await rm(path.join(server.config.mediaDirectory, accountId), { recursive: true });

    for (const device of [tablet, phone, tablet]) await device.runSync();
    expect(await tablet.showPhoto(mediaId)).toBe(true);
  });
});

describe('downloads', () => {
  test('a photo comes down upright on a second device when it is shown', async () => {
    const uri = writeTemporaryFile(await createSidewaysJpeg());
    const mediaId = await addPhoto(phone.store, BEFORE_PHOTOS, uri);
    await phone.runSync();
    await tablet.runSync();
    expect(listMediaFiles(tablet.store)).toEqual([]);

    await tablet.showPhoto(mediaId);
    expect(await describeImage(listMediaFiles(tablet.store)[0].bytesSync())).toEqual(UPRIGHT_PHOTO);
  });

  test('the logo comes down with the first sync after its upload', async () => {
    const logoId = await addTestLogo();
    await phone.insertRow('company', buildCompany({ name: 'Stone Tiling', logoId }));
    phone.proxyStatuses.push(503);
    for (const device of [phone, tablet, phone, tablet]) await device.runSync();
    expect(listMediaFiles(tablet.store).map((file) => file.name)).toEqual([`${logoId}.png`]);
  });

  test('the logo of a sent version comes down although it was replaced', async () => {
    const logoId = await addTestLogo();
    const version = buildSentVersion(await phone.insertEstimate());
    version.document.company.logoId = logoId;
    await phone.insertRow('sentVersions', version);
    await phone.runSync();
    await tablet.runSync();
    expect(listMediaFiles(tablet.store).map((file) => file.name)).toEqual([`${logoId}.png`]);
  });

  test("a captive portal's page is not stored as the photo", async () => {
    const mediaId = await addSyncedPhoto();
    tablet.proxyStatuses.push(200);
    expect(await tablet.showPhoto(mediaId)).toBe(false);
    expect(listMediaFiles(tablet.store)).toEqual([]);
  });

  test('nothing is downloaded after the controller stops', async () => {
    const mediaId = await addSyncedPhoto();
    tablet.stop();
    expect(await tablet.showPhoto(mediaId)).toBe(false);
  });

  test('downloadAllMedia fetches photos that were never shown', async () => {
    await addSyncedPhoto();
    await downloadAllMedia(tablet.store, tablet.client);
    expect(listMediaFiles(tablet.store)).toHaveLength(1);
  });

  test('downloadAllMedia rejects if a download fails', async () => {
    await addSyncedPhoto();
    tablet.proxyStatuses.push(503);
    await expect(downloadAllMedia(tablet.store, tablet.client)).rejects.toThrow('not available');
  });
});

describe('the prefetch', () => {
  beforeEach(async () => {
    tablet = attachController(tablet, { hasPrefetch: true });
    await tablet.runSync();
  });

  test('downloads the photos of active jobs and of tools', async () => {
    const tool = await phone.insertRow('tools', buildTool());
    await addTestPhoto(phone.store, { group: { table: 'toolPhotos', parentId: tool.id } });
    await addSyncedPhoto();
    expect(listMediaFiles(tablet.store)).toHaveLength(2);
  });

  test("leaves an archived job's photos until it is reopened", async () => {
    await phone.updateRow('jobs', 'job', { stage: 'paid_archived' });
    await addSyncedPhoto();
    expect(listMediaFiles(tablet.store)).toEqual([]);
    await tablet.updateRow('jobs', 'job', { stage: 'completed' });
    await tablet.runSync();
    expect(listMediaFiles(tablet.store)).toHaveLength(1);
  });

  test('retries a failed download after the next sync', async () => {
    tablet.proxyStatuses.push(503);
    await addSyncedPhoto();
    expect(listMediaFiles(tablet.store)).toEqual([]);
    await tablet.runSync();
    expect(listMediaFiles(tablet.store)).toHaveLength(1);
  });

  test('scans no table after an idle sync', async () => {
    await addSyncedPhoto();
    const listEntries = jest.spyOn(StoreReader.prototype, 'listEntries');
    await tablet.runSync();
    expect(listEntries).not.toHaveBeenCalled();
    listEntries.mockRestore();
  });
});

test('deleting a photo removes its file from the other device', async () => {
  await addSyncedPhoto();
  await deletePhoto(tablet.store, BEFORE_PHOTOS, (await tablet.listRows('jobPhotos'))[0]);
  await tablet.runSync();
  await phone.runSync();
  expect(listMediaFiles(phone.store)).toEqual([]);
});
