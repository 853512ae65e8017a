import { saveNumberSettings } from '@/services/entities/estimateNumbering';
import { copyAccountWorkToGuest, copyGuestWorkToAccount } from '@/services/sync/copyWork';
import { restoreReplacedVersion, selectReplacedVersions } from '@/services/sync/replacedVersions';
import { countWork } from '@/services/sync/workCounts';
import { PENDING_UPLOADS } from '@/store/localValues';
import { selectLocalValue } from '@/store/selectors';
import { buildJob } from '@/test/support/factories';
import { createAccountWithDevices, openDevice, syncInOrder } from '@/test/support/syncDevices';
import { buildCompany, buildMedia } from '@/test/support/syncFixtures';
import { startTestServer } from '@/test/support/testServer';

const SENT = { status: 'sent', sentAt: 1000 };
let server, phone, tablet, guest, options;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  const account = await createAccountWithDevices(server);
  ({ phone, tablet } = account);
  guest = await openDevice(null, 'phone');
  options = { guestStore: guest.store, client: account.client, copyMediaFiles: jest.fn() };
});

test("a guest's work is counted without what a deleted job hides", async () => {
  const job = await guest.insertRow('jobs', buildJob());
  const deletedJob = await guest.insertRow('jobs', buildJob());
  for (const { id } of [job, job, deletedJob]) await guest.insertEstimate({ jobId: id });
  await guest.deleteRow('jobs', deletedJob.id);
  expect(await countWork(guest.store)).toEqual({ total: 3, description: '1 job and 2 estimates' });
});

describe('a guest joining an account', () => {
  const joinAccount = () => copyGuestWorkToAccount(phone.store, options);

  test('brings their rows to its other devices', async () => {
    const job = await guest.insertRow('jobs', buildJob());
    await joinAccount();
    await syncInOrder(phone, tablet);
    expect(await tablet.listRows('jobs')).toMatchObject([{ id: job.id, title: job.title }]);
  });

  test('has their files queued for upload once, however often the join is repeated', async () => {
    const media = await guest.insertRow('media', buildMedia());
    await joinAccount();
    await joinAccount();
    expect(selectLocalValue(phone.getState(), PENDING_UPLOADS)).toEqual([media.id]);
  });

  test('gets no rows copied if the files cannot be', async () => {
    await guest.insertRow('media', buildMedia());
    options.copyMediaFiles.mockRejectedValue(new Error('disk is full'));
    await expect(joinAccount()).rejects.toThrow('disk is full');
    expect(await phone.listRows('media')).toEqual([]);
  });

  test('keeps all numbers in a new account, and continues without a gap', async () => {
    for (let count = 0; count < 3; count += 1) await guest.insertEstimate();
    expect(await joinAccount()).toEqual([]);
    expect(await phone.insertEstimate()).toMatchObject({ sequenceNumber: 4 });
  });

  test('keeps their higher counter', async () => {
    await saveNumberSettings(guest.store, { nextNumber: 412 });
    await joinAccount();
    await phone.sync();
    expect(await phone.insertEstimate()).toMatchObject({ sequenceNumber: 412 });
  });

  test('loses neither edit when both copies change before a repeated join', async () => {
    const job = await guest.insertRow('jobs', buildJob());
    await joinAccount();
    await guest.updateRow('jobs', job.id, { title: 'As guest' });
    phone.clock.time = 5000;
    await phone.updateRow('jobs', job.id, { title: 'Signed in' });
    await joinAccount();
    expect(await phone.listRows('jobs')).toMatchObject([{ title: 'Signed in' }]);
    expect(selectReplacedVersions(phone.getState())).toMatchObject([
      { loser: { row: { title: 'As guest' } } },
    ]);
  });

  describe('whose tablet has used number 1 and holds 2 to 11', () => {
    beforeEach(async () => {
      await tablet.sync();
      await tablet.insertEstimate();
      await tablet.sync();
    });

    test('is told of a draft that got a new number', async () => {
      const { id } = await guest.insertEstimate();
      expect(await joinAccount()).toEqual([
        { estimateId: id, oldNumber: 'EST-0001', newNumber: 'EST-0012' },
      ]);
    });

    test('keeps the number of a sent estimate', async () => {
      const { id } = await guest.insertEstimate(SENT);
      await joinAccount();
      expect(await phone.getRow('estimates', id)).toMatchObject({ number: 'EST-0001' });
    });

    test('has a draft renumbered only once when the join is repeated', async () => {
      await guest.insertEstimate();
      const renumberings = await joinAccount();
      expect(await joinAccount()).toEqual(renumberings);
      expect(await phone.listRows('estimates')).toHaveLength(2);
    });

    test('keeps the number of a draft that they sent before a repeated join', async () => {
      const { id } = await guest.insertEstimate();
      await joinAccount();
      await guest.updateRow('estimates', id, SENT);
      await joinAccount();
      expect(await phone.getRow('estimates', id)).toMatchObject({ number: 'EST-0001' });
    });
  });

  describe('with a company profile', () => {
    beforeEach(() => guest.insertRow('company', buildCompany({ name: 'Guest Tiling' })));

    test("replaces the account's blank one, although that is newer", async () => {
      tablet.clock.time = 9000;
      await tablet.insertRow('company', buildCompany());
      await tablet.sync();
      await joinAccount();
      await syncInOrder(phone, tablet);
      expect(await tablet.listRows('company')).toMatchObject([{ name: 'Guest Tiling' }]);
    });

    test("fills the empty fields of the account's, and only those", async () => {
      const profile = { phone: '555 0100', logoId: 'logo', terms: 'Net 14' };
      await guest.updateRow('company', 'company', { ...profile, defaultTaxPct: 2000 });
      await phone.insertRow('company', buildCompany({ name: 'Stone', validityDays: null }));
      await joinAccount();
      await syncInOrder(phone, tablet);
      expect(await tablet.listRows('company')).toMatchObject([
        { ...profile, name: 'Stone', defaultTaxPct: 0, validityDays: null },
      ]);
    });

    test('has nothing set aside if the filled company equals theirs', async () => {
      await guest.updateRow('company', 'company', { logoId: 'logo' });
      await phone.insertRow('company', buildCompany({ name: 'Guest Tiling' }));
      await joinAccount();
      expect(selectReplacedVersions(phone.getState())).toEqual([]);
    });

    test("gets the account's filled-in one, and can restore their own", async () => {
      tablet.clock.time = 1;
      await tablet.insertRow('company', buildCompany({ name: 'Stone Tiling' }));
      await tablet.sync();
      await joinAccount();
      expect(await phone.listRows('company')).toMatchObject([{ name: 'Stone Tiling' }]);
      await restoreReplacedVersion(phone.store, selectReplacedVersions(phone.getState())[0]);
      expect(await phone.listRows('company')).toMatchObject([{ name: 'Guest Tiling' }]);
    });
  });
});

describe("keeping an account's work as a guest", () => {
  const keepWork = () => copyAccountWorkToGuest(phone.store, guest.store);

  test('adds it to work that the guest declined to upload', async () => {
    await guest.insertRow('jobs', buildJob({ title: 'Declined' }));
    await tablet.insertRow('jobs', buildJob({ title: 'From the tablet' }));
    await syncInOrder(tablet, phone);
    await keepWork();
    const titles = (await guest.listRows('jobs')).map((job) => job.title);
    expect(titles.sort()).toEqual(['Declined', 'From the tablet']);
  });

  test('duplicates nothing when it is repeated after an interruption', async () => {
    await phone.insertRow('jobs', buildJob());
    await keepWork();
    await keepWork();
    expect(await countWork(guest.store)).toEqual({ total: 1, description: '1 job' });
  });

  test('keeps both company profiles', async () => {
    await guest.insertRow('company', buildCompany({ name: 'Guest Tiling' }));
    await phone.insertRow('company', buildCompany({ name: 'Stone Tiling' }));
    await keepWork();
    expect(await guest.listRows('company')).toMatchObject([{ name: 'Stone Tiling' }]);
    expect(selectReplacedVersions(guest.getState())).toMatchObject([
      { loser: { row: { name: 'Guest Tiling' } } },
    ]);
  });

  test('drops remote keys, so that a later account uploads the files', async () => {
    await phone.insertRow('media', { ...buildMedia(), remoteKey: 'key' });
    await keepWork();
    expect(await guest.listRows('media')).toMatchObject([{ remoteKey: null }]);
  });

  test('continues its numbers', async () => {
    await phone.insertEstimate();
    await keepWork();
    expect(await guest.insertEstimate()).toMatchObject({ sequenceNumber: 2 });
  });
});
