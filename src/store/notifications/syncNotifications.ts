import { findOrder } from '../../domain/orders/orderAggregate';
import { getTranslator, resolveLanguage, type Translator } from '../../i18n/translator';
import type { Services } from '../../services/Services';
import type { AppData } from '../../types/appData';
import type { NotificationAccess } from '../../types/notification';
import type { AppThunk } from '../storeTypes';
import { buildTimerNotification } from './buildTimerNotification';
import {
  type NotificationStatus,
  selectNotificationStatus,
  setNotificationStatus,
} from './notificationsSlice';
import { syncReminders } from './syncReminders';

export function getNotificationTranslator({ profile }: AppData, services: Services): Translator {
  return getTranslator(resolveLanguage(profile?.language, services.deviceLocale.getSettings()));
}

function syncTimer(services: Services, data: AppData, access: NotificationAccess): Promise<void> {
  const order = data.timer && findOrder(data, data.timer.orderId)?.order;
  const t = getNotificationTranslator(data, services);
  return data.timer && order && access.permission === 'granted'
    ? services.timerNotifier.show(buildTimerNotification(t, data.timer, order))
    : services.timerNotifier.clear();
}

async function syncDevice(services: Services, data: AppData): Promise<NotificationStatus> {
  const { logger, notificationPermission, notificationScheduler } = services;
  const enabledReminders = data.reminders.filter(reminder => reminder.enabled);
  if (enabledReminders.length === 0 && data.timer === null) {
    await notificationScheduler.cancelAll();
    return { access: await notificationPermission.getAccess(), problems: {} };
  }

  const t = getNotificationTranslator(data, services);
  await notificationScheduler.createChannels({
    reminders: t('notifications.reminderChannel'),
    timer: t('notifications.timerChannel'),
  });
  const access = await notificationPermission.getAccess();
  await syncTimer(services, data, access).catch(error =>
    logger.logError('Updating the timer notification failed', error),
  );
  return { access, problems: await syncReminders(services, enabledReminders, access) };
}

/** Makes the device's notifications match the stored data. Changes nothing while that is unknown. */
export function syncNotifications(): AppThunk<Promise<void>> {
  return (dispatch, getState, { services, enqueueNotificationTask }) =>
    enqueueNotificationTask(async () => {
      const state = getState();
      if (state.startup.status !== 'ready') {
        return;
      }
      const status = await syncDevice(services, state.data).catch((error): NotificationStatus => {
        services.logger.logError('Synchronising the notifications failed', error);
        return {
          access: selectNotificationStatus(state).access,
          problems: Object.fromEntries(state.data.reminders.map(({ id }) => [id, 'blocked'])),
        };
      });
      dispatch(setNotificationStatus(status));
    });
}

/** Resolves when every synchronisation that has been requested so far is finished. */
export function waitForNotifications(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { enqueueNotificationTask }) =>
    enqueueNotificationTask(() => Promise.resolve());
}
