import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { applyDataChange, EMPTY_APP_DATA } from '../domain/appData';
import type { AppData, DataChange } from '../types/appData';

/** Dispatched only with data that is already stored, so the state never needs a rollback. */
export const replaceStoredData = createAction<AppData>('data/replace');
export const applyStoredChange = createAction<DataChange>('data/applyChange');

/** Not a slice, because Immer would traverse and freeze every entry at start. */
export function reduceData(data: AppData = EMPTY_APP_DATA, action: UnknownAction): AppData {
  if (replaceStoredData.match(action)) {
    return action.payload;
  }
  return applyStoredChange.match(action) ? applyDataChange(data, action.payload) : data;
}
