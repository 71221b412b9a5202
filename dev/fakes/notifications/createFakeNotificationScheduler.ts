import { findNextOccurrenceMs } from '../../../src/domain/reminders/occurrences';
import type { Clock } from '../../../src/services/Clock';
import type { NotificationScheduler } from '../../../src/services/notifications';
import type { Reminder } from '../../../src/types/reminder';
import { createEventChannel, type EventChannel } from '../../../src/utils/eventChannel';
import { createFailureSwitch, type FailureSwitch } from '../createFailureSwitch';

const ANDROID_MAX_TRIGGER_COUNT = 49;

export interface ScheduledReminder extends Reminder {
  nextOccurrenceMs: number;
}

export interface FakeNotificationScheduler
  extends NotificationScheduler, Pick<FailureSwitch, 'isFailing' | 'setFailing'> {
  /** By `notificationId`. */
  scheduledReminders: Map<string, ScheduledReminder>;
  /** By `notificationId`. */
  displayedReminders: Map<string, Reminder>;
  /** Delivers a scheduled reminder now, whatever its time. */
  deliverNotification(notificationId: string): Promise<void>;
  /** Delivers each reminder whose time the clock has reached. */
  deliverDueNotifications(): Promise<void>;
  /** Taps a displayed reminder. Before the app has started, the tap waits for it. */
  openNotification(notificationId: string): Promise<void>;
}

export function createFakeNotificationScheduler(
  clock: Clock,
  opens: EventChannel<string | null>,
  clearTimer: () => Promise<void>,
): FakeNotificationScheduler {
  const scheduledReminders = new Map<string, ScheduledReminder>();
  const displayedReminders = new Map<string, Reminder>();
  const deliveries = createEventChannel();
  const { isFailing, setFailing, throwIfFailing } = createFailureSwitch('schedule');

  function displayReminder(notificationId: string): void {
    const reminder = scheduledReminders.get(notificationId);
    if (!reminder) {
      throw new Error(`notificationId ${notificationId} is not scheduled`);
    }
    scheduledReminders.delete(notificationId);
    displayedReminders.set(notificationId, reminder);
  }

  return {
    maxTriggerCount: ANDROID_MAX_TRIGGER_COUNT,
    scheduledReminders,
    displayedReminders,
    isFailing,
    setFailing,
    createChannels: () => Promise.resolve(),
    async schedule(reminder) {
      throwIfFailing();
      const nextOccurrenceMs = findNextOccurrenceMs(reminder, clock.getEpochMs(), clock);
      if (nextOccurrenceMs !== null) {
        scheduledReminders.set(reminder.notificationId, { ...reminder, nextOccurrenceMs });
      }
    },
    getNotificationIds: async () => [
      ...new Set([...scheduledReminders.keys(), ...displayedReminders.keys()]),
    ],
    async cancel(notificationId) {
      scheduledReminders.delete(notificationId);
      displayedReminders.delete(notificationId);
    },
    async cancelAll() {
      scheduledReminders.clear();
      displayedReminders.clear();
      await clearTimer();
    },
    onOpen: opens.setHandler,
    onDelivery: deliveries.setHandler,

    async deliverNotification(notificationId) {
      displayReminder(notificationId);
      await deliveries.emit();
    },
    async deliverDueNotifications() {
      const dueReminders = [...scheduledReminders.values()].filter(
        ({ nextOccurrenceMs }) => nextOccurrenceMs <= clock.getEpochMs(),
      );
      dueReminders.forEach(({ notificationId }) => displayReminder(notificationId));
      await Promise.all(dueReminders.map(() => deliveries.emit()));
    },
    async openNotification(notificationId) {
      const reminder = displayedReminders.get(notificationId);
      if (!reminder) {
        throw new Error(`notificationId ${notificationId} is not displayed`);
      }
      displayedReminders.delete(notificationId);
      await opens.emit(reminder.orderId);
    },
  };
}
