import type { OrderAggregate, OrderStatus } from '../../types/order';
import { compareStrings, findBoundaryIndex } from '../../utils/collections';

const OPEN_RANK = 0;
const NO_DUE_DATE = '9999-12-31';

const STATUS_RANKS: Record<OrderStatus, number> = {
  draft: OPEN_RANK,
  handed_out: OPEN_RANK,
  received: OPEN_RANK,
  in_progress: OPEN_RANK,
  done: 1,
  invoiced: 2,
  archived: 3,
};

/** True while work on the order is outstanding, so that it can be overdue. */
export function isOpenStatus(status: OrderStatus): boolean {
  return STATUS_RANKS[status] === OPEN_RANK;
}

/** Open orders come first, by due date. The others follow by status, newest first. */
export function compareOrders(
  { order: left }: Pick<OrderAggregate, 'order'>,
  { order: right }: Pick<OrderAggregate, 'order'>,
): number {
  const rank = STATUS_RANKS[left.status];
  const rankDifference = left.status === right.status ? 0 : rank - STATUS_RANKS[right.status];
  if (rankDifference !== 0) {
    return rankDifference;
  }
  const dueDateOrder =
    rank === OPEN_RANK
      ? compareStrings(left.dueDate ?? NO_DUE_DATE, right.dueDate ?? NO_DUE_DATE)
      : 0;
  return (
    dueDateOrder ||
    compareStrings(right.createdAt, left.createdAt) ||
    compareStrings(right.number, left.number) ||
    compareStrings(left.id, right.id)
  );
}

function findRankIndex(orders: readonly OrderAggregate[], rank: number): number {
  return findBoundaryIndex(orders, ({ order }) => STATUS_RANKS[order.status] >= rank);
}

/** `orders` must be sorted by `compareOrders`, so that the years of finished ones are not read. */
export function listOrdersWithStatus(orders: readonly OrderAggregate[], status: OrderStatus) {
  const rank = STATUS_RANKS[status];
  const ranked = orders.slice(findRankIndex(orders, rank), findRankIndex(orders, rank + 1));
  return rank === OPEN_RANK ? ranked.filter(({ order }) => order.status === status) : ranked;
}

/** `orders` must be sorted by `compareOrders`. */
export function listOpenOrders(orders: readonly OrderAggregate[]) {
  return orders.slice(0, findRankIndex(orders, OPEN_RANK + 1));
}

/** `orders` must be sorted by `compareOrders`. */
export function listUnarchivedOrders(orders: readonly OrderAggregate[]) {
  return orders.slice(0, findRankIndex(orders, STATUS_RANKS.archived));
}
