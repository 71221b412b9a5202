import { useTranslation } from 'react-i18next';
import { getOperationName } from '../../domain/orders/operations';
import { useAppSelector } from '../../hooks/useAppStore';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { selectTimer } from '../../store/selectors';
import type { WorkOrder } from '../../types/order';
import { useTimerControls } from '../timer/useTimerControls';
import { Banner } from '../ui/Banner';

/** Says that a mail or sheet lacks the running time. Renders nothing for a timer on another order. */
export function RunningTimerBanner({ orders }: { orders: readonly WorkOrder[] }) {
  const { t } = useTranslation();
  const timer = useAppSelector(selectTimer);
  const { run: stopTimer } = useAsyncHandler(useTimerControls().stop);
  const order = orders.find(({ id }) => id === timer?.orderId);
  if (!timer || !order) {
    return null;
  }
  const operation = getOperationName(order, timer.operationId);
  return (
    <Banner
      tone="warning"
      icon="timer-outline"
      message={t('sendTimes.timerRunning', { operation })}
      action={{ label: t('timer.stop'), onPress: stopTimer }}
    />
  );
}
