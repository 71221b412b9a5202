import type { WorkOrder } from '../../types/order';
import type { Reminder } from '../../types/reminder';
import type { TimeZone } from '../../types/time';
import { MS_PER_MINUTE } from '../time/calendar';
import { getLocalDate, getLocalTime, toLocalTimestamp } from '../time/timestamps';
import type { ReminderFormValues } from './reminderSchemas';

/** Keeps the proposed time from passing while the user types. */
const MIN_LEAD_MINUTES = 15;

/** Proposes the next full hour, and the title of the linked order. */
export function createReminderFormValues(
  order: WorkOrder | undefined,
  epochMs: number,
  timeZone: TimeZone,
): ReminderFormValues {
  const proposed = toLocalTimestamp(epochMs + (60 + MIN_LEAD_MINUTES) * MS_PER_MINUTE, timeZone);
  return {
    title: order?.title ?? '',
    body: '',
    date: getLocalDate(proposed),
    time: `${getLocalTime(proposed).slice(0, 2)}:00`,
    repeat: 'none',
    orderId: order?.id ?? null,
  };
}

export function toReminderFormValues(reminder: Reminder, timeZone: TimeZone): ReminderFormValues {
  const { title, body, repeat, orderId, fireAt } = reminder;
  // After a change of time zone, a one-off reminder keeps its instant and a repeating one its time.
  const local = repeat === 'none' ? toLocalTimestamp(Date.parse(fireAt), timeZone) : fireAt;
  return { title, body, repeat, orderId, date: getLocalDate(local), time: getLocalTime(local) };
}
