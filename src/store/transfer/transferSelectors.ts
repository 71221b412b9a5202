import { createSelector } from '@reduxjs/toolkit';
import { selectOrders } from '../selectors';
import type { RootState } from '../storeTypes';

/** Returns the order with `orderId` or, without one, every order that has unsent changes. */
export const selectOrdersToSend = createSelector(
  [selectOrders, (_state: RootState, orderId: string | undefined) => orderId],
  (orders, orderId) =>
    orders.filter(({ order, summary }) =>
      orderId === undefined ? summary.unsentChangeCount > 0 : order.id === orderId,
    ),
);
