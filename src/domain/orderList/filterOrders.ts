import type { OrderAggregate, OrderStatus, WorkOrder } from '../../types/order';
import { normalizeSearchText } from '../../utils/text';

/** `all` leaves out archived orders. */
export type StatusFilter = OrderStatus | 'all';

export type StatusCounts = Record<StatusFilter, number>;

const searchTextByOrder = new WeakMap<WorkOrder, string>();

function getSearchText(order: WorkOrder): string {
  let searchText = searchTextByOrder.get(order);
  if (searchText === undefined) {
    const { number, title, customerName, siteAddress, assigneeName } = order;
    searchText = normalizeSearchText(
      `${number} ${title} ${customerName} ${siteAddress} ${assigneeName}`,
    );
    searchTextByOrder.set(order, searchText);
  }
  return searchText;
}

/** Returns the orders that contain every word of `query`, ignoring case and accents. */
export function searchOrders(
  orders: readonly OrderAggregate[],
  query: string,
): readonly OrderAggregate[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return words.reduce(
    (matches, word) => matches.filter(({ order }) => getSearchText(order).includes(word)),
    orders,
  );
}

export function filterOrdersByStatus(orders: readonly OrderAggregate[], filter: StatusFilter) {
  return orders.filter(({ order: { status } }) =>
    filter === 'all' ? status !== 'archived' : status === filter,
  );
}

export function countOrdersByStatus(orders: readonly OrderAggregate[]): StatusCounts {
  const counts = {
    draft: 0,
    handed_out: 0,
    received: 0,
    in_progress: 0,
    done: 0,
    invoiced: 0,
    archived: 0,
  };
  orders.forEach(({ order }) => {
    counts[order.status] += 1;
  });
  return { all: orders.length - counts.archived, ...counts };
}
