import { createLocalBilling } from '@/dev/localBilling';
import { FREE_ENTITLEMENT } from '@/models/entitlement';
import { createTool, setToolStatus } from '@/services/entities/tool';
import { purchasePro, refreshEntitlement } from '@/services/entitlement';
import { createAccountWithDevices, syncInOrder } from '@/test/support/syncDevices';
import { buildTool } from '@/test/support/syncFixtures';
import { startTestServer } from '@/test/support/testServer';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

test('after Pro lapses, all 40 tools can be lent and are restored on a new device', async () => {
  const { phone, tablet } = await createAccountWithDevices(server);
  await purchasePro(
    createLocalBilling(async () => 'succeed'),
    'pro',
  );
  const tools = await Promise.all(
    Array.from({ length: 40 }, () => createTool(phone.store, buildTool())),
  );

  await refreshEntitlement({ getEntitlement: async () => FREE_ENTITLEMENT });
  await expect(createTool(phone.store, buildTool())).rejects.toMatchObject({ limit: 'tools' });
  for (const { id } of tools) {
    await setToolStatus(phone.store, id, { status: 'borrowed', borrowerName: 'Sam' });
  }
  await syncInOrder(phone, tablet);

  const restoredTools = await tablet.listRows('tools');
  expect(restoredTools.map((tool) => tool.borrowerName)).toEqual(Array(40).fill('Sam'));
});
