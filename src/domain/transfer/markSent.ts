import type { OrderAggregate } from '../../types/order';
import type { UtcTimestamp } from '../../types/time';
import type { TimeEntry } from '../../types/timeEntry';
import type { TransferEntry, TransferPayload } from '../../types/transfer';
import { indexById } from '../../utils/collections';
import { findOrder, updateOrderFields } from '../orders/orderAggregate';
import { planChange, type Plan, type PlanContext } from '../plan';
import { toUtcTimestamp } from '../time/timestamps';

/** An entry that was edited after the payload was built stays unsent, now as a correction. */
function markEntrySent(
  entry: TimeEntry,
  sentEntry: TransferEntry | undefined,
  sentAt: UtcTimestamp,
): TimeEntry {
  if (!sentEntry || entry.sentAt !== null) {
    return entry;
  }
  const isSentRevision = entry.revision === (sentEntry.revision ?? 0);
  return { ...entry, wasSent: true, sentAt: isSentRevision ? sentAt : null };
}

function markPayloadSent(
  { order, entries, signatures }: OrderAggregate,
  payload: TransferPayload,
  sentAt: UtcTimestamp,
): OrderAggregate {
  const sentEntries = indexById(payload.entries);
  const sentSignatures = indexById(payload.signatures ?? []);
  const sentDeletionIds = new Set(payload.deletedEntryIds);
  const markChangeSent = <Change extends { sentAt: UtcTimestamp | null }>(
    change: Change,
    isInPayload: boolean,
  ) => (isInPayload && change.sentAt === null ? { ...change, sentAt } : change);
  return updateOrderFields(
    {
      order,
      entries: entries.map(entry => markEntrySent(entry, sentEntries.get(entry.id), sentAt)),
      signatures: signatures.map(signature =>
        markChangeSent(signature, sentSignatures.has(signature.id)),
      ),
    },
    {
      entryDeletions: order.entryDeletions.map(deletion =>
        markChangeSent(deletion, sentDeletionIds.has(deletion.entryId)),
      ),
      completion:
        order.completion &&
        markChangeSent(order.completion, order.completion.doneAt === payload.doneAt),
    },
  );
}

/** Marks exactly the changes in `payloads` as sent. */
export function planMarkSent(
  { data, epochMs }: PlanContext,
  payloads: readonly TransferPayload[],
): Plan {
  const savedOrders = payloads.flatMap(payload => {
    const aggregate = findOrder(data, payload.order.id);
    return aggregate ? [markPayloadSent(aggregate, payload, toUtcTimestamp(epochMs))] : [];
  });
  return planChange({ savedOrders });
}
