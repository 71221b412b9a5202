import { createFakeKeyValueStore, type FakeKeyValueStore } from '../fakes/createFakeKeyValueStore';

const OBJECT_STORE_NAME = 'values';

export interface PersistentStorage extends FakeKeyValueStore {
  replaceValues(values: Record<string, string>): Promise<void>;
}

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function openDatabase(databaseName: string): Promise<IDBDatabase> {
  const request = indexedDB.open(databaseName);
  request.onupgradeneeded = () => request.result.createObjectStore(OBJECT_STORE_NAME);
  return waitForResult(request);
}

async function readValues(database: IDBDatabase): Promise<Map<string, string>> {
  const objectStore = database.transaction(OBJECT_STORE_NAME).objectStore(OBJECT_STORE_NAME);
  const [keys, values] = await Promise.all([
    waitForResult(objectStore.getAllKeys()),
    waitForResult(objectStore.getAll()),
  ]);
  return new Map(keys.map((key, index) => [String(key), values[index]]));
}

/** The fake storage, with a copy in IndexedDB. Years of entries exceed localStorage's quota. */
export async function openPersistentStorage(databaseName: string): Promise<PersistentStorage> {
  const database = await openDatabase(databaseName);
  const memory = createFakeKeyValueStore(await readValues(database));

  function persistKeys(keys: string[]): Promise<void> {
    const transaction = database.transaction(OBJECT_STORE_NAME, 'readwrite');
    const objectStore = transaction.objectStore(OBJECT_STORE_NAME);
    keys.forEach(key =>
      memory.values.has(key)
        ? objectStore.put(memory.values.get(key), key)
        : objectStore.delete(key),
    );
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve();
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    ...memory,
    async setMany(values) {
      await memory.setMany(values);
      await persistKeys(Object.keys(values));
    },
    async removeMany(keys) {
      await memory.removeMany(keys);
      await persistKeys(keys);
    },
    replaceValues(values) {
      const previousKeys = [...memory.values.keys()];
      memory.values.clear();
      Object.entries(values).forEach(([key, value]) => memory.values.set(key, value));
      return persistKeys([...previousKeys, ...memory.values.keys()]);
    },
  };
}
