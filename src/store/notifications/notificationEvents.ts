import type { NotificationDestination } from '../../types/notification';
import type { AppThunk } from '../storeTypes';
import { handleTimerAction } from './handleTimerAction';
import { selectNotificationDestination, setNotificationDestination } from './notificationsSlice';
import { syncNotifications } from './syncNotifications';

export function listenToNotifications(): AppThunk<void> {
  return (dispatch, _getState, { services, enqueueStorageTask }) => {
    const { notificationScheduler, timerNotifier } = services;
    // An event that starts the app arrives before the data is loaded.
    const waitForStorage = () => enqueueStorageTask(() => Promise.resolve());

    notificationScheduler.onOpen(async orderId => {
      dispatch(
        setNotificationDestination(orderId ? { type: 'order', orderId } : { type: 'reminders' }),
      );
    });

    // Android repeats after a fixed 24 hours, which drifts at a daylight-saving change.
    notificationScheduler.onDelivery(async () => {
      await waitForStorage();
      await dispatch(syncNotifications());
    });

    timerNotifier.onAction(async press => {
      await waitForStorage();
      await dispatch(handleTimerAction(press));
    });
  };
}

/** Returns the waiting destination and clears it, so that it is shown once. */
export function takeNotificationDestination(): AppThunk<NotificationDestination | null> {
  return (dispatch, getState) => {
    const destination = selectNotificationDestination(getState());
    dispatch(setNotificationDestination(null));
    return destination;
  };
}
