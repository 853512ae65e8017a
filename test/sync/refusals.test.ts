import { describeRefusedRow } from '@/services/sync/descriptions';
import { discardRefusedRow, selectRefusedRows } from '@/services/sync/refusedRows';
import { syncStore } from '@/services/sync/syncStore';
import { selectChildRows } from '@/store/selectors';
import { buildJob, buildLine } from '@/test/support/factories';
import {
  createAccountWithDevices,
  interceptReplies,
  syncInOrder,
} from '@/test/support/syncDevices';
import { buildRow, buildSentVersion } from '@/test/support/syncFixtures';
import { startTestServer } from '@/test/support/testServer';
import { insertNumberedTools } from '@/test/support/toolFixtures';

const MAX_ROWS = 50;
let server, client, phone, tablet;

beforeAll(async () => {
  server = await startTestServer({ config: { maxRowsPerAccount: MAX_ROWS } });
});
afterAll(() => server.stop());
beforeEach(async () => {
  ({ client, phone, tablet } = await createAccountWithDevices(server));
});

const listRefusedRows = () => selectRefusedRows(phone.getState());
const discardFirstRow = () => discardRefusedRow(phone.store, listRefusedRows()[0]);
const insertTools = (count) =>
  phone.store.commit((transaction) => insertNumberedTools(transaction, count));

function putUnvalidatedRow(table, row) {
  return phone.store.commit((transaction) => transaction.putEntries(table, [{ row, dirty: true }]));
}

function insertSentVersion(description) {
  const lines = Array(2000).fill(buildLine('estimate', { description }));
  return phone.insertRow('sentVersions', buildSentVersion({ id: 'estimate', number: '1' }, lines));
}

describe('an invalid edit', () => {
  let job;

  beforeEach(async () => {
    job = await phone.insertRow('jobs', buildJob({ title: 'Hall' }));
    await phone.sync();
    await putUnvalidatedRow('jobs', { ...job, updatedAt: 2000, customerEmail: 'ada' });
    await insertTools(3);
    await phone.sync({ pageSize: 1 });
  });

  test('does not block other rows', async () => {
    await tablet.sync();
    expect(await tablet.listRows('tools')).toHaveLength(3);
  });

  test('stays on the device, marked dirty', async () => {
    expect(await phone.listRows('jobs')).toMatchObject([{ customerEmail: 'ada' }]);
    expect(await phone.countDirtyRows()).toBe(1);
  });

  test('is described with the field at fault', () => {
    expect(describeRefusedRow(phone.getState(), listRefusedRows()[0])).toEqual({
      title: 'Job “Hall”',
      explanation: expect.stringContaining('did not accept its “Customer e-mail”'),
    });
  });

  test('leaves the list once it is corrected', async () => {
    await phone.updateRow('jobs', job.id, { customerEmail: 'ada@example.com' });
    await phone.sync();
    expect(listRefusedRows()).toEqual([]);
  });

  test("returns to the server's version when discarded", async () => {
    await discardFirstRow();
    expect(await phone.listRows('jobs')).toEqual([job]);
  });

  test('keeps a later correction when discarded', async () => {
    await phone.updateRow('jobs', job.id, { customerEmail: 'ada@example.com' });
    await discardFirstRow();
    expect(await phone.listRows('jobs')).toMatchObject([{ customerEmail: 'ada@example.com' }]);
  });
});

test('discarding a line that the server never had removes it from the open estimate', async () => {
  await putUnvalidatedRow('estimateLines', buildRow(buildLine('estimate', { qty: 0 })));
  await phone.store.loadChildren('estimateLines', 'estimate');
  await phone.sync();
  await discardFirstRow();
  expect(selectChildRows(phone.getState(), 'estimateLines', 'estimate')).toEqual([]);
});

test('a row discarded while its retry is in flight is not listed again', async () => {
  await putUnvalidatedRow('jobs', buildRow(buildJob({ title: '' })));
  await phone.sync();
  await syncStore(phone.store, interceptReplies(client, discardFirstRow));
  expect(listRefusedRows()).toEqual([]);
});

test('a NUL and half an emoji are cleaned on the server and on the device that sent them', async () => {
  await putUnvalidatedRow('jobs', buildRow(buildJob({ notes: 'a\0b\ud83d' })));
  await syncInOrder(phone, tablet);
  expect(await tablet.listRows('jobs')).toMatchObject([{ notes: 'ab\ufffd' }]);
  expect(await phone.listRows('jobs')).toEqual(await tablet.listRows('jobs'));
});

test('40 tools sync, although the free limit is 10', async () => {
  await insertTools(40);
  await syncInOrder(phone, tablet);
  expect(await tablet.listRows('tools')).toHaveLength(40);
});

test('the sent version of the largest estimate syncs in three-byte characters', async () => {
  const version = await insertSentVersion('瓦'.repeat(2000));
  await syncInOrder(phone, tablet);
  expect((await tablet.getRow('sentVersions', version.id)).document.groups[0].lines).toHaveLength(
    2000,
  );
});

test('a row over the size limit is refused without blocking the rest', async () => {
  await insertSentVersion('"'.repeat(2000));
  await insertTools(1);
  await phone.sync();
  expect(listRefusedRows().map((refused) => refused.reason)).toEqual(['too_large']);
  expect(await phone.countDirtyRows()).toBe(1);
});

describe('an account at the row ceiling', () => {
  beforeEach(async () => {
    await insertTools(MAX_ROWS + 2);
    await syncInOrder(phone, tablet);
  });

  test('has only the rows past it refused', () => {
    expect(listRefusedRows()).toMatchObject([
      { reason: 'storage_full' },
      { reason: 'storage_full' },
    ]);
  });

  test('still syncs edits of stored rows', async () => {
    const [tool] = await tablet.listRows('tools');
    await tablet.updateRow('tools', tool.id, { name: 'Wet saw' });
    await syncInOrder(tablet, phone);
    expect(await phone.getRow('tools', tool.id)).toMatchObject({ name: 'Wet saw' });
  });
});
