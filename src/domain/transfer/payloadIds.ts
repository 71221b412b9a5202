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

/** Returns an error when the payload uses the id of a record that belongs to another order. */
export function findForeignIdError(
  orders: readonly OrderAggregate[],
  payload: TransferPayload,
): AppError | null {
  const payloadIds = indexById(listPayloadIds(payload));
  const isInPayload = ({ id }: { id: string }) => payloadIds.has(id);
  for (const { order, entries, signatures } of orders) {
    const conflict =
      order.id !== payload.order.id &&
      (order.operations.find(isInPayload) ??
        entries.find(isInPayload) ??
        signatures.find(isInPayload));
    const payloadId = conflict && payloadIds.get(conflict.id);
    if (payloadId) {
      const { record, field } = payloadId;
      return { code: 'idOfOtherOrder', record, field, params: { orderNumber: order.number } };
    }
  }
  return null;
}
