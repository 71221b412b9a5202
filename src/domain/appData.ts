import type { AppData, DataChange } from '../types/appData';
import type { OrderAggregate } from '../types/order';
import { compareOrders } from './orders/orderSorting';

export const EMPTY_APP_DATA: AppData = {
  profile: null,
  orders: [],
  timer: null,
  reminders: [],
  damagedRecords: [],
};

function findInsertionIndex(orders: readonly OrderAggregate[], inserted: OrderAggregate): number {
  const index = orders.findIndex(aggregate => compareOrders(aggregate, inserted) > 0);
  return index === -1 ? orders.length : index;
}

/** Keeps the list sorted by inserting, because sorting thousands of orders would delay each save. */
function applyOrderChanges(
  orders: readonly OrderAggregate[],
  { savedOrders = [], deletedOrderIds = [] }: DataChange,
): readonly OrderAggregate[] {
  const changedIds = new Set([...deletedOrderIds, ...savedOrders.map(({ order }) => order.id)]);
  if (changedIds.size === 0) {
    return orders;
  }
  const nextOrders = orders.filter(({ order }) => !changedIds.has(order.id));
  savedOrders.forEach(saved => nextOrders.splice(findInsertionIndex(nextOrders, saved), 0, saved));
  return nextOrders;
}

export function applyDataChange(data: AppData, change: DataChange): AppData {
  const { profile = data.profile, timer = data.timer, reminders = data.reminders } = change;
  return { ...data, profile, timer, reminders, orders: applyOrderChanges(data.orders, change) };
}
