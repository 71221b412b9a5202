import type { OrderAggregate, OrderStatus, WorkOrder } from '../../types/order';
import { groupBy } from '../../utils/collections';
import { normalizeSearchText } from '../../utils/text';
import { listOpenOrders, listOrdersWithStatus, listUnarchivedOrders } from '../orders/orderSorting';

/** `all` leaves out archived orders. */
export type StatusFilter = OrderStatus | 'all';

export type StatusCounts = Record<StatusFilter, number>;

const searchTextByOrder = new WeakMap<WorkOrder, string>();

/** Normalises the texts as the lines of one, because on Hermes each call has a high fixed cost. */
function cacheSearchTexts(orders: readonly OrderAggregate[]): void {
  const uncached = orders.map(({ order }) => order).filter(order => !searchTextByOrder.has(order));
  const lines = uncached.map(({ number, title, customerName, siteAddress, assigneeName }) =>
    [number, title, customerName, siteAddress, assigneeName].join(' '),
  );
  const searchTexts = normalizeSearchText(lines.join('\n')).split('\n');
  uncached.forEach((order, index) => searchTextByOrder.set(order, searchTexts[index] ?? ''));
}

/** Returns the orders that contain every word of `query`, ignoring case and accents. */
export function searchOrders(
  orders: readonly OrderAggregate[],
  query: string,
): readonly OrderAggregate[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length > 0) {
    cacheSearchTexts(orders);
  }
  return words.reduce(
    (matches, word) => matches.filter(({ order }) => searchTextByOrder.get(order)?.includes(word)),
    orders,
  );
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
