import { rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';

import { createHttpClient } from '@/services/api/httpClient';
import { downloadAllMedia, ensureMediaFile } from '@/services/media/downloads';
import { addLogo } from '@/services/media/logo';
import { createMediaStep } from '@/services/media/mediaStep';
import { addPhoto, deletePhoto } from '@/services/media/photos';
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
import { buildCompany, buildSentVersion } from '@/test/support/syncFixtures';
import { startTestServer } from '@/test/support/testServer';

installPhoneFormData();

/** Answers like a proxy: with an HTML page, under the status that starts the path. */
const proxyServer = createServer((request, response) => {
  const status = Number(request.url.split('/')[1]);
  request.resume().on('end', () => response.writeHead(status).end('<html></html>'));
});
let server, accountId, client, phone, tablet;

/** Each of the device's next media requests gets the next of `proxyStatuses`, if there is one. */
function attachController(device) {
  const proxyStatuses = [];
  const deviceClient = {
    sendRequest(request) {
      const status = request.path.startsWith('/media') && proxyStatuses.shift();
      const baseUrl = `http://127.0.0.1:${proxyServer.address().port}/${status}`;
      return (status ? createHttpClient({ baseUrl }) : client).sendRequest(request);
    },
  };
  const mediaStep = createMediaStep(device.store, deviceClient);
  const { requestSync, stop } = createSyncController(device.store, deviceClient, mediaStep);
  const showPhoto = async (id) => ensureMediaFile(device.store, await device.getRow('media', id));
  return { ...device, client: deviceClient, proxyStatuses, sync: requestSync, stop, showPhoto };
}

async function addSyncedPhoto() {
  const mediaId = await addTestPhoto(phone.store);
  await phone.sync();
  await tablet.sync();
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
  [phone, tablet] = [account.phone, account.tablet].map(attachController);
  await phone.insertRow('jobs', buildJob({ id: 'job' }));
});

afterEach(() => [phone, tablet].forEach((device) => device.stop()));

describe('uploads', () => {
  test('an upload that gets a 503 stays pending, keeps its file and goes through later', async () => {
    const mediaId = await addTestPhoto(phone.store);
    phone.proxyStatuses.push(503);
    expect(await phone.sync()).toMatchObject({ phase: 'failed', waitingUploadCount: 1 });
    expect((await phone.getRow('media', mediaId)).remoteKey).toBeNull();
    expect(listMediaFiles(phone.store)).toHaveLength(1);

    expect(await phone.sync()).toMatchObject({ phase: 'idle', waitingUploadCount: 0 });
    expect((await phone.getRow('media', mediaId)).remoteKey).toEqual(expect.any(String));
  });

  test('a file that causes a server error does not block the next', async () => {
    await addTestPhoto(phone.store);
    await addTestPhoto(phone.store);
    phone.proxyStatuses.push(500);
    expect(await phone.sync()).toMatchObject({ phase: 'failed', waitingUploadCount: 1 });
  });

  test('a corrupt file neither blocks the next nor fails the sync', async () => {
    await addTestPhoto(phone.store);
    listMediaFiles(phone.store)[0].write('corrupt');
    await addTestPhoto(phone.store);
    expect(await phone.sync()).toMatchObject({ phase: 'idle', waitingUploadCount: 1 });
  });

  test('full storage is reported, and the photo stays queued', async () => {
    await server.database.$client.query('update accounts set media_byte_count = $1 where id = $2', [
      server.config.maxMediaBytesPerAccount,
      accountId,
    ]);
    await addTestPhoto(phone.store);
    expect(await phone.sync()).toMatchObject({ phase: 'storage_full', waitingUploadCount: 1 });
  });

  test('files are uploaded again after a server restore', async () => {
    await phone.sync();
    const restoreBackup = await backUpAccount(server, accountId);
    const mediaId = await addSyncedPhoto();
    await restoreBackup();
    await server.database.$client.query('delete from media_files where account_id = $1', [
      accountId,
    ]);
    await rm(path.join(server.config.mediaDirectory, accountId), { recursive: true });

    for (const device of [tablet, phone, tablet]) await device.sync();
    expect(await tablet.showPhoto(mediaId)).toBe(true);
  });
});

describe('downloads', () => {
  test('a photo comes down upright on a second device when it is shown', async () => {
    const uri = writeTemporaryFile(await createSidewaysJpeg());
    const mediaId = await addPhoto(phone.store, BEFORE_PHOTOS, uri);
    await phone.sync();
    await tablet.sync();
    expect(listMediaFiles(tablet.store)).toEqual([]);

    await tablet.showPhoto(mediaId);
    expect(await describeImage(listMediaFiles(tablet.store)[0].bytesSync())).toEqual(UPRIGHT_PHOTO);
  });

  test('the logo comes down with the first sync after its upload', async () => {
    const logoId = await addTestLogo();
    await phone.insertRow('company', buildCompany({ name: 'Stone Tiling', logoId }));
    phone.proxyStatuses.push(503);
    for (const device of [phone, tablet, phone, tablet]) await device.sync();
    expect(listMediaFiles(tablet.store).map((file) => file.name)).toEqual([`${logoId}.png`]);
  });

  test('the logo of a sent version comes down although it was replaced', async () => {
    const logoId = await addTestLogo();
    const version = buildSentVersion(await phone.insertEstimate());
    version.document.company.logoId = logoId;
    await phone.insertRow('sentVersions', version);
    await phone.sync();
    await tablet.sync();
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

test('deleting a photo removes its file from the other device', async () => {
  await addSyncedPhoto();
  await deletePhoto(tablet.store, BEFORE_PHOTOS, (await tablet.listRows('jobPhotos'))[0]);
  await tablet.sync();
  await phone.sync();
  expect(listMediaFiles(phone.store)).toEqual([]);
});

test('an idle sync does not scan the media table', async () => {
  await addSyncedPhoto();
  const listEntries = jest.spyOn(StoreReader.prototype, 'listEntries');
  await tablet.sync();
  expect(listEntries).not.toHaveBeenCalledWith('media');
  listEntries.mockRestore();
});
