import type { Operation, OrderAggregate, WorkOrder } from '../../types/order';
import type { TransferPayload } from '../../types/transfer';
import { indexById } from '../../utils/collections';
import { assignPositions, findOperationRemovalError } from '../orders/operations';
import { createOrderAggregate, findOrder, updateOrderFields } from '../orders/orderAggregate';
import { INITIAL_ORDER_HISTORY } from '../orders/saveOrder';
import type { PlanContext } from '../plan';
import { toUtcTimestamp } from '../time/timestamps';

const COMPARED_FIELDS = [
  'number',
  'title',
  'customerName',
  'customerPhone',
  'siteAddress',
  'dueDate',
  'notes',
  'assigneeName',
] as const;

export type ComparedOrderField = (typeof COMPARED_FIELDS)[number];

/** What Update changes in a stored order. */
export interface OrderUpdate {
  previousOrder: WorkOrder;
  isOlderThanStored: boolean;
  changedFields: ComparedOrderField[];
  addedOperations: Operation[];
  changedOperations: { previous: Operation; next: Operation }[];
  removedOperations: Operation[];
  /** Missing from the file, but kept because time was recorded on them. */
  keptOperations: Operation[];
}

export interface OrderImport {
  kind: 'order';
  /** The order after the import. */
  aggregate: OrderAggregate;
  /** `null` for a new order. */
  update: OrderUpdate | null;
}

function toOrderFields({ order, operations }: TransferPayload, epochMs: number) {
  return {
    ...order,
    customerPhone: order.customerPhone ?? '',
    businessName: order.businessName ?? '',
    businessContact: order.businessContact ?? '',
    updatedAt: order.updatedAt ?? toUtcTimestamp(epochMs),
    operations: assignPositions([...operations].sort((a, b) => a.position - b.position)),
  };
}

function hasEqualText(left: Operation, right: Operation): boolean {
  return (
    left.name === right.name &&
    left.description === right.description &&
    left.plannedHours === right.plannedHours
  );
}

function updateStoredOrder(
  { data, epochMs }: PlanContext,
  stored: OrderAggregate,
  payload: TransferPayload,
): OrderImport {
  const fields = toOrderFields(payload, epochMs);
  const storedOperations = indexById(stored.order.operations);
  const importedOperations = indexById(fields.operations);
  const missingOperations = stored.order.operations.filter(({ id }) => !importedOperations.has(id));
  const keptOperations = missingOperations.filter(({ id }) =>
    findOperationRemovalError(stored, id, data.timer),
  );
  const operations = assignPositions([...fields.operations, ...keptOperations]);
  return {
    kind: 'order',
    aggregate: updateOrderFields(stored, { ...fields, operations }),
    update: {
      previousOrder: stored.order,
      isOlderThanStored: fields.updatedAt < stored.order.updatedAt,
      changedFields: COMPARED_FIELDS.filter(field => fields[field] !== stored.order[field]),
      addedOperations: fields.operations.filter(({ id }) => !storedOperations.has(id)),
      changedOperations: fields.operations.flatMap(next => {
        const previous = storedOperations.get(next.id);
        return previous && !hasEqualText(previous, next) ? [{ previous, next }] : [];
      }),
      removedOperations: missingOperations.filter(operation => !keptOperations.includes(operation)),
      keptOperations,
    },
  };
}

export function importOrder(context: PlanContext, payload: TransferPayload): OrderImport {
  const stored = findOrder(context.data, payload.order.id);
  if (stored) {
    return updateStoredOrder(context, stored, payload);
  }
  const order: WorkOrder = {
    ...toOrderFields(payload, context.epochMs),
    status: 'received',
    originDeviceId: null,
    createdAt: toUtcTimestamp(context.epochMs),
    ...INITIAL_ORDER_HISTORY,
  };
  return {
    kind: 'order',
    aggregate: createOrderAggregate({ order, entries: [], signatures: [] }),
    update: null,
  };
}
