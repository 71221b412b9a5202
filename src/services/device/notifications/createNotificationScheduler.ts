import { Platform } from 'react-native';
import { getTriggers, type ReminderTrigger } from '../../../domain/reminders/occurrences';
import { MS_PER_HOUR } from '../../../domain/time/calendar';
import { createEventChannel } from '../../../utils/eventChannel';
import type { Clock } from '../../Clock';
import type { NotificationScheduler } from '../../notifications';
import { buildTrigger } from './buildTrigger';
import type { NotifeeEvents } from './listenToNotifee';
import { AndroidImportance, notifee, RepeatFrequency, TriggerType } from './notifee';
import {
  buildAlertingNotification,
  REMINDER_CHANNEL_ID,
  TIMER_CHANNEL_ID,
} from './notificationContent';
import { notificationPermission } from './notificationPermission';

const PLATFORM_TRIGGER_COUNT = Platform.OS === 'android' ? 50 : 64;
const TIMER_TRIGGER_COUNT = 1;
const MAX_ALARM_DELAY_MS = MS_PER_HOUR;
const REPEAT_FREQUENCIES = { day: RepeatFrequency.DAILY, week: RepeatFrequency.WEEKLY };

function toTriggerId(notificationId: string, { key }: ReminderTrigger): string {
  return `reminder/${notificationId}/${key}`;
}

/** Returns `undefined` for an id that is not a reminder's. */
function parseNotificationId(triggerId: string): string | undefined {
  return /^reminder\/([^/]+)\//.exec(triggerId)?.[1];
}

/** iOS ignores the date of a repeating trigger, so a later start needs a one-off trigger first. */
function getRepeatFrequency({ interval, isNextCalendarMatch }: ReminderTrigger) {
  const canRepeat = Platform.OS === 'android' || isNextCalendarMatch;
  return interval && canRepeat ? REPEAT_FREQUENCIES[interval] : undefined;
}

async function getScheduledAndDisplayedIds(): Promise<string[]> {
  const displayed = await notifee.getDisplayedNotifications();
  return [
    ...(await notifee.getTriggerNotificationIds()),
    ...displayed.flatMap(({ id }) => id ?? []),
  ];
}

export function createNotificationScheduler(
  clock: Clock,
  events: NotifeeEvents,
): NotificationScheduler {
  const reminderDeliveries = createEventChannel();
  /** Triggers that have fired since they were last set. */
  const deliveredIds = new Set<string>();

  // Android also reports each update of the timer as a delivery, which must not cause another.
  events.deliveries.setHandler(async triggerId => {
    if (parseNotificationId(triggerId)) {
      deliveredIds.add(triggerId);
      await reminderDeliveries.emit();
    }
  });

  /** Returns the triggers that are due but late. Setting one again would skip that occurrence. */
  async function getDelayedTriggerIds(epochMs: number): Promise<(string | undefined)[]> {
    const scheduled = Platform.OS === 'android' ? await notifee.getTriggerNotifications() : [];
    return scheduled
      .filter(
        ({ trigger }) =>
          trigger.type === TriggerType.TIMESTAMP &&
          trigger.timestamp <= epochMs &&
          trigger.timestamp > epochMs - MAX_ALARM_DELAY_MS,
      )
      .map(({ notification }) => notification.id);
  }

  return {
    maxTriggerCount: PLATFORM_TRIGGER_COUNT - TIMER_TRIGGER_COUNT,

    createChannels: names =>
      notifee.createChannels([
        {
          id: REMINDER_CHANNEL_ID,
          name: names.reminders,
          importance: AndroidImportance.HIGH,
          sound: 'default',
        },
        {
          id: TIMER_CHANNEL_ID,
          name: names.timer,
          importance: AndroidImportance.DEFAULT,
          badge: false,
          vibration: false,
        },
      ]),

    async schedule(reminder) {
      const { hasExactAlarms } = await notificationPermission.getAccess();
      const epochMs = clock.getEpochMs();
      const delayedIds = await getDelayedTriggerIds(epochMs);
      for (const trigger of getTriggers(reminder, epochMs, clock)) {
        const id = toTriggerId(reminder.notificationId, trigger);
        if (deliveredIds.delete(id) || !delayedIds.includes(id)) {
          await notifee.createTriggerNotification(
            buildAlertingNotification(id, reminder, { orderId: reminder.orderId ?? '' }),
            buildTrigger(trigger.epochMs, hasExactAlarms, getRepeatFrequency(trigger)),
          );
        }
      }
    },

    async getNotificationIds() {
      const ids = await getScheduledAndDisplayedIds();
      return [...new Set(ids.flatMap(id => parseNotificationId(id) ?? []))];
    },

    async cancel(notificationId) {
      const ids = await getScheduledAndDisplayedIds();
      await notifee.cancelAllNotifications(
        ids.filter(id => parseNotificationId(id) === notificationId),
      );
    },

    cancelAll: () => notifee.cancelAllNotifications(),
    onOpen: events.opens.setHandler,
    onDelivery: reminderDeliveries.setHandler,
  };
}
