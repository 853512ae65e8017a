import { readFileSync } from 'node:fs';

import { readMediaDataUri } from '@/device/mediaFiles';
import { Directory, File, files, resetFileSystem } from '@/test/support/fakes/expo-file-system';
import { keychain } from '@/test/support/fakes/expo-secure-store';
import {
  exportDatabaseFile,
  importDatabaseFile,
  resetDatabases,
} from '@/test/support/fakes/expo-sqlite';

import {
  getFixturePath,
  readFixtureJson,
  writeFixtureFile,
  writeFixtureJson,
} from './fixtureFiles';
import { exportSettings, replaceSettings } from './settingsStorage';

export const directoryName = 'sqlite';

export async function saveStorage(release, storeId) {
  const databaseName = `chalkbid-${storeId}.db`;
  writeFixtureFile(release, 'sqlite/store.db', exportDatabaseFile(databaseName));
  writeFixtureJson(release, 'sqlite/device.json', {
    databaseName,
    settings: await exportSettings(),
    keychain: Object.fromEntries(keychain),
    files: [...files]
      .filter(([uri]) => uri.includes(storeId))
      .map(([uri, bytes]) => ({ uri, base64: Buffer.from(bytes).toString('base64') })),
  });
}

export async function loadStorage(release) {
  const device = readFixtureJson(release, 'sqlite/device.json');
  resetDatabases();
  await importDatabaseFile(
    device.databaseName,
    readFileSync(getFixturePath(release, 'sqlite/store.db')),
  );
  await replaceSettings(device.settings);
  keychain.clear();
  for (const [key, value] of Object.entries(device.keychain)) keychain.set(key, value);
  resetFileSystem();
  for (const { uri, base64 } of device.files) {
    new Directory(uri.replace(/[^/]+$/, '')).create({ intermediates: true, idempotent: true });
    new File(uri).write(base64, { encoding: 'base64' });
  }
}

export async function readMediaBytes(storeId, media) {
  return Buffer.from((await readMediaDataUri(storeId, media)).split(',')[1], 'base64');
}
