import { useTranslation } from 'react-i18next';
import { getOperationName } from '../../../domain/orders/operations';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectTimer } from '../../../store/selectors';
import type { WorkOrder } from '../../../types/order';
import { Banner } from '../../ui/Banner';

/** Renders nothing unless the timer runs on `order`. */
export function RunningTimerNotice({ order }: { order: WorkOrder }) {
  const { t } = useTranslation();
  const timer = useAppSelector(selectTimer);
  if (timer?.orderId !== order.id) {
    return null;
  }
  const operation = getOperationName(order, timer.operationId);
  return (
    <Banner
      tone="warning"
      icon="timer-outline"
      title={t('signature.timerTitle')}
      message={t('signature.timerMessage', { operation })}
    />
  );
}
