import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../KeyValueStore';

/** Names the database file on the phone. Under another name, the stored data would not be found. */
const DATABASE_NAME = 'craftslip';

export const keyValueStore: KeyValueStore = createAsyncStorage(DATABASE_NAME);
