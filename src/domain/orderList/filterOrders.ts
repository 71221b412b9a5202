import type { OrderAggregate, OrderStatus, WorkOrder } from '../../types/order';
import { groupBy } from '../../utils/collections';
import { normalizeSearchText } from '../../utils/text';
import { listOpenOrders, listOrdersWithStatus, listUnarchivedOrders } from '../orders/orderSorting';

/** `all` leaves out archived orders. */
export type StatusFilter = OrderStatus | 'all';

export type StatusCounts = Record<StatusFilter, number>;

const searchTextByOrder = new WeakMap<WorkOrder, string>();

function toSearchLine({ number, title, customerName, siteAddress, assigneeName }: WorkOrder) {
  return `${number} ${title} ${customerName} ${siteAddress} ${assigneeName}`;
}

/**
 * Returns the search text of each of `orders`. Uncached texts are normalised as the lines of one,
 * because on Hermes each call has a high fixed cost.
 */
export function listSearchTexts(orders: readonly OrderAggregate[]): string[] {
  const uncached = orders.map(({ order }) => order).filter(order => !searchTextByOrder.has(order));
  const searchTexts = normalizeSearchText(uncached.map(toSearchLine).join('\n')).split('\n');
  uncached.forEach((order, index) => searchTextByOrder.set(order, searchTexts[index] ?? ''));
  return uncached.length === orders.length
    ? searchTexts
    : orders.map(({ order }) => searchTextByOrder.get(order) ?? '');
}

/** Returns the orders whose search text contains every word of `query`, ignoring case and accents. */
export function searchOrders(
  orders: readonly OrderAggregate[],
  searchTexts: readonly string[],
  query: string,
): readonly OrderAggregate[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return orders.filter((_, index) => words.every(word => searchTexts[index]?.includes(word)));
}

export function filterOrdersByStatus(orders: readonly OrderAggregate[], filter: StatusFilter) {
  return filter === 'all' ? listUnarchivedOrders(orders) : listOrdersWithStatus(orders, filter);
}

export function countOrdersByStatus(orders: readonly OrderAggregate[]): StatusCounts {
  const countOrders = (filter: StatusFilter) => filterOrdersByStatus(orders, filter).length;
  // Open orders are sorted by due date, not by status, so they are counted in one pass.
  const openOrders = groupBy(listOpenOrders(orders), ({ order }) => order.status);
  const countOpenOrders = (status: OrderStatus) => openOrders.get(status)?.length ?? 0;
  return {
    all: countOrders('all'),
    draft: countOpenOrders('draft'),
    handed_out: countOpenOrders('handed_out'),
    received: countOpenOrders('received'),
    in_progress: countOpenOrders('in_progress'),
    done: countOrders('done'),
    invoiced: countOrders('invoiced'),
    archived: countOrders('archived'),
  };
}
