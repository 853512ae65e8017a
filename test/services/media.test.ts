import * as fc from 'fast-check';

import { copyMediaFiles, deleteMediaFiles } from '@/device/mediaFiles';
import { FREE_ENTITLEMENT } from '@/models/entitlement';
import { fitImageSize } from '@/rules/imageSize';
import { addLogo, loadDocumentLogo } from '@/services/media/logo';
import { addPhoto, deletePhoto } from '@/services/media/photos';
import { entitlementState } from '@/store/entitlementState';
import { PENDING_UPLOADS } from '@/store/localValues';
import { buildJob } from '@/test/support/factories';
import { File, Paths, resetFileSystem } from '@/test/support/fakes/expo-file-system';
import {
  createJpeg,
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
import { insertRow, openTestStore } from '@/test/support/testStore';

const NOTHING_STORED = { photos: 0, media: 0, uploads: 0, files: 0 };
let store;

beforeEach(async () => {
  resetFileSystem();
  entitlementState.setState(FREE_ENTITLEMENT);
  store = await openTestStore();
  await insertRow(store, 'jobs', buildJob({ id: 'job' }));
});

function countStoredItems() {
  return store.read(async (reader) => ({
    photos: (await reader.listRows('jobPhotos')).length,
    media: (await reader.listRows('media')).length,
    uploads: (await reader.getLocalValue(PENDING_UPLOADS)).length,
    files: listMediaFiles(store).length,
  }));
}

async function addAndDescribeLogo(bytes, mimeType) {
  const logoId = await addLogo(store, { uri: writeTemporaryFile(bytes), mimeType });
  const { dataUri } = await loadDocumentLogo(store, logoId);
  return describeImage(Buffer.from(dataUri.replace(`data:${mimeType};base64,`, ''), 'base64'));
}

test('a fitted size is at least 1 px, within the limit and never enlarged', () => {
  const dimension = fc.integer({ min: 1, max: 30_000 });
  const property = fc.property(dimension, dimension, (width, height) => {
    const size = fitImageSize({ width, height }, 600);
    expect(Math.max(size.width, size.height)).toBe(Math.min(600, Math.max(width, height)));
    expect(Math.min(size.width, size.height)).toBeGreaterThanOrEqual(1);
  });
  fc.assert(property, { seed: 1 });
});

describe('photos', () => {
  test('a JPEG with EXIF orientation 6 is stored upright, smaller and without its location', async () => {
    await addPhoto(store, BEFORE_PHOTOS, writeTemporaryFile(await createSidewaysJpeg()));
    expect(await describeImage(listMediaFiles(store)[0].bytesSync())).toEqual(UPRIGHT_PHOTO);
  });

  test('adding a photo leaves no temporary file', async () => {
    await addTestPhoto(store);
    expect(Paths.cache.list()).toEqual([]);
  });

  test.each([
    ['text', 'Dear customer'],
    ['empty', ''],
  ])('a %s file is refused', async (_name, content) => {
    const result = addPhoto(store, BEFORE_PHOTOS, writeTemporaryFile(content));
    await expect(result).rejects.toThrow("That file couldn't be opened as a picture");
    expect(await countStoredItems()).toEqual(NOTHING_STORED);
  });

  test('a full disk is named as the cause', async () => {
    jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(addTestPhoto(store)).rejects.toThrow('free storage');
    expect(await countStoredItems()).toEqual(NOTHING_STORED);
  });

  test('before and after photos share the free limit, and the fourth saves nothing', async () => {
    const group = { ...BEFORE_PHOTOS, kind: 'after' };
    await Promise.all([addTestPhoto(store), addTestPhoto(store), addTestPhoto(store, { group })]);
    await expect(addTestPhoto(store, { group })).rejects.toMatchObject({ limit: 'photos' });
    expect(await countStoredItems()).toEqual({ photos: 3, media: 3, uploads: 3, files: 3 });
  });

  test('Pro has no photo limit', async () => {
    entitlementState.setState({ isPro: true });
    await Promise.all(Array.from({ length: 4 }, () => addTestPhoto(store)));
    expect(await countStoredItems()).toEqual({ photos: 4, media: 4, uploads: 4, files: 4 });
  });

  test('deleting a photo removes its file and cancels its upload', async () => {
    await addTestPhoto(store);
    const [photo] = await store.read((reader) => reader.listRows('jobPhotos'));
    await deletePhoto(store, BEFORE_PHOTOS, photo);
    expect(await countStoredItems()).toEqual(NOTHING_STORED);
  });
});

describe('logos', () => {
  test('a PNG is scaled to 600 px and keeps its transparency', async () => {
    const logo = await addAndDescribeLogo(await createTransparentPng(), 'image/png');
    expect(logo).toMatchObject({ format: 'png', width: 600, height: 200, topRight: 'transparent' });
  });

  test('a JPEG with EXIF orientation 6 is upright', async () => {
    const logo = await addAndDescribeLogo(await createSidewaysJpeg(), 'image/jpeg');
    expect(logo).toEqual({ ...UPRIGHT_PHOTO, width: 450, height: 600 });
  });

  test('a logo whose file is missing gives a clear error', async () => {
    const logoId = await addLogo(store, { uri: writeTemporaryFile(await createJpeg()) });
    await deleteMediaFiles(store.id);
    await expect(loadDocumentLogo(store, logoId)).rejects.toThrow("hasn't reached this device");
  });
});

test('copied files outlive the store that they came from', async () => {
  const target = { id: 'account' };
  await addTestPhoto(store);
  const expectedBytes = listMediaFiles(store)[0].bytesSync();
  await copyMediaFiles(store.id, target.id);
  await copyMediaFiles(store.id, target.id);
  await deleteMediaFiles(store.id);
  expect(listMediaFiles(store)).toEqual([]);
  expect(listMediaFiles(target).map((file) => file.bytesSync())).toEqual([expectedBytes]);
});
