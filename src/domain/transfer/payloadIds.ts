import type { OrderAggregate } from '../../types/order';
import type { AppError, RecordLocation } from '../../types/result';
import type { TransferPayload } from '../../types/transfer';
import { indexById } from '../../utils/collections';

interface PayloadId {
  id: string;
  record: RecordLocation;
  field: string;
}

function listRecordIds(records: readonly { id: string }[], type: RecordLocation['type']) {
  return records.map(({ id }, index): PayloadId => ({ id, record: { type, index }, field: 'id' }));
}

/** Lists the ids of the records within the payload's order. */
export function listPayloadIds(payload: TransferPayload): PayloadId[] {
  return [
    ...listRecordIds(payload.operations, 'operation'),
    ...listRecordIds(payload.entries, 'entry'),
    ...listRecordIds(payload.signatures ?? [], 'signature'),
    ...(payload.deletedEntryIds ?? []).map((id): PayloadId => ({
      id,
      record: { type: 'file' },
      field: 'deletedEntryIds',
    })),
  ];
}

function findRecordWithId(
  { order, entries, signatures }: OrderAggregate,
  idsToFind: ReadonlyMap<string, PayloadId>,
) {
  const isFound = ({ id }: { id: string }) => idsToFind.has(id);
  return order.operations.find(isFound) ?? entries.find(isFound) ?? signatures.find(isFound);
}

/** Returns the orders that have a record with an id of one of `payloads`. */
export function listOrdersWithPayloadIds(
  orders: readonly OrderAggregate[],
  payloads: readonly TransferPayload[],
): OrderAggregate[] {
  const payloadIds = indexById(payloads.flatMap(listPayloadIds));
  return orders.filter(aggregate => findRecordWithId(aggregate, payloadIds));
}

/** Returns an error when the payload uses the id of a record that belongs to another order. */
export function findForeignIdError(
  orders: readonly OrderAggregate[],
  payload: TransferPayload,
): AppError | null {
  const payloadIds = indexById(listPayloadIds(payload));
  for (const aggregate of orders) {
    const { order } = aggregate;
    const conflict = order.id !== payload.order.id && findRecordWithId(aggregate, payloadIds);
    const payloadId = conflict && payloadIds.get(conflict.id);
    if (payloadId) {
      const { record, field } = payloadId;
      return { code: 'idOfOtherOrder', record, field, params: { orderNumber: order.number } };
    }
  }
  return null;
}
