import type { Reminder } from '../../types/reminder';
import { fail } from '../../utils/result';
import { findOrder } from '../orders/orderAggregate';
import { planChange, type Plan, type PlanContext } from '../plan';
import { resolveLocalTime } from '../time/timestamps';
import { parseInput } from '../validation/parseInput';
import { findNextOccurrenceMs } from './occurrences';
import { reminderFormSchema, type ReminderFormValues } from './reminderSchemas';

function removeReminder({ data }: PlanContext, reminderId: string): Reminder[] {
  return data.reminders.filter(({ id }) => id !== reminderId);
}

/** Stores `reminder` last, so that at the platform's limit it never displaces a scheduled one. */
function planStoreReminder(context: PlanContext, reminder: Reminder): Plan<Reminder> {
  if (reminder.orderId !== null && !findOrder(context.data, reminder.orderId)) {
    return fail('orderNotFound', { field: 'orderId' });
  }
  return planChange({ reminders: [...removeReminder(context, reminder.id), reminder] }, reminder);
}

function planEnableReminder(context: PlanContext, reminder: Reminder): Plan<Reminder> {
  return findNextOccurrenceMs(reminder, context.epochMs, context.timeZone) === null
    ? fail('reminderInPast', { field: 'time' })
    : planStoreReminder(context, { ...reminder, enabled: true });
}

/** Adds a reminder, or replaces the one with `reminderId`. Saving turns it on. */
export function planSaveReminder(
  context: PlanContext,
  values: ReminderFormValues,
  reminderId?: string,
): Plan<Reminder> {
  const parsed = parseInput(reminderFormSchema, values);
  if (!parsed.ok) {
    return parsed;
  }
  const { date, time, ...content } = parsed.value;
  const fireAt = resolveLocalTime(date, time, context.timeZone);
  if (fireAt === null) {
    return fail('timeDoesNotExist', { field: 'time' });
  }
  return planEnableReminder(context, {
    id: reminderId ?? context.createId(),
    ...content,
    fireAt,
    notificationId: context.createId(),
    enabled: true,
  });
}

export function planSetReminderEnabled(
  context: PlanContext,
  reminderId: string,
  isEnabled: boolean,
): Plan<Reminder> {
  const reminder = context.data.reminders.find(({ id }) => id === reminderId);
  if (!reminder) {
    return fail('reminderNotFound');
  }
  return isEnabled
    ? planEnableReminder(context, reminder)
    : planStoreReminder(context, { ...reminder, enabled: false });
}

export function planDeleteReminder(context: PlanContext, reminderId: string): Plan {
  return planChange({ reminders: removeReminder(context, reminderId) });
}

/** Undoes a deletion. */
export function planRestoreReminder(context: PlanContext, reminder: Reminder): Plan<Reminder> {
  return planStoreReminder(context, reminder);
}
