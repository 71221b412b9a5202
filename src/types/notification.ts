import type { AppError } from './result';
import type { TimeEntry } from './timeEntry';
import type { TimerTarget } from './timer';

/** Plain text. */
export interface NotificationText {
  title: string;
  body: string;
}

export interface NotificationAccess {
  /** Android reports `denied` before it has asked, too. */
  permission: 'undetermined' | 'granted' | 'denied';
  /** Android's settings can turn reminders off and leave the timer on. */
  isReminderChannelBlocked: boolean;
  /** Without exact alarms, Android delivers up to an hour late. */
  hasExactAlarms: boolean;
}

export interface TimerActionPress {
  action: 'pause' | 'resume' | 'stop';
  /** Identifies the timer that the notification showed. */
  entryId: string;
}

/** What the interface has to show after a press on a notification. */
export type NotificationDestination =
  | { type: 'reminders' }
  | { type: 'order'; orderId: string }
  | { type: 'savedEntry'; entry: TimeEntry }
  | { type: 'timerReview'; nextTarget?: TimerTarget }
  | { type: 'error'; error: AppError };
