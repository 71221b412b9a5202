import type { ReminderErrorCode } from '../../types/reminder';

export const reminderErrors: Record<ReminderErrorCode, string> = {
  reminderInPast: 'Choose a time in the future',
  reminderLimitReached: 'This phone cannot hold more reminders. Turn one off first',
};
