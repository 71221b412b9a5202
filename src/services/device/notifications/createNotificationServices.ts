import type { Clock } from '../../Clock';
import type { Logger } from '../../Logger';
import type { NotificationServices } from '../../notifications';
import { createNotificationScheduler } from './createNotificationScheduler';
import { createTimerNotifier } from './createTimerNotifier';
import { listenToNotifee } from './listenToNotifee';
import { notificationPermission } from './notificationPermission';

/** Registers Notifee's background handler, so the entry point has to call it at module load. */
export function createNotificationServices(clock: Clock, logger: Logger): NotificationServices {
  const events = listenToNotifee(clock, logger);
  return {
    notificationPermission,
    notificationScheduler: createNotificationScheduler(clock, events),
    timerNotifier: createTimerNotifier(clock, events),
  };
}
