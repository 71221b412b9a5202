import { combineReducers } from '@reduxjs/toolkit';
import { reduceData } from './dataReducer';
import { startupSlice } from './startup/startupSlice';

export const rootReducer = combineReducers({
  data: reduceData,
  startup: startupSlice.reducer,
});
