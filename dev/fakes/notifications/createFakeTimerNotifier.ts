import type { TimerNotification, TimerNotifier } from '../../../src/services/notifications';
import type { NotificationText, TimerActionPress } from '../../../src/types/notification';
import { createEventChannel, type EventChannel } from '../../../src/utils/eventChannel';

export interface FakeTimerNotifier extends TimerNotifier {
  notification: TimerNotification | null;
  alert: NotificationText | null;
  /** Presses one of the displayed notification's buttons. */
  pressAction(action: TimerActionPress['action']): Promise<void>;
  openNotification(): Promise<void>;
}

export function createFakeTimerNotifier(opens: EventChannel<string | null>): FakeTimerNotifier {
  const presses = createEventChannel<TimerActionPress>();

  function requireNotification(): TimerNotification {
    if (fake.notification === null) {
      throw new Error('no timer notification is displayed');
    }
    return fake.notification;
  }

  const fake: FakeTimerNotifier = {
    notification: null,
    alert: null,
    async show(notification) {
      fake.notification = notification;
      fake.alert = null;
    },
    async showAlert(text) {
      fake.alert = text;
    },
    async clear() {
      fake.notification = null;
      fake.alert = null;
    },
    onAction: presses.setHandler,

    async pressAction(action) {
      const { actions, entryId } = requireNotification();
      if (!actions.some(button => button.action === action)) {
        throw new Error(`the timer notification has no action "${action}"`);
      }
      await presses.emit({ action, entryId });
    },
    openNotification: () => opens.emit(requireNotification().orderId),
  };
  return fake;
}
