import * as browserStorage from './browserStorage';
import { listFixtureReleases, readFixtureJson } from './fixtureFiles';
import { openDeviceFixture } from './openDeviceFixture';
import { readDeviceContent } from './storeContent';

test.each(listFixtureReleases())('the IndexedDB store of %s opens whole', async (release) => {
  const store = await openDeviceFixture(release, browserStorage);
  const content = await readDeviceContent(browserStorage).finally(store.close);
  expect(content).toMatchObject(readFixtureJson(release, 'indexeddb/expected.json'));
});
