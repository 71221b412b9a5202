import { MAX_KEYS_PER_CALL, type KeyValueStore } from '../../src/services/KeyValueStore';
import { countUtf8Bytes } from '../../src/utils/text';
import { createFailureSwitch } from './createFailureSwitch';

const MAX_VALUE_BYTES = 1024 * 1024;

/** Enforces Android's limits. A call that rejects changes nothing. */
export interface FakeKeyValueStore extends KeyValueStore {
  values: Map<string, string>;
  /** Rejects one `setMany` or `removeMany`, after `successCount` of them have succeeded. */
  failNextWrite(successCount?: number): void;
  setWritesFailing(isFailing: boolean): void;
  setReadsFailing(isFailing: boolean): void;
  areWritesFailing(): boolean;
  areReadsFailing(): boolean;
}

function assertKeyCount(keyCount: number): void {
  if (keyCount > MAX_KEYS_PER_CALL) {
    throw new Error(`keyCount ${keyCount} exceeds the limit of ${MAX_KEYS_PER_CALL} per call`);
  }
}

function assertValueSize(key: string, value: string): void {
  const byteCount = countUtf8Bytes(value);
  if (byteCount > MAX_VALUE_BYTES) {
    throw new Error(
      `Value of key "${key}" has ${byteCount} bytes; the limit is ${MAX_VALUE_BYTES}`,
    );
  }
}

export function createFakeKeyValueStore(
  initialValues: Record<string, string> | ReadonlyMap<string, string> = {},
): FakeKeyValueStore {
  const values = new Map<string, string>(
    initialValues instanceof Map ? initialValues : Object.entries(initialValues),
  );
  const reads = createFailureSwitch('a storage read');
  const writes = createFailureSwitch('a storage write');
  let writeCount = 0;
  let failingWriteNumber: number | null = null;

  function beginWrite(keyCount: number): void {
    writeCount += 1;
    if (writeCount === failingWriteNumber) {
      throw new Error(`Simulated failure of storage write ${writeCount}`);
    }
    writes.throwIfFailing();
    assertKeyCount(keyCount);
  }

  return {
    values,
    async getAllKeys() {
      reads.throwIfFailing();
      return [...values.keys()];
    },
    async getMany(keys) {
      reads.throwIfFailing();
      assertKeyCount(keys.length);
      return Object.fromEntries(keys.map(key => [key, values.get(key) ?? null]));
    },
    async setMany(newValues) {
      const pairs = Object.entries(newValues);
      beginWrite(pairs.length);
      pairs.forEach(([key, value]) => assertValueSize(key, value));
      pairs.forEach(([key, value]) => values.set(key, value));
    },
    async removeMany(keys) {
      beginWrite(keys.length);
      keys.forEach(key => values.delete(key));
    },
    failNextWrite(successCount = 0) {
      failingWriteNumber = writeCount + successCount + 1;
    },
    setWritesFailing: writes.setFailing,
    setReadsFailing: reads.setFailing,
    areWritesFailing: writes.isFailing,
    areReadsFailing: reads.isFailing,
  };
}
