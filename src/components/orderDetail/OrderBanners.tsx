import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { OrderAggregate } from '../../types/order';
import { Banner } from '../ui/Banner';

/** Says why an order takes no more time, or how much of a reopened order is invoiced. */
export function OrderBanners({ aggregate }: { aggregate: OrderAggregate }) {
  const { t } = useTranslation();
  const { formatHours, formatTimestamp } = useFormatters();
  const { order, entries, summary } = aggregate;
  const isPartlyInvoiced =
    entries.some(entry => entry.invoicedAt !== null) &&
    entries.some(entry => entry.invoicedAt === null);

  return (
    <>
      {order.status === 'archived' && (
        <Banner icon="archive-outline" message={t('orderDetail.banners.archived')} />
      )}
      {order.status === 'invoiced' && order.lastInvoicing && (
        <Banner
          tone="info"
          icon="lock-outline"
          message={t('orderDetail.banners.invoiced', {
            time: formatTimestamp(order.lastInvoicing.invoicedAt),
          })}
        />
      )}
      {isPartlyInvoiced && (
        <Banner
          tone="info"
          icon="receipt-text-outline"
          message={t('orderDetail.banners.partlyInvoiced', {
            invoiced: formatHours(summary.recordedMinutes - summary.uninvoicedMinutes),
            uninvoiced: formatHours(summary.uninvoicedMinutes),
          })}
        />
      )}
    </>
  );
}
