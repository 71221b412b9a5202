import type { Reminder } from '../../types/reminder';
import type { IsoDate, TimeOfDay, TimeZone } from '../../types/time';
import { addDays, getIsoWeekday, MS_PER_DAY, MS_PER_MINUTE } from '../time/calendar';
import { getLocalDate, getLocalTime, resolveLocalTime, toLocalDate } from '../time/timestamps';

export type ReminderSchedule = Pick<Reminder, 'fireAt' | 'repeat'>;

/** One alarm of the platform. */
export interface ReminderTrigger {
  /** Unique within the reminder, and the same for each occurrence. */
  key: string;
  /** The next occurrence. */
  epochMs: number;
  interval: 'day' | 'week' | null;
  /** False when the reminder starts so late that an earlier day or week has to be left out. */
  isNextCalendarMatch: boolean;
}

const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];

/** A time that a daylight-saving change skips moves forward with the clocks. */
function resolveEpochMs(date: IsoDate, time: TimeOfDay, timeZone: TimeZone): number {
  const timestamp = resolveLocalTime(date, time, timeZone);
  if (timestamp) {
    return Date.parse(timestamp);
  }
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  return wallClockMs - timeZone.getUtcOffsetMinutes(wallClockMs - MS_PER_DAY) * MS_PER_MINUTE;
}

/** Returns the triggers that deliver all occurrences after `epochMs`. */
export function getTriggers(
  { fireAt, repeat }: ReminderSchedule,
  epochMs: number,
  timeZone: TimeZone,
): ReminderTrigger[] {
  if (repeat === 'none') {
    const fireAtMs = Date.parse(fireAt);
    return fireAtMs > epochMs
      ? [{ key: 'once', epochMs: fireAtMs, interval: null, isNextCalendarMatch: true }]
      : [];
  }

  const time = getLocalTime(fireAt);
  const today = toLocalDate(epochMs, timeZone);
  const nextDate = resolveEpochMs(today, time, timeZone) > epochMs ? today : addDays(today, 1);
  const firstDate = getLocalDate(fireAt) > nextDate ? getLocalDate(fireAt) : nextDate;

  function createTrigger(key: string, date: IsoDate, interval: 'day' | 'week'): ReminderTrigger {
    const isNextCalendarMatch = date < addDays(nextDate, interval === 'day' ? 1 : 7);
    return { key, epochMs: resolveEpochMs(date, time, timeZone), interval, isNextCalendarMatch };
  }

  if (repeat === 'daily') {
    return [createTrigger('daily', firstDate, 'day')];
  }
  return WORKING_WEEKDAYS.map(weekday => {
    const date = addDays(firstDate, (weekday - getIsoWeekday(firstDate) + 7) % 7);
    return createTrigger(`weekday${weekday}`, date, 'week');
  });
}

/** Returns `null` for a one-off reminder whose time has passed. */
export function findNextOccurrenceMs(
  schedule: ReminderSchedule,
  epochMs: number,
  timeZone: TimeZone,
): number | null {
  const triggers = getTriggers(schedule, epochMs, timeZone);
  return triggers.length > 0 ? Math.min(...triggers.map(trigger => trigger.epochMs)) : null;
}

/** Returns the reminders for which no triggers are left. Earlier ones in the list keep theirs. */
export function findRemindersOverLimit(
  reminders: readonly Reminder[],
  maxTriggerCount: number,
  epochMs: number,
  timeZone: TimeZone,
): Reminder[] {
  let freeTriggerCount = maxTriggerCount;
  return reminders.filter(reminder => {
    const triggerCount = getTriggers(reminder, epochMs, timeZone).length;
    const isOverLimit = triggerCount > freeTriggerCount;
    freeTriggerCount -= isOverLimit ? 0 : triggerCount;
    return isOverLimit;
  });
}
