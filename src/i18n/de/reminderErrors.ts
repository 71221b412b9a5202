import type { ReminderErrorCode } from '../../types/reminder';

export const reminderErrors: Record<ReminderErrorCode, string> = {
  reminderInPast: 'Bitte eine Zeit in der Zukunft wählen',
  reminderLimitReached: 'Mehr Erinnerungen sind nicht möglich. Bitte zuerst eine ausschalten',
};
