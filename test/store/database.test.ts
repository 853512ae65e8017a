import 'fake-indexeddb/auto';

import * as sqlite from '@/device/database';
import * as indexedDb from '@/device/database/index.web';
import { createRandomId } from '@/device/randomId';
import { migrateStore } from '@/store/migrations';

const RECORDS = [
  { table: 'lines', id: 'a', parentId: 'one', dirty: true, json: '{"text":"ż \\" 😀"}' },
  { table: 'lines', id: 'b', parentId: 'two', dirty: false, json: '2' },
  { table: 'lines', id: 'c', parentId: 'two', dirty: true, json: 'null' },
  { table: 'jobs', id: 'a', parentId: null, dirty: true, json: '{}' },
];

describe.each([
  ['SQLite', sqlite],
  ['IndexedDB', indexedDb],
])('%s', (_name, adapter) => {
  let database;
  const runRead = (work) => database.runTransaction('readonly', work);
  const runWrite = (work) => database.runTransaction('readwrite', work);

  beforeEach(async () => {
    database = await adapter.openDatabase(createRandomId(), () => {});
    await runWrite((records) => records.putRecords(RECORDS));
  });
  afterEach(() => database.close());

  test('gets records by id and omits missing ids', async () => {
    expect(await runRead((records) => records.getRecords('lines', ['a', 'z']))).toEqual([
      RECORDS[0],
    ]);
  });

  test('lists the children of one parent', async () => {
    expect(await runRead((records) => records.listChildren('lines', 'two'))).toEqual(
      RECORDS.slice(1, 3),
    );
  });

  test('lists dirty records by parent, up to a limit', async () => {
    const sibling = { ...RECORDS[0], id: 'd' };
    await runWrite((records) => records.putRecords([sibling]));
    expect(await runRead((records) => records.listDirty('lines', 2))).toEqual([
      RECORDS[0],
      sibling,
    ]);
  });

  test('counts the dirty records of one table', async () => {
    expect(await runRead((records) => records.countDirty('lines'))).toBe(2);
  });

  test('rolls back when the work throws', async () => {
    const transaction = runWrite(async (records) => {
      await records.deleteRecord({ table: 'jobs', id: 'a' });
      throw new Error('interrupted');
    });
    await expect(transaction).rejects.toThrow('interrupted');
    expect(await runRead((records) => records.listTable('jobs'))).toEqual([RECORDS[3]]);
  });

  test('runs only the migrations that the store has not had', async () => {
    const migrations = [jest.fn(), jest.fn()];
    await runWrite((records) => migrateStore(records, migrations.slice(0, 1)));
    await runWrite((records) => migrateStore(records, migrations));
    await runWrite((records) => migrateStore(records, migrations));
    expect(migrations.map((migration) => migration.mock.calls.length)).toEqual([0, 1]);
  });

  test('rejects a store in a newer format', async () => {
    await runWrite((records) => migrateStore(records, [jest.fn()]));
    await expect(runWrite((records) => migrateStore(records, []))).rejects.toThrow(
      'newer Chalkbid',
    );
  });
});
