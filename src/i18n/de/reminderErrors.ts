import type { ReminderErrorCode } from '../../types/reminder';

export const reminderErrors: Record<ReminderErrorCode, string> = {
  reminderNotFound: 'Diese Erinnerung gibt es nicht mehr',
  reminderTitleTooLong: 'Bitte den Titel auf {{maxReminderTitleLength}} Zeichen kürzen',
  reminderBodyTooLong: 'Bitte die Nachricht auf {{maxReminderBodyLength}} Zeichen kürzen',
  reminderInPast: 'Bitte eine Zeit in der Zukunft wählen',
};
