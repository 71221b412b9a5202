import { createSelector } from '@reduxjs/toolkit';
import { isExportDue } from '../../domain/dataExport/createDataExport';
import { summarizeData } from '../../domain/dataExport/summarizeData';
import { selectOrders } from '../selectors';
import type { RootState } from '../storeTypes';

export const selectDataSummary = createSelector([selectOrders], summarizeData);

/** Welcome can have data behind it, when the stored profile is damaged. */
export const selectHasData = ({ data }: RootState) =>
  data.profile !== null || data.orders.length > 0 || data.damagedRecords.length > 0;

export const selectIsExportDue = (state: RootState, epochMs: number) =>
  isExportDue(state.data, epochMs);
