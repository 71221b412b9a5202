import type { AppData } from '../../types/appData';
import type { OrderAggregate } from '../../types/order';
import type { AppError } from '../../types/result';
import type { LocalTimestamp } from '../../types/time';
import type { TimeEntry } from '../../types/timeEntry';
import { findBoundaryIndex, groupBy } from '../../utils/collections';
import { normalizeName } from '../../utils/text';
import { getOperationName } from '../orders/operations';
import { findOrder, listOrdersActiveSince } from '../orders/orderAggregate';
import { addDays, MS_PER_DAY, MS_PER_MINUTE } from '../time/calendar';
import { getLocalDate, getLocalTime, toEpochMinutes } from '../time/timestamps';

/** UTC offsets differ by up to 26 hours, so one instant can be written on dates this far apart. */
const DATE_MARGIN_DAYS = 2;

interface WorkInterval {
  /** The id of the entry, which does not overlap itself. */
  id: string;
  employeeName: string;
  start: LocalTimestamp;
  end: LocalTimestamp;
}

type IntervalEntry = TimeEntry & WorkInterval;

function hasCurrentInterval(entry: TimeEntry): entry is IntervalEntry {
  return entry.end !== null && !entry.hasAdjustments;
}

/** Narrows by comparing text, so that only the few remaining timestamps are parsed. */
function listEntriesNear(
  orders: readonly OrderAggregate[],
  start: LocalTimestamp,
  end: LocalTimestamp,
): IntervalEntry[] {
  const lowerBound = addDays(getLocalDate(start), -DATE_MARGIN_DAYS);
  const upperBound = addDays(getLocalDate(end), DATE_MARGIN_DAYS + 1);
  const activeOrders = listOrdersActiveSince(orders, lowerBound);
  const maxSpanMinutes = activeOrders.reduce(
    (max, { summary }) => Math.max(max, summary.maxSpanMinutes),
    0,
  );
  const earliestStart = addDays(
    lowerBound,
    -Math.ceil((maxSpanMinutes * MS_PER_MINUTE) / MS_PER_DAY),
  );
  return activeOrders
    .flatMap(({ entries }) =>
      entries.slice(
        findBoundaryIndex(entries, entry => entry.start >= earliestStart),
        findBoundaryIndex(entries, entry => entry.start >= upperBound),
      ),
    )
    .filter(
      (entry): entry is IntervalEntry => hasCurrentInterval(entry) && entry.end >= lowerBound,
    );
}

function toMinuteInterval({ id, start, end }: WorkInterval) {
  return { id, startMinute: toEpochMinutes(start), endMinute: toEpochMinutes(end) };
}

export function findOverlappingEntry(
  orders: readonly OrderAggregate[],
  interval: WorkInterval,
): IntervalEntry | undefined {
  const { startMinute, endMinute } = toMinuteInterval(interval);
  const name = normalizeName(interval.employeeName);
  return listEntriesNear(orders, interval.start, interval.end).find(
    entry =>
      entry.id !== interval.id &&
      toEpochMinutes(entry.start) < endMinute &&
      toEpochMinutes(entry.end) > startMinute &&
      normalizeName(entry.employeeName) === name,
  );
}

function overlapsTimer({ timer }: AppData, interval: WorkInterval, epochMs: number): boolean {
  if (timer === null || timer.entryId === interval.id) {
    return false;
  }
  const { startMinute, endMinute } = toMinuteInterval(interval);
  // A running timer also occupies the current minute.
  const timerEndMinute = timer.pausedAt
    ? toEpochMinutes(timer.pausedAt)
    : Math.floor(epochMs / MS_PER_MINUTE) + 1;
  return (
    normalizeName(timer.employeeName) === normalizeName(interval.employeeName) &&
    toEpochMinutes(timer.start) < endMinute &&
    timerEndMinute > startMinute
  );
}

/** Returns an error that names the entry or timer which `interval` overlaps, or `null`. */
export function findOverlapError(
  data: AppData,
  interval: WorkInterval,
  epochMs: number,
): AppError | null {
  const entry = findOverlappingEntry(data.orders, interval);
  const other = entry ?? (overlapsTimer(data, interval, epochMs) ? data.timer : null);
  const order = other && findOrder(data, other.orderId)?.order;
  if (!other || !order) {
    return null;
  }
  const params = {
    operation: getOperationName(order, other.operationId),
    orderNumber: order.number,
    start: getLocalTime(other.start),
    ...(entry && { end: getLocalTime(entry.end) }),
  };
  return { code: entry ? 'entryOverlaps' : 'entryOverlapsTimer', field: 'start', params };
}

/** Sweeps one employee's intervals in the order of their starts. */
function listOverlappingIds(intervals: readonly WorkInterval[]): string[] {
  const sorted = intervals
    .map(toMinuteInterval)
    .sort((left, right) => left.startMinute - right.startMinute);
  let latestEndMinute = -Infinity;
  return sorted
    .filter(({ startMinute, endMinute }, index) => {
      const overlapsEarlier = startMinute < latestEndMinute;
      const overlapsNext = endMinute > (sorted[index + 1]?.startMinute ?? Infinity);
      latestEndMinute = Math.max(latestEndMinute, endMinute);
      return overlapsEarlier || overlapsNext;
    })
    .map(({ id }) => id);
}

/** Returns the ids of those `entries` that overlap another entry of their employee in `orders`. */
export function findOverlappingEntryIds(
  orders: readonly OrderAggregate[],
  entries: readonly TimeEntry[],
): Set<string> {
  const intervals = entries.filter(hasCurrentInterval);
  if (intervals.length === 0) {
    return new Set();
  }
  const firstStart = intervals.map(({ start }) => start).reduce((a, b) => (a < b ? a : b));
  const lastEnd = intervals.map(({ end }) => end).reduce((a, b) => (a > b ? a : b));
  const entriesBySpelling = groupBy(
    listEntriesNear(orders, firstStart, lastEnd),
    entry => entry.employeeName,
  );
  const spellingsByName = groupBy([...entriesBySpelling.keys()], normalizeName);
  const names = new Set(intervals.map(entry => normalizeName(entry.employeeName)));
  const overlappingIds = new Set(
    [...names].flatMap(name =>
      listOverlappingIds(
        (spellingsByName.get(name) ?? []).flatMap(
          spelling => entriesBySpelling.get(spelling) ?? [],
        ),
      ),
    ),
  );
  return new Set(intervals.map(({ id }) => id).filter(id => overlappingIds.has(id)));
}
