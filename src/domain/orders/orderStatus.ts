import type { AppData } from '../../types/appData';
import type { OrderAggregate, WorkOrder } from '../../types/order';
import type { Result } from '../../types/result';
import { fail } from '../../utils/result';
import { planChange, type Plan, type PlanContext } from '../plan';
import { toUtcTimestamp } from '../time/timestamps';
import { getOrder, updateOrderFields } from './orderAggregate';
import { isOpenStatus } from './orderSorting';

export function canRecordTime({ status }: WorkOrder): boolean {
  return status !== 'invoiced' && status !== 'archived';
}

export function canMarkDone({ status }: WorkOrder): boolean {
  return isOpenStatus(status);
}

/** Refuses while the order's timer runs, because its time would be missing or lost. */
export function getOrderWithoutTimer(data: AppData, orderId: string): Result<OrderAggregate> {
  return data.timer?.orderId === orderId ? fail('orderHasTimer') : getOrder(data, orderId);
}

export function planHandOut({ data }: PlanContext, orderId: string): Plan {
  const found = getOrder(data, orderId);
  if (!found.ok) {
    return found;
  }
  if (found.value.order.status !== 'draft') {
    return planChange({});
  }
  return planChange({ savedOrders: [updateOrderFields(found.value, { status: 'handed_out' })] });
}

export function planMarkDone({ data, epochMs }: PlanContext, orderId: string): Plan {
  const found = getOrderWithoutTimer(data, orderId);
  if (!found.ok) {
    return found;
  }
  if (!canMarkDone(found.value.order)) {
    return fail('statusChangeNotAllowed');
  }
  const completion = { doneAt: toUtcTimestamp(epochMs), sentAt: null };
  return planChange({
    savedOrders: [updateOrderFields(found.value, { status: 'done', completion })],
  });
}

export function planArchiveOrder({ data }: PlanContext, orderId: string): Plan {
  const found = getOrderWithoutTimer(data, orderId);
  if (!found.ok) {
    return found;
  }
  const { status } = found.value.order;
  if (status === 'archived') {
    return fail('statusChangeNotAllowed');
  }
  const archived = updateOrderFields(found.value, {
    status: 'archived',
    statusBeforeArchive: status,
  });
  return planChange({ savedOrders: [archived] });
}

export function planUnarchiveOrder({ data }: PlanContext, orderId: string): Plan {
  const found = getOrder(data, orderId);
  if (!found.ok) {
    return found;
  }
  const { statusBeforeArchive } = found.value.order;
  if (statusBeforeArchive === null) {
    return fail('statusChangeNotAllowed');
  }
  const restored = updateOrderFields(found.value, {
    status: statusBeforeArchive,
    statusBeforeArchive: null,
  });
  return planChange({ savedOrders: [restored] });
}

export function planDeleteOrder({ data }: PlanContext, orderId: string): Plan {
  const found = getOrderWithoutTimer(data, orderId);
  if (!found.ok) {
    return found;
  }
  return planChange({
    deletedOrderIds: [orderId],
    reminders: data.reminders.filter(reminder => reminder.orderId !== orderId),
  });
}
