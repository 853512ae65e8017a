import * as fc from 'fast-check';

import { LimitReachedError } from '@/rules/limits';
import {
  createServiceRecord,
  deleteServiceRecord,
  startService,
  updateServiceRecord,
} from '@/services/entities/serviceRecord';
import { createTool, deleteTool, setToolStatus, updateTool } from '@/services/entities/tool';
import { releaseJobTools } from '@/services/entities/toolStatus';
import { entitlementState } from '@/store/entitlementState';
import { selectRows } from '@/store/selectors';
import { StoreTransaction } from '@/store/StoreTransaction';
import { buildServiceRecord, insertNumberedTools } from '@/test/support/toolFixtures';
import {
  getSaw,
  getServiceRecords,
  openToolStore,
  readEvents,
  readHistory,
} from '@/test/support/toolStore';

const MIXER = { name: 'Mixer', serial: '', purchaseDate: null, purchasePrice: null };

const lendSaw = (store, borrowerName) =>
  setToolStatus(store, 'saw', { status: 'borrowed', borrowerName });
const assignSaw = (store, jobId) => setToolStatus(store, 'saw', { status: 'assigned', jobId });
const returnSaw = (store) => setToolStatus(store, 'saw', { status: 'available' });

afterEach(() => {
  jest.restoreAllMocks();
  entitlementState.setState(entitlementState.getInitialState());
});

describe('status changes', () => {
  test('lending to Sam, returning and lending to Alex gives three events', async () => {
    const store = await openToolStore();
    await lendSaw(store, 'Sam');
    await returnSaw(store);
    await lendSaw(store, 'Alex');
    expect(await readHistory(store)).toEqual([
      'Borrowed by Sam',
      'Returned by Sam',
      'Borrowed by Alex',
    ]);
  });

  test('history keeps its order when the clock is set back', async () => {
    let time = 1_000_000;
    const store = await openToolStore({ getTime: () => (time -= 1000) });
    await assignSaw(store, 'bathroom');
    await returnSaw(store);
    expect(await readHistory(store)).toEqual(['Assigned to Bathroom', 'Returned from Bathroom']);
  });

  test('repeating the current status writes no event', async () => {
    const store = await openToolStore();
    await lendSaw(store, 'Sam');
    await lendSaw(store, ' Sam ');
    expect(await readHistory(store)).toEqual(['Borrowed by Sam']);
  });

  test('the status is rolled back when its event cannot be written', async () => {
    const store = await openToolStore();
    jest.spyOn(StoreTransaction.prototype, 'insertRow').mockRejectedValue(new Error('Disk full'));
    await expect(lendSaw(store, 'Sam')).rejects.toThrow("couldn't be saved");
    const storedTool = await store.read((reader) => reader.getRow('tools', 'saw'));
    expect(storedTool.status).toBe('available');
  });

  test('a blank borrower is refused', async () => {
    const store = await openToolStore();
    await expect(lendSaw(store, '  ')).rejects.toThrow("Enter the borrower's name.");
  });

  test('a deleted job cannot be assigned', async () => {
    const store = await openToolStore();
    await store.commit((transaction) => transaction.deleteRow('jobs', 'bathroom'));
    await expect(assignSaw(store, 'bathroom')).rejects.toThrow('has been deleted');
  });

  test('editing the details keeps the status', async () => {
    const store = await openToolStore();
    await lendSaw(store, 'Sam');
    await updateTool(store, 'saw', { name: 'Wet saw' });
    expect(getSaw(store)).toMatchObject({
      name: 'Wet saw',
      status: 'borrowed',
      borrowerName: 'Sam',
    });
  });

  test('any sequence of operations keeps the tool, its history and its records consistent', async () => {
    const withOpenRecord = (operate) => (store) => {
      const record = getServiceRecords(store).find(({ open }) => open);
      return record && operate(store, record.id);
    };
    const operations = {
      lendToSam: (store) => lendSaw(store, 'Sam'),
      lendToAlex: (store) => lendSaw(store, 'Alex'),
      assignToBathroom: (store) => assignSaw(store, 'bathroom'),
      assignToKitchen: (store) => assignSaw(store, 'kitchen'),
      returnTool: returnSaw,
      releaseFromBathroom: (store) =>
        store.commit(async (transaction) =>
          releaseJobTools(transaction, await transaction.getRow('jobs', 'bathroom')),
        ),
      startService: (store) => startService(store, 'saw'),
      addOpenRecord: (store) =>
        createServiceRecord(store, buildServiceRecord('saw', { open: true })),
      closeRecord: withOpenRecord((store, id) => updateServiceRecord(store, id, { open: false })),
      deleteRecord: withOpenRecord(deleteServiceRecord),
    };
    const sequence = fc.array(fc.constantFrom(...Object.keys(operations)), {
      minLength: 5,
      maxLength: 25,
    });

    const property = fc.asyncProperty(sequence, async (operationNames) => {
      const store = await openToolStore({ getTime: () => 1_000_000 });
      const expectedEvents = [];
      for (const name of operationNames) {
        const previous = getSaw(store);
        await operations[name](store);
        const { status, jobId, borrowerName } = getSaw(store);

        expect(jobId !== null).toBe(status === 'assigned');
        expect(borrowerName !== null).toBe(status === 'borrowed');
        if (status === 'in_service')
          expect(getServiceRecords(store).some(({ open }) => open)).toBe(true);
        if (
          status !== previous.status ||
          jobId !== previous.jobId ||
          borrowerName !== previous.borrowerName
        ) {
          expectedEvents.push({ fromStatus: previous.status, toStatus: status });
        }
      }
      expect(await readEvents(store)).toMatchObject(expectedEvents);
      for (const text of await readHistory(store))
        expect(text).toMatch(/(Sam|Alex|Bathroom|Kitchen|service)$/);
      await store.close();
    });
    await fc.assert(property, { seed: 7, numRuns: 100 });
  });
});

describe('deleting', () => {
  test.each([
    ['borrowed by Sam', (store) => lendSaw(store, 'Sam')],
    ['assigned to a job', (store) => assignSaw(store, 'bathroom')],
  ])('a tool that is %s cannot be deleted', async (cause, changeStatus) => {
    const store = await openToolStore();
    await changeStatus(store);
    await expect(deleteTool(store, 'saw')).rejects.toThrow(cause);
    expect(getSaw(store).deleted).toBe(false);
  });

  test('a tool in service can be deleted, and its records stay', async () => {
    const store = await openToolStore();
    await startService(store, 'saw');
    await deleteTool(store, 'saw');
    expect(getSaw(store).deleted).toBe(true);
    expect(getServiceRecords(store)).toHaveLength(1);
  });
});

describe('the free limit', () => {
  async function openStoreWithTools(toolCount) {
    const store = await openToolStore();
    await store.commit((transaction) => insertNumberedTools(transaction, toolCount - 1));
    return store;
  }

  test('of two concurrent saves at nine tools, only one succeeds', async () => {
    const store = await openStoreWithTools(9);
    const [, second] = await Promise.allSettled([
      createTool(store, MIXER),
      createTool(store, MIXER),
    ]);
    expect(second.reason).toBeInstanceOf(LimitReachedError);
    expect(selectRows(store.state.getState(), 'tools')).toHaveLength(10);
  });

  test('a deleted tool does not count', async () => {
    const store = await openStoreWithTools(10);
    await deleteTool(store, 'saw');
    await expect(createTool(store, MIXER)).resolves.toMatchObject({ status: 'available' });
  });

  test('Pro has no limit', async () => {
    entitlementState.setState({ isPro: true, expiresAt: null });
    const store = await openStoreWithTools(40);
    await expect(createTool(store, MIXER)).resolves.toMatchObject(MIXER);
  });

  test('all 40 tools stay usable after Pro lapses', async () => {
    entitlementState.setState({ isPro: true, expiresAt: 1 });
    const store = await openStoreWithTools(40);
    for (const { id } of selectRows(store.state.getState(), 'tools')) await startService(store, id);
    expect(getServiceRecords(store)).toHaveLength(40);
    await expect(createTool(store, MIXER)).rejects.toThrow(LimitReachedError);
  });
});
