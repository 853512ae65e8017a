// Import this module before any of the app's: it selects the browser's adapters, as Metro does.
import 'fake-indexeddb/auto';

import { readFixtureJson, writeFixtureJson } from './fixtureFiles';
import { exportDatabase, importDatabase } from './indexedDbDump';
import { exportSettings, replaceSettings } from './settingsStorage';

jest.mock('@/device/database', () => jest.requireActual('@/device/database/index.web'));
jest.mock('@/device/mediaFiles', () => jest.requireActual('@/device/mediaFiles/index.web'));
jest.mock('@/device/token', () => jest.requireActual('@/device/token/index.web'));

export const directoryName = 'indexeddb';

export async function saveStorage(release, storeId) {
  writeFixtureJson(release, 'indexeddb/browser.json', {
    localStorage: await exportSettings(),
    databases: await Promise.all([`chalkbid-${storeId}`, 'chalkbid.media'].map(exportDatabase)),
  });
}

export async function loadStorage(release) {
  const { localStorage, databases } = readFixtureJson(release, 'indexeddb/browser.json');
  await replaceSettings(localStorage);
  globalThis.indexedDB = new IDBFactory();
  await Promise.all(databases.map(importDatabase));
}

export async function readMediaBytes(storeId, media) {
  let mediaFiles;
  // The adapter caches its connection, which would belong to a previously loaded fixture.
  jest.isolateModules(() => (mediaFiles = jest.requireActual('@/device/mediaFiles/index.web')));
  const blob = await mediaFiles.createMediaFormPart(storeId, media);
  return Buffer.from(await blob.arrayBuffer());
}
