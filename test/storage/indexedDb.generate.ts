import * as browserStorage from './browserStorage';

import { version } from '@/package.json';
import { startTestServer } from '@/test/support/testServer';

import { generateDeviceFixture } from './generateDeviceFixture';

test(`writes the IndexedDB fixture of ${version}`, async () => {
  const server = await startTestServer();
  await generateDeviceFixture(version, browserStorage, server).finally(server.stop);
});
