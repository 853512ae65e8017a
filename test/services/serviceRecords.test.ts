import {
  createServiceRecord,
  deleteServiceRecord,
  startService,
  updateServiceRecord,
} from '@/services/entities/serviceRecord';
import { deleteTool, setToolStatus } from '@/services/entities/tool';
import { buildServiceRecord, insertTool } from '@/test/support/toolFixtures';
import { getSaw, getServiceRecords, openToolStore, readHistory } from '@/test/support/toolStore';

let store;

beforeEach(async () => {
  store = await openToolStore({ getTime: () => new Date(2027, 0, 31, 23, 30).getTime() });
});

test('In service creates an open record with the local date', async () => {
  await startService(store, 'saw');
  expect(getSaw(store).status).toBe('in_service');
  expect(getServiceRecords(store)).toMatchObject([{ date: '2027-01-31', cost: 0, open: true }]);
});

test('In service reuses a record that is still open', async () => {
  const { id } = await startService(store, 'saw');
  await updateServiceRecord(store, id, { description: 'New blade' });
  await setToolStatus(store, 'saw', { status: 'available' });
  expect((await startService(store, 'saw')).id).toBe(id);
});

test('leaving In service removes a record that was never filled in', async () => {
  await startService(store, 'saw');
  await setToolStatus(store, 'saw', { status: 'available' });
  expect(getServiceRecords(store)).toEqual([]);
});

test('saving an open record keeps the tool in service', async () => {
  const record = await startService(store, 'saw');
  await updateServiceRecord(store, record.id, { cost: 15_000 });
  expect(getSaw(store).status).toBe('in_service');
});

test('Done makes the tool Available', async () => {
  const record = await startService(store, 'saw');
  await updateServiceRecord(store, record.id, { open: false });
  expect(getSaw(store).status).toBe('available');
  expect(await readHistory(store)).toEqual(['Sent for service', 'Back from service']);
});

test('Done keeps the tool in service while it has another open record', async () => {
  const record = await startService(store, 'saw');
  await createServiceRecord(store, buildServiceRecord('saw', { open: true }));
  await updateServiceRecord(store, record.id, { open: false });
  expect(getSaw(store).status).toBe('in_service');
});

test("Done ignores another tool's open record", async () => {
  await store.commit((transaction) => insertTool(transaction, {}, [{ open: true }]));
  const record = await startService(store, 'saw');
  await updateServiceRecord(store, record.id, { open: false });
  expect(getSaw(store).status).toBe('available');
});

test('Done leaves a tool that was lent in the meantime with its borrower', async () => {
  const record = await startService(store, 'saw');
  await updateServiceRecord(store, record.id, { cost: 15_000 });
  await setToolStatus(store, 'saw', { status: 'borrowed', borrowerName: 'Sam' });
  await updateServiceRecord(store, record.id, { open: false });
  expect(getSaw(store)).toMatchObject({ status: 'borrowed', borrowerName: 'Sam' });
});

test.each([
  ['assigned', () => setToolStatus(store, 'saw', { status: 'assigned', jobId: 'bathroom' })],
  ['in service', () => startService(store, 'saw')],
])('logging an old repair leaves a tool %s', async (_status, changeStatus) => {
  await changeStatus();
  const previousTool = getSaw(store);
  await createServiceRecord(store, buildServiceRecord('saw', { date: '2025-03-01' }));
  expect(getSaw(store)).toBe(previousTool);
  expect(await readHistory(store)).toHaveLength(1);
});

test('Done on a new record frees a tool that is in service with no open record', async () => {
  await store.commit((transaction) =>
    transaction.updateRow('tools', 'saw', { status: 'in_service' }),
  );
  await createServiceRecord(store, buildServiceRecord('saw', { open: false }));
  expect(getSaw(store).status).toBe('available');
});

test('deleting the only open record makes the tool Available', async () => {
  const record = await startService(store, 'saw');
  await deleteServiceRecord(store, record.id);
  expect(getSaw(store).status).toBe('available');
});

test('moving the only open record to another tool makes the first tool Available', async () => {
  const mixer = await store.commit((transaction) => insertTool(transaction, { name: 'Mixer' }));
  const record = await startService(store, 'saw');
  await updateServiceRecord(store, record.id, { toolId: mixer.id });
  expect(getSaw(store).status).toBe('available');
});

test("a deleted tool's records are read-only", async () => {
  const record = await startService(store, 'saw');
  await deleteTool(store, 'saw');
  await expect(updateServiceRecord(store, record.id, { cost: 1 })).rejects.toThrow(
    'has been deleted',
  );
});
