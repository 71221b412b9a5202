import type { Reminder, ReminderProblem } from '../../types/reminder';
import type { LocalTimestamp, TimeZone } from '../../types/time';
import { compareStrings } from '../../utils/collections';
import { toLocalTimestamp } from '../time/timestamps';
import { findNextOccurrenceMs } from './occurrences';

export type ReminderState = 'on' | 'off' | 'past' | ReminderProblem;

export interface ReminderListItem {
  reminder: Reminder;
  state: ReminderState;
  /** The next occurrence, or the only one of a past reminder, in the device's time zone. */
  occurrence: LocalTimestamp;
}

export function toReminderListItem(
  reminder: Reminder,
  problem: ReminderProblem | undefined,
  epochMs: number,
  timeZone: TimeZone,
): ReminderListItem {
  const nextMs = findNextOccurrenceMs(reminder, epochMs, timeZone);
  const upcomingState = reminder.enabled ? (problem ?? 'on') : 'off';
  return {
    reminder,
    state: nextMs === null ? 'past' : upcomingState,
    occurrence: toLocalTimestamp(nextMs ?? Date.parse(reminder.fireAt), timeZone),
  };
}

/** Soonest first, then the past ones, latest first. Turning a reminder off does not move it. */
export function compareReminderListItems(left: ReminderListItem, right: ReminderListItem): number {
  const isLeftPast = left.state === 'past';
  const timeOrder = Date.parse(left.occurrence) - Date.parse(right.occurrence);
  return (
    Number(isLeftPast) - Number(right.state === 'past') ||
    (isLeftPast ? -timeOrder : timeOrder) ||
    compareStrings(left.reminder.id, right.reminder.id)
  );
}
