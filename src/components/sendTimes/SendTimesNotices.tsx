import { useTranslation } from 'react-i18next';
import { isEverythingSent } from '../../domain/transfer/unsentChanges';
import type { OrderAggregate } from '../../types/order';
import { RunningTimerBanner } from '../transfer/RunningTimerBanner';
import { Banner } from '../ui/Banner';

interface SendTimesNoticesProps {
  orders: readonly OrderAggregate[];
  /** The orders with unsent changes that do not fit into this mail. */
  deferredOrderCount: number;
}

export function SendTimesNotices({ orders, deferredOrderCount }: SendTimesNoticesProps) {
  const { t } = useTranslation();

  return (
    <>
      {orders.every(isEverythingSent) && (
        <Banner tone="info" message={t('sendTimes.nothingUnsentHint')} />
      )}
      {deferredOrderCount > 0 && (
        <Banner tone="info" message={t('sendTimes.orderLimit', { count: deferredOrderCount })} />
      )}
      <RunningTimerBanner orders={orders.map(({ order }) => order)} />
    </>
  );
}
