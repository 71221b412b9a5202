import type { Services } from '../services/Services';
import type { AppData, DataChange } from '../types/appData';
import type { ErrorCode, Result } from '../types/result';
import { splitIntoBatches } from '../utils/collections';
import { fail, succeed } from '../utils/result';
import { decodeRecords } from './decodeRecords';
import {
  encodeChange,
  encodeRecord,
  findLimitError,
  listOrderRecords,
  listSingletonRecords,
  MAX_RECORDS_PER_WRITE,
  type EncodedRecord,
} from './encodeRecords';
import { decodeActivePrefix, encodeMetadata, INITIAL_PREFIX, METADATA_KEY } from './metadata';
import {
  listKeys,
  readRecords,
  removeInactiveKeys,
  removeKeys,
  toStorageKey,
  toStorageValues,
} from './prefixedStore';
import { getDamagedKey, isTombstone } from './recordKeys';
import type { ProgressHandler, Repository } from './Repository';

type RepositoryServices = Pick<Services, 'keyValueStore' | 'createId' | 'logger'>;

export function createRepository(services: RepositoryServices): Repository {
  const { keyValueStore: store, createId, logger } = services;
  let activePrefix: number | null = null;
  let damagedTextsByKey = new Map<string, string>();

  function requireActivePrefix(): number {
    if (activePrefix === null) {
      throw new Error('activePrefix is null; a write requires a successful load');
    }
    return activePrefix;
  }

  /** A failure is harmless: the keys are never read, and the next start removes them. */
  function logRemovalFailure(error: unknown) {
    logger.logError('Removing obsolete storage keys failed', error);
  }

  async function load(): Promise<Result<AppData>> {
    const metadata = await store.getMany([METADATA_KEY]);
    const prefix = decodeActivePrefix(metadata[METADATA_KEY] ?? null);
    if (!prefix.ok) {
      return prefix;
    }
    const { activeKeys, inactiveKeys } = await listKeys(store, prefix.value);
    const records = await readRecords(store, prefix.value, activeKeys);
    // `replaceAll` always writes a record, so the metadata is damaged and no key may be removed.
    if (records.length === 0 && prefix.value !== INITIAL_PREFIX) {
      throw new Error(`activePrefix ${prefix.value} has no records`);
    }
    const decoded = decodeRecords(records.filter(record => !isTombstone(record)));
    activePrefix = prefix.value;
    damagedTextsByKey = decoded.damagedTextsByKey;
    const deletedKeys = records.filter(isTombstone).map(([key]) => toStorageKey(prefix.value, key));
    await removeKeys(store, deletedKeys.concat(inactiveKeys)).catch(logRemovalFailure);
    return succeed(decoded.data);
  }

  async function save(data: AppData, change: DataChange): Promise<Result> {
    const prefix = requireActivePrefix();
    const records = encodeChange(data, change);
    const error = findLimitError(records);
    if (error) {
      return { ok: false, error };
    }
    const movedRecords = records.flatMap(([key]): EncodedRecord[] => {
      const damagedText = damagedTextsByKey.get(key);
      return damagedText === undefined ? [] : [[getDamagedKey(createId(), key), damagedText]];
    });
    if (records.length > 0) {
      const values = toStorageValues(prefix, [...records, ...movedRecords]);
      await store.setMany({ ...values, [METADATA_KEY]: encodeMetadata(prefix) });
    }
    records.forEach(([key]) => damagedTextsByKey.delete(key));
    return succeed(undefined);
  }

  /** Writes under an unused prefix. Until the metadata names it, the previous data is in force. */
  async function replaceAll(data: AppData, onProgress?: ProgressHandler): Promise<Result> {
    const nextPrefix = requireActivePrefix() + 1;
    await removeInactiveKeys(store, requireActivePrefix());
    const records = [...listSingletonRecords(data), ...data.orders.flatMap(listOrderRecords)];
    const batches = splitIntoBatches(records, MAX_RECORDS_PER_WRITE);
    for (const [index, batch] of batches.entries()) {
      const encodedBatch = batch.map(encodeRecord);
      const error = findLimitError(encodedBatch);
      if (error) {
        return { ok: false, error };
      }
      await store.setMany(toStorageValues(nextPrefix, encodedBatch));
      onProgress?.((index + 1) / batches.length);
    }
    for (const [index, { key, text }] of data.damagedRecords.entries()) {
      // A padded index keeps the records' order, because `load` sorts by key.
      const damagedKey = getDamagedKey(String(index).padStart(9, '0'), key);
      await store.setMany(toStorageValues(nextPrefix, [[damagedKey, text]]));
    }
    await store.setMany({ [METADATA_KEY]: encodeMetadata(nextPrefix) });
    activePrefix = nextPrefix;
    damagedTextsByKey = new Map();
    await removeInactiveKeys(store, nextPrefix).catch(logRemovalFailure);
    return succeed(undefined);
  }

  function toFailure(code: ErrorCode) {
    return (error: unknown) => {
      logger.logError(`A storage operation failed with ${code}`, error);
      return fail(code);
    };
  }

  return {
    load: () => load().catch(toFailure('storageUnreadable')),
    save: (data, change) => save(data, change).catch(toFailure('writeFailed')),
    replaceAll: (data, onProgress) => replaceAll(data, onProgress).catch(toFailure('writeFailed')),
  };
}
