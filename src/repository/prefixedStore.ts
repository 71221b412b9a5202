import { MAX_KEYS_PER_CALL, type KeyValueStore } from '../services/KeyValueStore';
import { splitIntoBatches } from '../utils/collections';
import type { EncodedRecord } from './encodeRecords';
import { METADATA_KEY } from './metadata';

export function toStorageKey(prefix: number, recordKey: string): string {
  return `${prefix}/${recordKey}`;
}

export function toStorageValues(
  prefix: number,
  records: readonly EncodedRecord[],
): Record<string, string> {
  return Object.fromEntries(records.map(([key, text]) => [toStorageKey(prefix, key), text]));
}

/** The inactive keys are what a finished or interrupted `replaceAll` left under other prefixes. */
export async function listKeys(store: KeyValueStore, prefix: number) {
  const keyStart = toStorageKey(prefix, '');
  const activeKeys: string[] = [];
  const inactiveKeys: string[] = [];
  (await store.getAllKeys()).forEach(key => {
    if (key.startsWith(keyStart)) {
      activeKeys.push(key);
    } else if (key !== METADATA_KEY) {
      inactiveKeys.push(key);
    }
  });
  return { activeKeys, inactiveKeys };
}

export async function readRecords(
  store: KeyValueStore,
  prefix: number,
  keys: readonly string[],
): Promise<EncodedRecord[]> {
  const keyStart = toStorageKey(prefix, '');
  const records: EncodedRecord[] = [];
  for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) {
    const values = await store.getMany(batch);
    batch.forEach(key => {
      const text = values[key];
      if (typeof text !== 'string') {
        throw new Error(`getMany returned no value for the existing key ${key}`);
      }
      records.push([key.slice(keyStart.length), text]);
    });
  }
  return records;
}

export async function removeKeys(store: KeyValueStore, keys: readonly string[]): Promise<void> {
  for (const batch of splitIntoBatches(keys, MAX_KEYS_PER_CALL)) {
    await store.removeMany(batch);
  }
}

export async function removeInactiveKeys(store: KeyValueStore, prefix: number): Promise<void> {
  await removeKeys(store, (await listKeys(store, prefix)).inactiveKeys);
}
