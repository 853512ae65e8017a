import { openDatabase } from '@/device/database';
import { encodeRecord } from '@/device/database/index.web';
import { TABLE_NAMES } from '@/models/tables';
import { LOCAL_VALUES_TABLE, SUMMARIES_TABLE } from '@/store/tableLayout';
import { openTestStore } from '@/test/support/testStore';

import { startAsGuest } from './actions';

async function exportRecords(store) {
  const database = await openDatabase(`chalkbid-${store.id}`, () => {});
  const tables = [...TABLE_NAMES, SUMMARIES_TABLE, LOCAL_VALUES_TABLE];
  const recordsByTable = await database.runTransaction('readonly', (records) =>
    Promise.all(tables.map((table) => records.listTable(table))),
  );
  return recordsByTable
    .flat()
    .map((record) => [`${record.table}/${record.id}`, encodeRecord(record)]);
}

function importRecordsInPage(recordsJson) {
  return new Promise((resolve) => {
    indexedDB.open('chalkbid-guest').onsuccess = ({ target }) => {
      const transaction = target.result.transaction('records', 'readwrite');
      const objectStore = transaction.objectStore('records');
      for (const [key, value] of JSON.parse(recordsJson)) objectStore.put(value, key);
      transaction.oncomplete = () => resolve();
    };
  });
}

/** Opens the app as a guest whose store holds what `seed(transaction)` wrote, and returns its result. */
export async function startWithData(page, seed, getPath = () => '/') {
  const store = await openTestStore();
  const result = await store.commit(seed);
  await startAsGuest(page);
  await page.evaluate(importRecordsInPage, JSON.stringify(await exportRecords(store)));
  await page.goto(getPath(result));
  return result;
}
