import type { Operation, OrderAggregate, OrderRecords, WorkOrder } from '../../types/order';
import type { Failure, Result } from '../../types/result';
import type { Signature } from '../../types/signature';
import type { TimeEntry } from '../../types/timeEntry';
import type { TransferPayload } from '../../types/transfer';
import { indexById } from '../../utils/collections';
import { fail, succeed } from '../../utils/result';
import { calculateDurationMinutes } from '../duration';
import { assignPositions, findOperation } from '../orders/operations';
import { compareSignatures, findOrder, updateOrderFields } from '../orders/orderAggregate';
import { isOpenStatus } from '../orders/orderSorting';
import { requireProfile, type PlanContext } from '../plan';
import { formatMinutes } from '../time/durationText';
import type { Correction } from './corrections';
import { toImportedContent } from './importedEntry';
import { getSenderName, hasNewDoneAt, isFinishedBySender, isWorkResumed } from './importStatus';
import { mergeEntries, type EntryMerge } from './mergeEntries';

export interface TimesImport {
  kind: 'times';
  /** The order after the import. */
  aggregate: OrderAggregate;
  senderName: string;
  addedEntries: TimeEntry[];
  /** Entries of the payload whose id was known, corrected or deleted ones included. */
  presentEntryCount: number;
  corrections: Correction[];
  addedSignatures: Signature[];
  /** The order was `done`, `invoiced` or `archived`, and got new hours. */
  isReopened: boolean;
  /** The payload reports a new Mark done of the sender. */
  hasSenderFinished: boolean;
  /** That Mark done turned the order `done`. */
  isMarkedDone: boolean;
}

function refuseUnknownOrder(context: PlanContext, payload: TransferPayload): Failure {
  const { roundingMin } = requireProfile(context.data);
  const minutes = payload.entries
    .map((entry, index) => toImportedContent(entry, index, { ...context, roundingMin }))
    .reduce((sum, content) => sum + (content.ok ? calculateDurationMinutes(content.value) : 0), 0);
  const { number, title } = payload.order;
  return fail('timesForUnknownOrder', {
    params: { orderNumber: number, title, duration: formatMinutes(minutes) },
  });
}

/** Recreates the deleted operations that imported entries refer to. */
function restoreOperations(
  order: WorkOrder,
  entries: readonly TimeEntry[],
  payload: TransferPayload,
): Operation[] {
  const usedIds = new Set(entries.map(entry => entry.operationId));
  const missing = payload.operations.filter(
    ({ id }) => usedIds.has(id) && !findOperation(order, id),
  );
  return assignPositions([...order.operations, ...missing]);
}

function listAddedSignatures(stored: OrderRecords, payload: TransferPayload): Signature[] {
  const storedSignatures = indexById(stored.signatures);
  return (payload.signatures ?? [])
    .filter(({ id }) => !storedSignatures.has(id))
    .map(signature => ({ ...signature, isImported: true, sentAt: null }));
}

function applyMerge(stored: OrderAggregate, payload: TransferPayload, merge: EntryMerge) {
  const { order } = stored;
  const isResumed = isWorkResumed(order, merge);
  const status = isResumed ? 'in_progress' : order.status;
  const hasSenderFinished = hasNewDoneAt(order, payload);
  const isMarkedDone =
    hasSenderFinished &&
    (status === 'handed_out' || status === 'in_progress') &&
    isFinishedBySender(merge.entries, payload);
  const addedSignatures = listAddedSignatures(stored, payload);
  const signatures = [...stored.signatures, ...addedSignatures].sort(compareSignatures);
  const aggregate = updateOrderFields(
    { order, entries: merge.entries, signatures },
    {
      ...(isResumed && { completion: null, statusBeforeArchive: null }),
      ...(hasSenderFinished && { importedDoneAt: payload.doneAt }),
      status: isMarkedDone ? 'done' : status,
      operations: restoreOperations(order, merge.entries, payload),
      entryDeletions: [...order.entryDeletions, ...merge.addedDeletions],
    },
  );
  const isReopened = isResumed && !isOpenStatus(order.status);
  return { aggregate, addedSignatures, isReopened, hasSenderFinished, isMarkedDone };
}

export function importTimes(context: PlanContext, payload: TransferPayload): Result<TimesImport> {
  const stored = findOrder(context.data, payload.order.id);
  if (!stored) {
    return refuseUnknownOrder(context, payload);
  }
  const merge = mergeEntries(context, stored, payload);
  if (!merge.ok) {
    return merge;
  }
  const { addedEntries, corrections } = merge.value;
  return succeed({
    kind: 'times',
    senderName: getSenderName(payload),
    addedEntries,
    presentEntryCount: payload.entries.length - addedEntries.length,
    corrections,
    ...applyMerge(stored, payload, merge.value),
  });
}
