import { MS_PER_SECOND } from '../../../domain/time/calendar';
import type { TimerActionPress } from '../../../types/notification';
import { createEventChannel } from '../../../utils/eventChannel';
import type { Clock } from '../../Clock';
import type { Logger } from '../../Logger';
import { type Event, type EventDetail, EventType, notifee } from './notifee';

/** The press that starts the app is reported both as the initial notification and as an event. */
const DUPLICATE_WINDOW_MS = 10 * MS_PER_SECOND;

const TIMER_ACTIONS = ['pause', 'resume', 'stop'] as const;

export type NotifeeEvents = ReturnType<typeof listenToNotifee>;

/** Merges the three ways in which Notifee reports an event. */
export function listenToNotifee(clock: Clock, logger: Logger) {
  const opens = createEventChannel<string | null>();
  const timerActions = createEventChannel<TimerActionPress>();
  const deliveries = createEventChannel<string>();
  let lastPress: { key: string; epochMs: number; handling: Promise<void> } | undefined;

  async function emitPress({ notification, pressAction }: EventDetail): Promise<void> {
    const { entryId, orderId } = notification?.data ?? {};
    const action = TIMER_ACTIONS.find(id => id === pressAction?.id);
    if (action && typeof entryId === 'string') {
      await timerActions.emit({ action, entryId });
    } else if (typeof orderId === 'string') {
      await opens.emit(orderId || null);
    }
  }

  function handlePress(detail: EventDetail): Promise<void> {
    const key = JSON.stringify([
      detail.notification?.id,
      detail.notification?.data?.entryId,
      detail.pressAction?.id,
    ]);
    const epochMs = clock.getEpochMs();
    if (lastPress?.key !== key || Math.abs(epochMs - lastPress.epochMs) > DUPLICATE_WINDOW_MS) {
      lastPress = { key, epochMs, handling: emitPress(detail) };
    }
    return lastPress.handling;
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      await handlePress(detail);
    } else if (type === EventType.DELIVERED && detail.notification?.id) {
      await deliveries.emit(detail.notification.id);
    }
  }

  function logFailure(error: unknown): void {
    logger.logError('Handling a notification event failed', error);
  }

  notifee.onForegroundEvent(event => handleEvent(event).catch(logFailure));
  notifee.onBackgroundEvent(event => handleEvent(event).catch(logFailure));
  // A start from Android's recent apps reports an old notification again, but without `pressAction`.
  notifee
    .getInitialNotification()
    .then(initial => (initial?.pressAction ? handlePress(initial) : undefined))
    .catch(logFailure);

  return { opens, timerActions, deliveries };
}
