import { createSelector } from '@reduxjs/toolkit';
import { buildHoursBook } from '../../domain/hours/hoursBook';
import type { HoursFilter } from '../../types/hours';
import { selectOrders } from '../selectors';
import type { RootState } from '../storeTypes';

/** Memoised by the identity of `filter`. */
export const selectHoursBook = createSelector(
  [selectOrders, (_state: RootState, filter: HoursFilter) => filter],
  (orders, filter) => buildHoursBook(orders, filter),
);
