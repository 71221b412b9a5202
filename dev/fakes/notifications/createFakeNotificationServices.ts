import type { Clock } from '../../../src/services/Clock';
import type { NotificationScheduler } from '../../../src/services/notifications';
import type { Reminder } from '../../../src/types/reminder';
import { createEmitter } from '../createEmitter';

export interface FakeNotificationScheduler extends NotificationScheduler {
  /** By `notificationId`. */
  scheduledReminders: Map<string, Reminder>;
  /** Taps the notification of a scheduled reminder. */
  openNotification(notificationId: string): void;
}

export interface FakeNotificationServices {
  notificationScheduler: FakeNotificationScheduler;
}

export function createFakeNotificationServices(clock: Clock): FakeNotificationServices {
  const scheduledReminders = new Map<string, Reminder>();
  const taps = createEmitter<string | null>();

  return {
    notificationScheduler: {
      scheduledReminders,
      async schedule(reminder) {
        if (reminder.repeat === 'none' && Date.parse(reminder.fireAt) <= clock.getEpochMs()) {
          throw new Error(`fireAt ${reminder.fireAt} is not in the future`);
        }
        scheduledReminders.set(reminder.notificationId, reminder);
      },
      async cancel(notificationId) {
        scheduledReminders.delete(notificationId);
      },
      async cancelAll() {
        scheduledReminders.clear();
      },
      onOpen: taps.subscribe,
      openNotification(notificationId) {
        taps.emit(scheduledReminders.get(notificationId)?.orderId ?? null);
      },
    },
  };
}
