import { Platform } from 'react-native';
import type { Clock } from '../../Clock';
import type { TimerNotification, TimerNotifier } from '../../notifications';
import { buildTrigger } from './buildTrigger';
import type { NotifeeEvents } from './listenToNotifee';
import { type Notification, notifee } from './notifee';
import {
  ANDROID_DEFAULTS,
  buildAlertingNotification,
  TIMER_CHANNEL_ID,
  toPlatformText,
} from './notificationContent';
import { notificationPermission } from './notificationPermission';

const ONGOING_ID = 'timer/ongoing';
const QUESTION_ID = 'timer/question';
const ALERT_ID = 'timer/alert';

function buildOngoingNotification(timer: TimerNotification): Notification {
  return {
    id: ONGOING_ID,
    title: toPlatformText(timer.title),
    body: toPlatformText(timer.body),
    data: { entryId: timer.entryId, orderId: timer.orderId },
    android: {
      ...ANDROID_DEFAULTS,
      channelId: TIMER_CHANNEL_ID,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      showChronometer: timer.countFromEpochMs !== null,
      timestamp: timer.countFromEpochMs ?? undefined,
      // From Android 12, only the press itself can open the app, not the code that handles it.
      // Whether Stop needs a question is not known before the press, so Stop always opens the app.
      actions: timer.actions.map(({ action, label }) => ({
        title: toPlatformText(label),
        pressAction: { id: action, launchActivity: action === 'stop' ? 'default' : undefined },
      })),
    },
  };
}

export function createTimerNotifier(clock: Clock, events: NotifeeEvents): TimerNotifier {
  /** Leaves a question that is due alone, so that it is asked once. */
  async function updateQuestion({ question, orderId }: TimerNotification): Promise<void> {
    if (question === null) {
      await notifee.cancelNotification(QUESTION_ID);
    } else if (question.epochMs > clock.getEpochMs()) {
      const { hasExactAlarms } = await notificationPermission.getAccess();
      await notifee.cancelDisplayedNotification(QUESTION_ID);
      await notifee.createTriggerNotification(
        buildAlertingNotification(QUESTION_ID, question, { orderId }),
        buildTrigger(question.epochMs, hasExactAlarms),
      );
    }
  }

  return {
    async show(timer) {
      if (Platform.OS === 'android') {
        await notifee.displayNotification(buildOngoingNotification(timer));
        await notifee.cancelDisplayedNotification(ALERT_ID);
      }
      await updateQuestion(timer);
    },

    async showAlert(text) {
      await notifee.displayNotification(buildAlertingNotification(ALERT_ID, text, {}));
    },

    clear: () => notifee.cancelAllNotifications([ONGOING_ID, QUESTION_ID, ALERT_ID]),
    onAction: events.timerActions.setHandler,
  };
}
