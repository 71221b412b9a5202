import { LIMITS } from '../../constants/limits';
import type { OrderRecords, WorkOrder } from '../../types/order';
import { fail } from '../../utils/result';
import { isOwnEntry } from '../entries/entryState';
import { planChange, requireProfile, type Plan, type PlanContext } from '../plan';
import { toUtcTimestamp } from '../time/timestamps';
import { parseInput } from '../validation/parseInput';
import { assignPositions, findOperationRemovalError } from './operations';
import { createOrderAggregate, getOrder, updateOrderFields } from './orderAggregate';
import { toOrderFormValues } from './orderForm';
import { allocateOrderNumber } from './orderNumber';
import { orderFormSchema, type OrderFormValues } from './orderSchemas';

/** The fields of an order on which nothing has happened yet. */
export const INITIAL_ORDER_HISTORY = {
  completion: null,
  importedDoneAt: null,
  lastInvoicing: null,
  statusBeforeArchive: null,
  entryDeletions: [],
} as const satisfies Partial<WorkOrder>;

/** The plan's value is the id of the new order. */
export function planCreateOrder(context: PlanContext, values: OrderFormValues): Plan<string> {
  const parsed = parseInput(orderFormSchema, values);
  if (!parsed.ok) {
    return parsed;
  }
  const profile = requireProfile(context.data);
  const { number, nextOrderNumber } = allocateOrderNumber(context.data);
  if (nextOrderNumber > LIMITS.maxOrderNumber) {
    return fail('nextOrderNumberInvalid');
  }
  const createdAt = toUtcTimestamp(context.epochMs);
  const order: WorkOrder = {
    id: context.createId(),
    number,
    status: 'draft',
    ...parsed.value,
    operations: assignPositions(parsed.value.operations),
    originDeviceId: profile.id,
    businessName: '',
    businessContact: '',
    createdAt,
    updatedAt: createdAt,
    ...INITIAL_ORDER_HISTORY,
  };
  return planChange(
    {
      profile: { ...profile, nextOrderNumber },
      savedOrders: [createOrderAggregate({ order, entries: [], signatures: [] })],
    },
    order.id,
  );
}

function hasEqualFormValues(left: WorkOrder, right: WorkOrder): boolean {
  const [leftText, rightText] = [left, right].map(order =>
    JSON.stringify({ ...toOrderFormValues(order), operations: assignPositions(order.operations) }),
  );
  return leftText === rightText;
}

/** An entry replaces the status `handed_out`, so an assignee or an import has to show it then. */
function isWithEmployee({ order, entries }: OrderRecords): boolean {
  if (order.status === 'in_progress' && order.originDeviceId !== null) {
    return order.assigneeName !== '' || !entries.every(isOwnEntry);
  }
  return order.status === 'handed_out';
}

/** Saving the stored values changes nothing. */
export function planUpdateOrder(
  { data, epochMs }: PlanContext,
  orderId: string,
  values: OrderFormValues,
): Plan<{ isHandOutOutdated: boolean }> {
  const found = getOrder(data, orderId);
  if (!found.ok) {
    return found;
  }
  const parsed = parseInput(orderFormSchema, values);
  if (!parsed.ok) {
    return parsed;
  }
  const { order } = found.value;
  const keptIds = new Set(parsed.value.operations.map(({ id }) => id));
  const removalError = order.operations
    .filter(({ id }) => !keptIds.has(id))
    .map(({ id }) => findOperationRemovalError(found.value, id, data.timer))
    .find(error => error !== null);
  if (removalError) {
    return { ok: false, error: removalError };
  }
  const updated = updateOrderFields(found.value, {
    ...parsed.value,
    operations: assignPositions(parsed.value.operations),
    status: order.status === 'handed_out' ? 'draft' : order.status,
    updatedAt: toUtcTimestamp(epochMs),
  });
  return hasEqualFormValues(order, updated.order)
    ? planChange({}, { isHandOutOutdated: false })
    : planChange({ savedOrders: [updated] }, { isHandOutOutdated: isWithEmployee(found.value) });
}
