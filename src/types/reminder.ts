import type { LocalTimestamp } from './time';

export type ReminderRepeat = 'none' | 'daily' | 'weekdays';

export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** The first occurrence. A repeating reminder keeps its wall-clock time. */
  fireAt: LocalTimestamp;
  repeat: ReminderRepeat;
  orderId: string | null;
  notificationId: string;
  enabled: boolean;
}

export type ReminderErrorCode =
  | 'reminderNotFound'
  | 'reminderTitleTooLong'
  | 'reminderBodyTooLong'
  | 'reminderInPast'
  | 'reminderLimitReached';
