import type { HoursFilter } from '../../types/hours';
import type { OrderAggregate, WorkOrder } from '../../types/order';
import type { DateRange } from '../../types/time';
import type { TimeEntry } from '../../types/timeEntry';
import { compareStrings } from '../../utils/collections';
import { normalizeName } from '../../utils/text';
import { addDays } from '../time/calendar';

export const ALL_HOURS_FILTER: HoursFilter = {
  range: null,
  employeeName: null,
  orderId: null,
  isUninvoicedOnly: false,
};

/** An order with those of its entries that a filter selects, sorted by `start`. */
export interface OrderEntries {
  order: WorkOrder;
  entries: readonly TimeEntry[];
}

function keepEntries(
  groups: readonly OrderEntries[],
  isMatch: (entry: TimeEntry) => boolean,
): OrderEntries[] {
  return groups.map(({ order, entries }) => ({ order, entries: entries.filter(isMatch) }));
}

/** Compares timestamps as text, and reads no entries of an order that lies outside `range`. */
function keepEntriesInRange(orders: readonly OrderAggregate[], range: DateRange): OrderEntries[] {
  const lowerBound = range.firstDate;
  const upperBound = addDays(range.lastDate, 1);
  const candidates = orders.filter(
    ({ summary, entries }) =>
      (summary.lastEntryDate ?? '') >= lowerBound && (entries[0]?.start ?? '') < upperBound,
  );
  return keepEntries(candidates, ({ start }) => start >= lowerBound && start < upperBound);
}

/** Normalises each spelling once, because a few spellings recur in thousands of entries. */
function createEmployeeMatcher(employeeName: string): (entry: TimeEntry) => boolean {
  const expectedName = normalizeName(employeeName);
  const matchesBySpelling = new Map<string, boolean>();
  return ({ employeeName: spelling }) => {
    let isMatch = matchesBySpelling.get(spelling);
    if (isMatch === undefined) {
      isMatch = normalizeName(spelling) === expectedName;
      matchesBySpelling.set(spelling, isMatch);
    }
    return isMatch;
  };
}

/** Omits orders that have no matching entry. */
export function filterEntries(
  orders: readonly OrderAggregate[],
  { range, employeeName, orderId, isUninvoicedOnly }: HoursFilter,
): OrderEntries[] {
  const candidates = orderId === null ? orders : orders.filter(({ order }) => order.id === orderId);
  let groups: readonly OrderEntries[] = range ? keepEntriesInRange(candidates, range) : candidates;
  if (isUninvoicedOnly) {
    groups = keepEntries(groups, entry => entry.invoicedAt === null);
  }
  if (employeeName !== null) {
    groups = keepEntries(groups, createEmployeeMatcher(employeeName));
  }
  return groups.filter(({ entries }) => entries.length > 0);
}

/** Returns the orders that have entries, the one last worked on first. */
export function listOrdersByLastEntry(orders: readonly OrderAggregate[]): OrderAggregate[] {
  return orders
    .filter(({ entries }) => entries.length > 0)
    .sort((left, right) =>
      compareStrings(right.summary.lastEntryDate ?? '', left.summary.lastEntryDate ?? ''),
    );
}
