import { Platform } from 'react-native';

const MAX_ANDROID_VARIABLE_COUNT = 999;
const MAX_ANDROID_ROW_BYTES = 2 * 1024 * 1024;

const createState = () => ({
  databases: new Map<string, Map<string, string>>(),
  isFailing: false,
});

export const asyncStorageMock = {
  ...createState(),
  reset: (): unknown => Object.assign(asyncStorageMock, createState()),
};

function openDatabase(name: string, boundKeys: string[] = []): Map<string, string> {
  if (asyncStorageMock.isFailing) {
    throw new Error('disk I/O error');
  }
  if (Platform.OS === 'android' && boundKeys.length > MAX_ANDROID_VARIABLE_COUNT) {
    throw new Error('too many SQL variables');
  }
  const database = asyncStorageMock.databases.get(name) ?? new Map<string, string>();
  asyncStorageMock.databases.set(name, database);
  return database;
}

function readRow(value: string | undefined): string | null {
  if (Platform.OS === 'android' && Buffer.byteLength(value ?? '') > MAX_ANDROID_ROW_BYTES) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return value ?? null;
}

/** Replaces `@react-native-async-storage/async-storage`, without its legacy default export. */
export const asyncStorageModule = {
  createAsyncStorage: (name: string) => ({
    getAllKeys: async () => [...openDatabase(name).keys()],

    async getMany(keys: string[]) {
      const database = openDatabase(name, keys);
      return Object.fromEntries(keys.map(key => [key, readRow(database.get(key))]));
    },

    async setMany(values: Record<string, string>) {
      const database = openDatabase(name);
      Object.entries(values).forEach(([key, value]) => database.set(key, value));
    },

    async removeMany(keys: string[]) {
      const database = openDatabase(name, keys);
      keys.forEach(key => database.delete(key));
    },
  }),
};
