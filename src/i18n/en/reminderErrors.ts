import type { ReminderErrorCode } from '../../types/reminder';

export const reminderErrors: Record<ReminderErrorCode, string> = {
  reminderNotFound: 'This reminder no longer exists',
  reminderTitleTooLong: 'Shorten the title to {{maxReminderTitleLength}} characters',
  reminderBodyTooLong: 'Shorten the message to {{maxReminderBodyLength}} characters',
  reminderInPast: 'Choose a time in the future',
};
