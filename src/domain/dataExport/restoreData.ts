import type { AppData } from '../../types/appData';
import type { DataExport } from '../../types/dataExport';
import type { OrderAggregate, OrderRecords } from '../../types/order';
import type { RunningTimer } from '../../types/timer';
import { findOperation } from '../orders/operations';
import { compareEntries, compareSignatures, createOrderAggregate } from '../orders/orderAggregate';
import { compareOrders } from '../orders/orderSorting';
import { canRecordTime } from '../orders/orderStatus';

/** True when the export's data would have no open operation on which to save the timer. */
export function isTimerDiscarded(timer: RunningTimer | null, { orders }: DataExport): boolean {
  if (timer === null) {
    return false;
  }
  const order = orders.find(records => records.order.id === timer.orderId)?.order;
  return !order || !canRecordTime(order) || !findOperation(order, timer.operationId);
}

function toOrderAggregate({ order, entries, signatures }: OrderRecords): OrderAggregate {
  return createOrderAggregate({
    order,
    entries: [...entries].sort(compareEntries),
    signatures: [...signatures].sort(compareSignatures),
  });
}

/** Keeps the higher order counter, so that no number issued since the export is used again. */
export function createRestoredData(current: AppData, dataExport: DataExport): AppData {
  const { profile, orders, reminders, damagedRecords } = dataExport;
  const nextOrderNumber = Math.max(profile.nextOrderNumber, current.profile?.nextOrderNumber ?? 1);
  return {
    profile: { ...profile, nextOrderNumber },
    orders: orders.map(toOrderAggregate).sort(compareOrders),
    timer: isTimerDiscarded(current.timer, dataExport) ? null : current.timer,
    reminders,
    damagedRecords,
  };
}
