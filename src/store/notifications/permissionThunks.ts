import type { AppThunk } from '../storeTypes';
import { selectNotificationStatus } from './notificationsSlice';
import { syncNotifications } from './syncNotifications';

/** Waits for the answer outside the notification queue, which an open dialog must not block. */
export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { notificationPermission, logger } }) => {
    try {
      const { permission } = await notificationPermission.getAccess();
      if (permission !== 'granted') {
        await notificationPermission.request();
        await dispatch(syncNotifications());
      }
    } catch (error) {
      logger.logError('Requesting the notification permission failed', error);
    }
  };
}

/** iOS lists an app's notifications in its settings only after the app has asked. */
export function openNotificationSettings(): AppThunk<Promise<void>> {
  return (dispatch, getState, { services: { notificationPermission, logger } }) =>
    selectNotificationStatus(getState()).access.permission === 'undetermined'
      ? dispatch(requestNotificationPermission())
      : notificationPermission
          .openSettings()
          .catch(error => logger.logError('Opening the notification settings failed', error));
}

export function openAlarmSettings(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { services: { notificationPermission, logger } }) =>
    notificationPermission
      .openAlarmSettings()
      .catch(error => logger.logError('Opening the alarm settings failed', error));
}
