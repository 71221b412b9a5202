import type { WorkOrder } from '../../types/order';
import type { TimeEntry } from '../../types/timeEntry';
import type { TransferPayload } from '../../types/transfer';
import { indexById } from '../../utils/collections';
import { normalizeName } from '../../utils/text';
import { canRecordTime } from '../orders/orderStatus';
import type { EntryMerge } from './mergeEntries';

/** A correction on a `done` order does not resume the work, but a closed one needs a new invoice. */
export function isWorkResumed(
  order: WorkOrder,
  { addedEntries, corrections }: EntryMerge,
): boolean {
  const hasChangedFigures = corrections.some(
    ({ previousMinutes, nextMinutes, adjustment }) =>
      adjustment !== null || previousMinutes !== (nextMinutes ?? 0),
  );
  return addedEntries.length > 0 || (hasChangedFigures && !canRecordTime(order));
}

export function getSenderName({ senderName, entries, order }: TransferPayload): string {
  return senderName ?? entries[0]?.employeeName ?? order.assigneeName;
}

export function hasNewDoneAt(order: WorkOrder, { doneAt }: TransferPayload): boolean {
  return doneAt !== undefined && doneAt > (order.importedDoneAt ?? '');
}

/**
 * True when the sender's Mark done speaks for the whole order: nobody else has entries on it, and
 * no later mail has already shown that the sender went on working.
 */
export function isFinishedBySender(
  entries: readonly TimeEntry[],
  payload: TransferPayload,
): boolean {
  const senderNames = new Set(
    [getSenderName(payload), ...payload.entries.map(entry => entry.employeeName)].map(
      normalizeName,
    ),
  );
  const payloadEntries = indexById(payload.entries);
  const doneEpochMs = Date.parse(payload.doneAt ?? '');
  const isLaterWork = (entry: TimeEntry) =>
    entry.end !== null && !payloadEntries.has(entry.id) && Date.parse(entry.start) > doneEpochMs;
  return entries.every(
    entry => senderNames.has(normalizeName(entry.employeeName)) && !isLaterWork(entry),
  );
}
