import type { OrderAggregate } from '../../types/order';
import type { TimeEntry } from '../../types/timeEntry';
import { findOverlappingEntryIds } from './overlap';

/** About one screen of rows. */
const BATCH_SIZE = 10;

/**
 * Returns a function that tells whether `entries[index]` overlaps another entry in `orders`. It
 * checks a batch on first use, so that a long list pays only for the rows that it shows.
 */
export function createOverlapLookup(
  orders: readonly OrderAggregate[],
  entries: readonly TimeEntry[],
): (index: number) => boolean {
  const idsByBatchStart = new Map<number, Set<string>>();

  return index => {
    const batchStart = index - (index % BATCH_SIZE);
    const overlappingIds =
      idsByBatchStart.get(batchStart) ??
      findOverlappingEntryIds(orders, entries.slice(batchStart, batchStart + BATCH_SIZE));
    idsByBatchStart.set(batchStart, overlappingIds);
    const entry = entries[index];
    return entry !== undefined && overlappingIds.has(entry.id);
  };
}
