import type { AppData, DataChange } from '../types/appData';
import type { OrderAggregate } from '../types/order';
import { insertSorted } from '../utils/collections';
import { compareOrders } from './orders/orderSorting';

export const EMPTY_APP_DATA: AppData = {
  profile: null,
  orders: [],
  timer: null,
  reminders: [],
  damagedRecords: [],
};

function removeOrder(orders: readonly OrderAggregate[], orderId: string) {
  const index = orders.findIndex(({ order }) => order.id === orderId);
  return index === -1 ? orders : orders.slice(0, index).concat(orders.slice(index + 1));
}

/** Keeps the list sorted by inserting, because sorting thousands of orders would delay each save. */
function applyOrderChanges(
  orders: readonly OrderAggregate[],
  { savedOrders = [], deletedOrderIds = [] }: DataChange,
): readonly OrderAggregate[] {
  return savedOrders.reduce(
    (remaining, saved) =>
      insertSorted(removeOrder(remaining, saved.order.id), saved, compareOrders),
    deletedOrderIds.reduce(removeOrder, orders),
  );
}

export function applyDataChange(data: AppData, change: DataChange): AppData {
  const { profile = data.profile, timer = data.timer, reminders = data.reminders } = change;
  return { ...data, profile, timer, reminders, orders: applyOrderChanges(data.orders, change) };
}
