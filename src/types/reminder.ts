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
  /** Changes with each edit, so that one id always stands for one content and schedule. */
  notificationId: string;
  enabled: boolean;
}

/** Why an enabled reminder is not scheduled. */
export type ReminderProblem = 'blocked' | 'limitReached';

export type ReminderErrorCode =
  'reminderNotFound' | 'reminderTitleTooLong' | 'reminderBodyTooLong' | 'reminderInPast';
