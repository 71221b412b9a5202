import * as v from 'valibot';
import type { OrderRecords, WorkOrder } from '../../../types/order';
import type { TimeEntry } from '../../../types/timeEntry';
import { assignPositions, findOperation } from '../../orders/operations';
import { createRecoveredOrder } from '../../orders/recoveredOrder';
import { idSchema } from '../../validation/schemas';
import { findEntryError } from '../findOrderError';
import { createDuplicateIdCheck, findListError } from '../listErrors';
import { entrySchema, orderSchema, signatureSchema } from '../orderRecordsSchema';
import type { RecordFilter } from './recordFilter';

interface UncheckedOrderRecords {
  order?: unknown;
  entries: readonly unknown[];
  signatures: readonly unknown[];
}

function isStoredId(id: string): boolean {
  return v.is(idSchema, id) && id === id.toLowerCase();
}

/** Keeps the hours of an entry whose operation is missing. */
function addMissingOperations(order: WorkOrder, entries: readonly TimeEntry[]): WorkOrder {
  const missingIds = entries
    .map(({ operationId }) => operationId)
    .filter(id => isStoredId(id) && !findOperation(order, id));
  const { operations } = createRecoveredOrder(order.id, missingIds);
  return { ...order, operations: assignPositions([...order.operations, ...operations]) };
}

/** Returns a function that recovers each order of one file. */
export function createOrderRecovery(filter: RecordFilter, createId: () => string) {
  const findDuplicateOrderId = createDuplicateIdCheck();
  const findDuplicateEntryId = createDuplicateIdCheck();

  /** A damaged order takes its id from its entries, so that later times files still match it. */
  function recoverOrder(input: unknown, entries: readonly TimeEntry[]): WorkOrder {
    const [order] = filter.keepConsistent(
      'order',
      filter.keepValid('order', [input], orderSchema),
      valid =>
        findListError('operations', valid.operations, createDuplicateIdCheck()) ??
        findDuplicateOrderId(valid),
    );
    if (order) {
      return order;
    }
    const id = entries
      .map(({ orderId }) => orderId)
      .find(orderId => isStoredId(orderId) && !findDuplicateOrderId({ id: orderId }));
    return createRecoveredOrder(id ?? createId(), []);
  }

  function keepConsistentEntries(order: WorkOrder, entries: readonly TimeEntry[]): TimeEntry[] {
    const records = { order, entries, signatures: [] };
    const keptEntries = filter.keepConsistent('entries', entries, entry =>
      findEntryError(entry, records),
    );
    // An adjustment is invalid once the entry that it refers to is left out.
    return keptEntries.length < entries.length
      ? keepConsistentEntries(order, keptEntries)
      : keptEntries;
  }

  return (input: UncheckedOrderRecords): OrderRecords => {
    const entries = filter.keepValid('entries', input.entries, entrySchema, findDuplicateEntryId);
    const order = addMissingOperations(recoverOrder(input.order, entries), entries);
    const ownEntries = entries.map(entry => ({ ...entry, orderId: order.id }));
    return {
      order,
      entries: keepConsistentEntries(order, ownEntries),
      signatures: filter.keepValid('signature', input.signatures, signatureSchema),
    };
  };
}
