import { getOperationName } from '../../domain/orders/operations';
import { formatOrderHeading } from '../../domain/orders/orderHeading';
import { MS_PER_HOUR, MS_PER_SECOND } from '../../domain/time/calendar';
import { formatSeconds } from '../../domain/time/durationText';
import { calculateElapsedSeconds, LONG_TIMER_HOURS } from '../../domain/timer/timerState';
import type { Translator } from '../../i18n/translator';
import type { TimerNotification } from '../../services/notifications';
import type { WorkOrder } from '../../types/order';
import type { RunningTimer } from '../../types/timer';

export function buildTimerNotification(
  t: Translator,
  timer: RunningTimer,
  order: WorkOrder,
): TimerNotification {
  const operation = getOperationName(order, timer.operationId);
  const orderText = formatOrderHeading(order);
  const common = { entryId: timer.entryId, orderId: timer.orderId, body: orderText };
  const stopAction = { action: 'stop', label: t('notifications.stop') } as const;

  if (timer.pausedAt) {
    const elapsed = formatSeconds(calculateElapsedSeconds(timer, Date.parse(timer.pausedAt)));
    return {
      ...common,
      title: t('notifications.pausedTitle', { operation, elapsed }),
      countFromEpochMs: null,
      actions: [{ action: 'resume', label: t('notifications.resume') }, stopAction],
      question: null,
    };
  }
  // Counted from the start, the question could fall into a pause and never be asked.
  const countFromEpochMs = Date.parse(timer.start) + timer.pausedSeconds * MS_PER_SECOND;
  return {
    ...common,
    title: operation,
    countFromEpochMs,
    actions: [{ action: 'pause', label: t('notifications.pause') }, stopAction],
    question: {
      title: t('notifications.questionTitle'),
      body: t('notifications.questionBody', {
        hours: LONG_TIMER_HOURS,
        operation,
        order: orderText,
      }),
      epochMs: countFromEpochMs + LONG_TIMER_HOURS * MS_PER_HOUR,
    },
  };
}
