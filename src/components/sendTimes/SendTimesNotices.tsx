import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectTimer } from '../../store/selectors';
import type { OrderAggregate } from '../../types/order';
import { Banner } from '../ui/Banner';

interface SendTimesNoticesProps {
  orders: readonly OrderAggregate[];
  /** The orders with unsent changes that do not fit into this mail. */
  deferredOrderCount: number;
}

export function SendTimesNotices({ orders, deferredOrderCount }: SendTimesNoticesProps) {
  const { t } = useTranslation();
  const timerOrderId = useAppSelector(state => selectTimer(state)?.orderId);
  const isResend = orders.every(
    ({ summary, entries }) =>
      summary.unsentChangeCount === 0 && entries.some(entry => entry.wasSent),
  );

  return (
    <>
      {isResend && <Banner tone="info" message={t('sendTimes.nothingUnsentHint')} />}
      {deferredOrderCount > 0 && (
        <Banner tone="info" message={t('sendTimes.orderLimit', { count: deferredOrderCount })} />
      )}
      {orders.some(({ order }) => order.id === timerOrderId) && (
        <Banner tone="warning" icon="timer-outline" message={t('sendTimes.timerRunning')} />
      )}
    </>
  );
}
