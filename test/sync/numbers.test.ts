import { saveNumberSettings } from '@/services/entities/estimateNumbering';
import { syncStore } from '@/services/sync/syncStore';
import { backUpAccount } from '@/test/support/accountBackup';
import {
  createAccountWithDevices,
  interceptReplies,
  syncInOrder,
  syncUntilReplyIsLost,
} from '@/test/support/syncDevices';
import { startTestServer } from '@/test/support/testServer';

let server, accountId, client, phone, tablet;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  ({ accountId, client, phone, tablet } = await createAccountWithDevices(server));
});

async function takeNumbers(device, count) {
  const numbers = [];
  while (numbers.length < count) numbers.push((await device.insertEstimate()).sequenceNumber);
  return numbers;
}

function listRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

test('two offline devices each have ten numbers of their own', async () => {
  await syncInOrder(phone, tablet);
  expect(await takeNumbers(phone, 10)).toEqual(listRange(1, 10));
  expect(await takeNumbers(tablet, 10)).toEqual(listRange(11, 20));
});

test('one device sees no gaps when it runs past its reservations', async () => {
  await phone.sync();
  await takeNumbers(phone, 12);
  await phone.sync();
  expect(await takeNumbers(phone, 2)).toEqual([13, 14]);
});

test('one device sees no gaps after a lost reply', async () => {
  await syncUntilReplyIsLost(phone, client);
  await takeNumbers(phone, 1);
  await phone.sync();
  expect(await takeNumbers(phone, 12)).toEqual(listRange(2, 13));
});

test('a number taken while its grant is in flight is not taken again', async () => {
  await syncStore(
    phone.store,
    interceptReplies(client, () => takeNumbers(phone, 1)),
  );
  expect(await takeNumbers(phone, 1)).toEqual([2]);
});

test('raising the next number drops lower reservations on every device', async () => {
  await syncInOrder(phone, tablet);
  await saveNumberSettings(phone.store, { nextNumber: 412 });
  await syncInOrder(phone, tablet);
  expect(await takeNumbers(phone, 1)).toEqual([412]);
  expect(await takeNumbers(tablet, 1)).toEqual([422]);
});

test('a reserved number that another device has used is dropped', async () => {
  await syncInOrder(phone, tablet);
  await takeNumbers(phone, 11);
  await syncInOrder(phone, tablet);
  expect(await takeNumbers(tablet, 1)).toEqual([12]);
});

test('estimates that got the same number both keep it', async () => {
  await takeNumbers(phone, 1);
  await takeNumbers(tablet, 1);
  await syncInOrder(phone, tablet, phone);
  expect(await phone.listRows('estimates')).toMatchObject([
    { number: 'EST-0001' },
    { number: 'EST-0001' },
  ]);
});

test('reservations that a restored server has granted again are dropped', async () => {
  const restoreBackup = await backUpAccount(server, accountId);
  await takeNumbers(phone, 1);
  await phone.sync();
  await restoreBackup();
  await syncInOrder(tablet, phone, tablet);
  expect(await takeNumbers(tablet, 1)).toEqual([2]);
  expect(await takeNumbers(phone, 1)).toEqual([12]);
});
