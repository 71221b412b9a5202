import type { AppData } from '../../types/appData';
import type { OrderAggregate, OrderRecords, OrderSummary, WorkOrder } from '../../types/order';
import type { Result } from '../../types/result';
import type { Signature } from '../../types/signature';
import type { IsoDate } from '../../types/time';
import type { TimeEntry } from '../../types/timeEntry';
import { compareStrings, insertSorted } from '../../utils/collections';
import { fail, succeed } from '../../utils/result';
import { calculateSpanMinutes } from '../duration';
import { isOwnEntry } from '../entries/entryState';
import { getLocalDate } from '../time/timestamps';
import { countUnsentNonEntryChanges } from '../transfer/unsentChanges';
import { sumPlannedMinutes } from './operations';

/** One indexed loop, which Hermes runs fastest, because this runs for every stored entry at start. */
function summarizeOrder(records: OrderRecords): OrderSummary {
  let recordedMinutes = 0;
  let uninvoicedMinutes = 0;
  let hasOwnEntries = false;
  let unsentMinutes = 0;
  let unsentEntryCount = 0;
  let lastTimestamp = '';
  let maxSpanMinutes = 0;
  const { entries } = records;
  for (let index = 0; index < entries.length; index += 1) {
    const entry = entries[index] as TimeEntry;
    recordedMinutes += entry.durationMin;
    if (entry.invoicedAt === null) {
      uninvoicedMinutes += entry.durationMin;
    }
    const isOwn = isOwnEntry(entry);
    hasOwnEntries ||= isOwn;
    if (isOwn && entry.sentAt === null) {
      unsentMinutes += entry.durationMin;
      unsentEntryCount += 1;
    }
    const endTimestamp = entry.end ?? entry.start;
    if (endTimestamp > lastTimestamp) {
      lastTimestamp = endTimestamp;
    }
    const spanMinutes =
      entry.manualMinutes === null
        ? entry.durationMin + entry.breakMin
        : calculateSpanMinutes(entry);
    if (spanMinutes > maxSpanMinutes) {
      maxSpanMinutes = spanMinutes;
    }
  }
  return {
    plannedMinutes: sumPlannedMinutes(records.order.operations),
    recordedMinutes,
    uninvoicedMinutes,
    hasOwnEntries,
    unsentMinutes,
    unsentEntryCount,
    unsentChangeCount: unsentEntryCount + countUnsentNonEntryChanges(records),
    lastEntryDate: lastTimestamp === '' ? null : getLocalDate(lastTimestamp),
    maxSpanMinutes,
  };
}

/** `records.entries` must be sorted by `compareEntries`. */
export function createOrderAggregate(records: OrderRecords): OrderAggregate {
  const { order, entries, signatures } = records;
  return { order, entries, signatures, summary: summarizeOrder(records) };
}

export function updateOrderFields(
  records: OrderRecords,
  fields: Partial<WorkOrder>,
): OrderAggregate {
  return createOrderAggregate({ ...records, order: { ...records.order, ...fields } });
}

export function compareEntries(left: TimeEntry, right: TimeEntry): number {
  return compareStrings(left.start, right.start) || compareStrings(left.id, right.id);
}

export function compareSignatures(left: Signature, right: Signature): number {
  return compareStrings(left.signedAt, right.signedAt) || compareStrings(left.id, right.id);
}

/** Returns `entries` with `entry` added, or replacing the entry with its id, in sort order. */
export function upsertEntry(entries: readonly TimeEntry[], entry: TimeEntry): TimeEntry[] {
  const otherEntries = entries.filter(({ id }) => id !== entry.id);
  return insertSorted(otherEntries, entry, compareEntries);
}

/** Returns the orders with an entry that ends on or after `date`. It runs several times per save. */
export function listOrdersActiveSince(orders: readonly OrderAggregate[], date: IsoDate) {
  const activeOrders: OrderAggregate[] = [];
  for (let index = 0; index < orders.length; index += 1) {
    const aggregate = orders[index] as OrderAggregate;
    if ((aggregate.summary.lastEntryDate ?? '') >= date) {
      activeOrders.push(aggregate);
    }
  }
  return activeOrders;
}

export function findOrder(
  { orders }: Pick<AppData, 'orders'>,
  orderId: string,
): OrderAggregate | undefined {
  return orders.find(({ order }) => order.id === orderId);
}

export function getOrder(data: AppData, orderId: string): Result<OrderAggregate> {
  const aggregate = findOrder(data, orderId);
  return aggregate ? succeed(aggregate) : fail('orderNotFound');
}
