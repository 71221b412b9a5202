import { combineReducers } from '@reduxjs/toolkit';
import { reduceData } from './dataReducer';
import { notificationsSlice } from './notifications/notificationsSlice';
import { startupSlice } from './startup/startupSlice';

export const rootReducer = combineReducers({
  data: reduceData,
  notifications: notificationsSlice.reducer,
  startup: startupSlice.reducer,
});
