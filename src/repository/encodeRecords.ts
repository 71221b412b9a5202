import { MAX_STORED_VALUE_BYTES } from '../constants/limits';
import { findOrder } from '../domain/orders/orderAggregate';
import type { AppData, DataChange } from '../types/appData';
import type { OrderRecords } from '../types/order';
import type { AppError } from '../types/result';
import { groupSortedBy } from '../utils/collections';
import { exceedsByteCount } from '../utils/text';
import { toEntryRows } from './entryRows';
import {
  getEntriesKey,
  getOrderKey,
  getSignatureKey,
  isEntriesKey,
  PROFILE_KEY,
  REMINDERS_KEY,
  TIMER_KEY,
} from './recordKeys';

/** Half of what one call can hold, which leaves room for the metadata and moved damaged records. */
export const MAX_RECORDS_PER_WRITE = 440;

/** A record key and its value. `null` deletes the record. */
export type StoredRecord = readonly [key: string, value: unknown];

export type EncodedRecord = readonly [key: string, text: string];

export function listOrderRecords({ order, entries, signatures }: OrderRecords): StoredRecord[] {
  const entriesByMonth = groupSortedBy(entries, entry => entry.start.slice(0, 7));
  return [
    [getOrderKey(order.id), order],
    ...Array.from(entriesByMonth, ([month, monthEntries]): StoredRecord => {
      return [getEntriesKey(order.id, month), monthEntries];
    }),
    ...signatures.map((signature): StoredRecord => [
      getSignatureKey(order.id, signature.id),
      signature,
    ]),
  ];
}

/** Records are immutable, so an unchanged one is the same object. */
function isSameValue(left: unknown, right: unknown): boolean {
  if (Array.isArray(left) && Array.isArray(right)) {
    return left.length === right.length && left.every((item, index) => item === right[index]);
  }
  return left === right;
}

function listChangedOrderRecords(previous?: OrderRecords, next?: OrderRecords): StoredRecord[] {
  const previousValues = new Map(previous && listOrderRecords(previous));
  const nextValues = new Map(next && listOrderRecords(next));
  const removedKeys = [...previousValues.keys()].filter(key => !nextValues.has(key));
  return [
    ...[...nextValues].filter(([key, value]) => !isSameValue(previousValues.get(key), value)),
    ...removedKeys.map((key): StoredRecord => [key, null]),
  ];
}

export function listSingletonRecords(
  values: Partial<Pick<AppData, 'profile' | 'timer' | 'reminders'>>,
): StoredRecord[] {
  const records: StoredRecord[] = [
    [PROFILE_KEY, values.profile],
    [TIMER_KEY, values.timer],
    [REMINDERS_KEY, values.reminders],
  ];
  return records.filter(([, value]) => value !== undefined);
}

export function encodeRecord([key, value]: StoredRecord): EncodedRecord {
  const hasEntries = isEntriesKey(key) && Array.isArray(value);
  return [key, JSON.stringify(hasEntries ? toEntryRows(value) : value)];
}

/** Returns only the records that `change` makes different from `data`. */
export function encodeChange(data: AppData, change: DataChange): EncodedRecord[] {
  const { savedOrders = [], deletedOrderIds = [] } = change;
  return [
    ...listSingletonRecords(change),
    ...savedOrders.flatMap(next => listChangedOrderRecords(findOrder(data, next.order.id), next)),
    ...deletedOrderIds.flatMap(orderId => listChangedOrderRecords(findOrder(data, orderId))),
  ].map(encodeRecord);
}

/** Returns the limit that `records` exceed as one write, or `null`. */
export function findLimitError(records: readonly EncodedRecord[]): AppError | null {
  if (records.length > MAX_RECORDS_PER_WRITE) {
    return { code: 'tooManyStoredValues' };
  }
  const hasLargeValue = records.some(([, text]) => exceedsByteCount(text, MAX_STORED_VALUE_BYTES));
  return hasLargeValue ? { code: 'storedValueTooLarge' } : null;
}

/** Returns the limit that storing `change` would exceed, or `null`. */
export function findStorageError(data: AppData, change: DataChange): AppError | null {
  return findLimitError(encodeChange(data, change));
}
