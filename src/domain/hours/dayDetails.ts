import type { OrderAggregate } from '../../types/order';
import type { TimeEntry } from '../../types/timeEntry';
import { findOverlappingEntryIds } from '../entries/overlap';
import { compareEntries } from '../orders/orderAggregate';
import type { HoursDay } from './hoursBook';

export interface DayDetails {
  /** Sorted by `start`. */
  entries: TimeEntry[];
  overlappingIds: Set<string>;
}

/** `orders` is unfiltered, because an entry can overlap one that the filter hides. */
export function getDayDetails(orders: readonly OrderAggregate[], day: HoursDay): DayDetails {
  return {
    entries: [...day.entries].sort(compareEntries),
    overlappingIds: findOverlappingEntryIds(orders, day.entries),
  };
}
