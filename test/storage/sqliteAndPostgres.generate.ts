import { randomUUID } from 'node:crypto';

import { version } from '@/package.json';
import { pendingMediaDeletions } from '@/server/db/accountTables';
import { requestResetCode } from '@/services/api/accountApi';
import { installPhoneFormData } from '@/test/support/phoneFormData';
import { startTestInbox } from '@/test/support/testInbox';
import { startTestServer } from '@/test/support/testServer';

import { writeFixtureJson } from './fixtureFiles';
import { generateDeviceFixture } from './generateDeviceFixture';
import * as phoneStorage from './phoneStorage';
import { saveServerStorage } from './serverStorage';
import { FIXTURE_CREDENTIALS, readServerContent, signInToFixtureAccount } from './storeContent';

async function fillServerOnlyTables(server, inbox) {
  const { email } = FIXTURE_CREDENTIALS;
  await requestResetCode(await signInToFixtureAccount(server), { email });
  await inbox.takeResetCode(email);
  await server.database.insert(pendingMediaDeletions).values({ accountId: randomUUID() });
}

test(`writes the SQLite and PostgreSQL fixtures of ${version}`, async () => {
  installPhoneFormData();
  const inbox = await startTestInbox();
  const server = await startTestServer({ mailer: inbox.mailer });
  try {
    await generateDeviceFixture(version, phoneStorage, server);
    await fillServerOnlyTables(server, inbox);
    await saveServerStorage(version, server.config);
    writeFixtureJson(
      version,
      'postgresql/expected.json',
      await readServerContent(server, phoneStorage),
    );
  } finally {
    await Promise.all([server.stop(), inbox.stop()]);
  }
});
