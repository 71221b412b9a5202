import type { NotificationAccess, NotificationText, TimerActionPress } from '../types/notification';
import type { Reminder } from '../types/reminder';

/** Replaces the previous handler. A background start keeps the app alive until it resolves. */
type SetHandler<Value = void> = (handler: (value: Value) => Promise<void>) => void;

export interface NotificationScheduler {
  /** The number of triggers that the platform holds for reminders. */
  maxTriggerCount: number;
  /** Names the categories in Android's settings. Required before anything is scheduled or shown. */
  createChannels(names: { reminders: string; timer: string }): Promise<void>;
  /** Schedules from the next occurrence, replacing the triggers of the same `notificationId`. */
  schedule(reminder: Reminder): Promise<void>;
  /** Returns the `notificationId` of each reminder that is scheduled or displayed. */
  getNotificationIds(): Promise<string[]>;
  /** Removes the reminder's triggers and its displayed notifications. */
  cancel(notificationId: string): Promise<void>;
  /** Removes everything that is scheduled or displayed, the timer's notifications included. */
  cancelAll(): Promise<void>;
  /** Reports the linked order of a tapped notification, once, also when the tap started the app. */
  onOpen: SetHandler<string | null>;
  /** Reports that a reminder was delivered. iOS does so only in the foreground. */
  onDelivery: SetHandler;
}

export interface TimerNotification extends NotificationText {
  entryId: string;
  orderId: string;
  /** The instant from which the displayed time counts up; `null` while paused. */
  countFromEpochMs: number | null;
  actions: { action: TimerActionPress['action']; label: string }[];
  /** Asks at `epochMs` whether the timer should still run. */
  question: (NotificationText & { epochMs: number }) | null;
}

export interface TimerNotifier {
  /** Schedules the question. Only Android also displays the timer itself. */
  show(notification: TimerNotification): Promise<void>;
  /** Tells the user that an action was not applied. The next `show` or `clear` removes it. */
  showAlert(text: NotificationText): Promise<void>;
  clear(): Promise<void>;
  onAction: SetHandler<TimerActionPress>;
}

export interface NotificationPermission {
  getAccess(): Promise<NotificationAccess>;
  /** Resolves when the user has answered, or at once when the platform no longer asks. */
  request(): Promise<void>;
  openSettings(): Promise<void>;
  openAlarmSettings(): Promise<void>;
}

export interface NotificationServices {
  notificationPermission: NotificationPermission;
  notificationScheduler: NotificationScheduler;
  timerNotifier: TimerNotifier;
}
