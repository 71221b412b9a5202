import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import {
  countOrdersByStatus,
  filterOrdersByStatus,
  listSearchTexts,
  searchOrders,
  type StatusFilter,
} from '../../domain/orderList/filterOrders';
import {
  countUnsent,
  findLastWork,
  summarizeReadyToInvoice,
  sumOwnMinutes,
} from '../../domain/orderList/orderListSummary';
import type { IsoDate } from '../../types/time';
import { selectOrders, selectProfile } from '../selectors';
import type { RootState } from '../storeTypes';

/** The default cache would keep a result for every query ever typed. */
const LATEST_RESULT_ONLY = { memoize: lruMemoize, argsMemoize: lruMemoize };

const selectSearchTexts = createSelector([selectOrders], listSearchTexts);

const selectSearchResult = createSelector(
  [selectOrders, selectSearchTexts, (_state: RootState, query: string) => query],
  searchOrders,
  LATEST_RESULT_ONLY,
);

/** The search texts are not built until there is a query. */
function selectMatchingOrders(state: RootState, query: string) {
  return query === '' ? selectOrders(state) : selectSearchResult(state, query);
}

export const selectStatusCounts = createSelector([selectMatchingOrders], countOrdersByStatus);

export const selectListedOrders = createSelector(
  [selectMatchingOrders, (_state: RootState, _query: string, filter: StatusFilter) => filter],
  filterOrdersByStatus,
  LATEST_RESULT_ONLY,
);

export const selectHasOrders = (state: RootState) => selectOrders(state).length > 0;

export const selectReadyToInvoice = createSelector([selectOrders], summarizeReadyToInvoice);

export const selectUnsentCounts = createSelector([selectOrders], countUnsent);

export const selectOwnMinutes = createSelector(
  [selectOrders, (_state: RootState, today: IsoDate) => today],
  sumOwnMinutes,
);

export const selectLastWork = createSelector(
  [selectOrders, (state: RootState) => selectProfile(state)?.displayName ?? ''],
  findLastWork,
);
