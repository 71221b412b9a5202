import type { Middleware, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { findOrder } from '../../domain/orders/orderAggregate';
import type { AppData } from '../../types/appData';
import { replaceStoredData } from '../dataReducer';
import type { RootState, ThunkDependencies } from '../storeTypes';
import { requestNotificationPermission } from './permissionThunks';
import { syncNotifications } from './syncNotifications';

type Dispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;

function hasTimerOrderChanged(previous: AppData, current: AppData): boolean {
  const orderId = current.timer?.orderId;
  return (
    orderId !== undefined &&
    previous.orders !== current.orders &&
    findOrder(previous, orderId)?.order !== findOrder(current, orderId)?.order
  );
}

function needsSync(previous: RootState, current: RootState): boolean {
  return (
    previous.startup.status !== current.startup.status ||
    previous.data.reminders !== current.data.reminders ||
    previous.data.timer !== current.data.timer ||
    previous.data.profile?.language !== current.data.profile?.language ||
    hasTimerOrderChanged(previous.data, current.data)
  );
}

/** True when a timer starts or a restore brings reminders. The reminder thunks ask for themselves. */
function needsPermission(previous: AppData, current: AppData, action: unknown): boolean {
  return replaceStoredData.match(action)
    ? current.reminders.some(reminder => reminder.enabled)
    : previous.timer === null && current.timer !== null;
}

/** Keeps the notifications a function of the stored data, whichever action changes it. */
export const notificationMiddleware: Middleware<object, RootState, Dispatch> =
  ({ dispatch, getState }) =>
  next =>
  action => {
    const previous = getState();
    const result = next(action);
    const current = getState();
    if (current.startup.status === 'ready' && needsSync(previous, current)) {
      dispatch(syncNotifications());
      if (needsPermission(previous.data, current.data, action)) {
        dispatch(requestNotificationPermission());
      }
    }
    return result;
  };
