import type { OrderAggregate, WorkOrder } from '../../types/order';
import type { IsoDate } from '../../types/time';
import type { TimeEntry } from '../../types/timeEntry';
import { findBoundaryIndex, sumBy } from '../../utils/collections';
import { isOwnEntry, sumDurationMinutes } from '../entries/entryState';
import { listOrdersActiveSince } from '../orders/orderAggregate';
import { listOpenOrders, listOrdersWithStatus } from '../orders/orderSorting';
import { getWeekRange } from '../time/calendar';
import { getLocalDate } from '../time/timestamps';

export function summarizeReadyToInvoice(orders: readonly OrderAggregate[]) {
  const doneOrders = listOrdersWithStatus(orders, 'done');
  return {
    orderCount: doneOrders.length,
    minutes: sumBy(doneOrders, ({ summary }) => summary.uninvoicedMinutes),
  };
}

export function countUnsent(orders: readonly OrderAggregate[]) {
  const summaries = orders
    .filter(({ summary }) => summary.unsentChangeCount > 0)
    .map(({ summary }) => summary);
  return {
    entryCount: sumBy(summaries, summary => summary.unsentEntryCount),
    changeCount: sumBy(summaries, summary => summary.unsentChangeCount),
  };
}

/** Sums the entries that this device recorded on `today` and in its ISO week. */
export function sumOwnMinutes(orders: readonly OrderAggregate[], today: IsoDate) {
  const { firstDate, lastDate } = getWeekRange(today);
  const weekEntries = listOrdersActiveSince(orders, firstDate)
    .flatMap(({ entries }) =>
      entries.slice(findBoundaryIndex(entries, entry => entry.start >= firstDate)),
    )
    .filter(entry => isOwnEntry(entry) && getLocalDate(entry.start) <= lastDate);
  return {
    todayMinutes: sumDurationMinutes(weekEntries.filter(({ start }) => start.startsWith(today))),
    weekMinutes: sumDurationMinutes(weekEntries),
  };
}

interface LastWork {
  order: WorkOrder;
  entry: TimeEntry;
}

function findLastOwnEntry(entries: readonly TimeEntry[], employeeName: string) {
  for (let index = entries.length - 1; index >= 0; index -= 1) {
    const entry = entries[index];
    if (entry?.employeeName === employeeName && isOwnEntry(entry)) {
      return entry;
    }
  }
  return undefined;
}

/** Returns the user's latest entry on an order in progress, whose operation Continue starts. */
export function findLastWork(
  orders: readonly OrderAggregate[],
  displayName: string,
): LastWork | undefined {
  let lastWork: LastWork | undefined;
  listOpenOrders(orders).forEach(({ order, entries, summary }) => {
    const isCandidate = summary.hasOwnEntries && order.status === 'in_progress';
    const entry = isCandidate && findLastOwnEntry(entries, displayName);
    if (entry && entry.start > (lastWork?.entry.start ?? '')) {
      lastWork = { order, entry };
    }
  });
  return lastWork;
}
