import { createMediaStep } from '@/services/media/mediaStep';
import { syncStore } from '@/services/sync/syncStore';
import { countDirtyRows } from '@/services/sync/workCounts';
import { installPhoneFormData } from '@/test/support/phoneFormData';

import { listFixtureReleases, readFixtureJson } from './fixtureFiles';
import { openDeviceFixture } from './openDeviceFixture';
import * as phoneStorage from './phoneStorage';
import { startFixtureServer } from './serverStorage';
import {
  readDeviceContent,
  readServerContent,
  readTables,
  signInToFixtureAccount,
} from './storeContent';

beforeAll(installPhoneFormData);

describe.each(listFixtureReleases())('release %s', (release) => {
  test('the SQLite store opens whole', async () => {
    await openDeviceFixture(release, phoneStorage);
    expect(await readDeviceContent(phoneStorage)).toMatchObject(
      readFixtureJson(release, 'sqlite/expected.json'),
    );
  });

  describe('the PostgreSQL database', () => {
    let server;
    beforeEach(async () => {
      server = await startFixtureServer(release);
    });
    afterEach(() => server.stop());

    test('restores the whole account to a device that signs in with its password', async () => {
      expect(await readServerContent(server, phoneStorage)).toMatchObject(
        readFixtureJson(release, 'postgresql/expected.json'),
      );
    });

    test("accepts the SQLite store's unsynced work", async () => {
      const store = await openDeviceFixture(release, phoneStorage);
      const client = await signInToFixtureAccount(server);
      await createMediaStep(store, client)({ wasServerRestored: false });
      await syncStore(store, client);

      expect(await store.read(countDirtyRows)).toBe(0);
      expect((await readServerContent(server, phoneStorage)).tables).toEqual(
        await readTables(store),
      );
    });
  });
});
