import { openDB } from 'idb';

async function encodeEntry(key, value) {
  if (!(value instanceof Blob)) return { key, value };
  const base64 = Buffer.from(await value.arrayBuffer()).toString('base64');
  return { key, blob: { type: value.type, base64 } };
}

async function exportObjectStore(database, name) {
  const { store } = database.transaction(name);
  const indexes = [...store.indexNames].map((indexName) => [
    indexName,
    store.index(indexName).keyPath,
  ]);
  const [keys, values] = await Promise.all([store.getAllKeys(), store.getAll()]);
  const entries = await Promise.all(keys.map((key, index) => encodeEntry(key, values[index])));
  return { name, indexes, entries };
}

export async function exportDatabase(name) {
  const database = await openDB(name);
  const objectStores = await Promise.all(
    [...database.objectStoreNames].map((storeName) => exportObjectStore(database, storeName)),
  );
  database.close();
  return { name, version: database.version, objectStores };
}

/** Uses only globals, so that it also runs in a page. */
export function importDatabase({ name, version, objectStores }) {
  const decodeBlob = ({ type, base64 }) =>
    new Blob([Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))], { type });

  return new Promise((resolve, reject) => {
    const request = indexedDB.open(name, version);
    request.onupgradeneeded = () => {
      for (const { name: storeName, indexes, entries } of objectStores) {
        const store = request.result.createObjectStore(storeName);
        for (const [indexName, keyPath] of indexes) store.createIndex(indexName, keyPath);
        for (const { key, value, blob } of entries) store.put(blob ? decodeBlob(blob) : value, key);
      }
    };
    request.onerror = () => reject(request.error);
    request.onsuccess = () => resolve(request.result.close());
  });
}
