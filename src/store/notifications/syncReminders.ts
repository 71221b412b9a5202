import { findRemindersOverLimit } from '../../domain/reminders/occurrences';
import type { Services } from '../../services/Services';
import type { NotificationAccess } from '../../types/notification';
import type { Reminder } from '../../types/reminder';
import type { NotificationStatus } from './notificationsSlice';

/** Keeps an enabled reminder whose time has passed, because it may be displayed or about to be. */
async function cancelOtherNotifications(
  { notificationScheduler }: Services,
  keptReminders: readonly Reminder[],
): Promise<void> {
  const keptIds = new Set(keptReminders.map(({ notificationId }) => notificationId));
  for (const notificationId of await notificationScheduler.getNotificationIds()) {
    if (!keptIds.has(notificationId)) {
      await notificationScheduler.cancel(notificationId);
    }
  }
}

async function trySchedule(services: Services, reminder: Reminder): Promise<boolean> {
  try {
    await services.notificationScheduler.schedule(reminder);
    return true;
  } catch (error) {
    services.logger.logError(`Scheduling reminder ${reminder.id} failed`, error);
    return false;
  }
}

/** Sets every trigger again from local time, and returns why a reminder has none. */
export async function syncReminders(
  services: Services,
  enabledReminders: readonly Reminder[],
  access: NotificationAccess,
): Promise<NotificationStatus['problems']> {
  const { clock, notificationScheduler } = services;
  const overLimit = findRemindersOverLimit(
    enabledReminders,
    notificationScheduler.maxTriggerCount,
    clock.getEpochMs(),
    clock,
  );
  const withinLimit = enabledReminders.filter(reminder => !overLimit.includes(reminder));
  await cancelOtherNotifications(services, withinLimit);

  const isAllowed = access.permission === 'granted' && !access.isReminderChannelBlocked;
  const problems: NotificationStatus['problems'] = {};
  for (const reminder of enabledReminders) {
    if (overLimit.includes(reminder)) {
      problems[reminder.id] = 'limitReached';
    } else if (!isAllowed || !(await trySchedule(services, reminder))) {
      problems[reminder.id] = 'blocked';
    }
  }
  return problems;
}
