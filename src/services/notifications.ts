import type { Reminder } from '../types/reminder';

export interface NotificationScheduler {
  schedule(reminder: Reminder): Promise<void>;
  cancel(notificationId: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Returns the function that unsubscribes. */
  onOpen(handler: (orderId: string | null) => void): () => void;
}

export interface NotificationServices {
  notificationScheduler: NotificationScheduler;
}
