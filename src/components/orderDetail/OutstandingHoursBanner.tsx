import { useTranslation } from 'react-i18next';
import { requiresInvoicing, requiresSending } from '../../domain/orders/orderActions';
import { useFormatters } from '../../hooks/useFormatters';
import type { OrderAggregate } from '../../types/order';
import type { Role } from '../../types/profile';
import { Banner } from '../ui/Banner';

interface OutstandingHoursBannerProps {
  aggregate: OrderAggregate;
  role: Role;
  tone: 'warning' | 'error';
}

/** Names what is not yet sent or invoiced. Renders nothing when there is no such thing. */
export function OutstandingHoursBanner({ aggregate, role, tone }: OutstandingHoursBannerProps) {
  const { t } = useTranslation();
  const { formatHours } = useFormatters();
  const { order, entries, summary } = aggregate;
  const { unsentEntryCount, unsentChangeCount } = summary;
  const lines = [
    requiresSending(order, role) &&
      unsentEntryCount > 0 &&
      t('orderDetail.outstanding.unsent', { hours: formatHours(summary.unsentMinutes) }),
    requiresSending(order, role) &&
      unsentChangeCount > unsentEntryCount &&
      t('orders.unsentChanges', { count: unsentChangeCount - unsentEntryCount }),
    requiresInvoicing(order, role) &&
      entries.some(entry => entry.invoicedAt === null) &&
      t('orderDetail.outstanding.uninvoiced', { hours: formatHours(summary.uninvoicedMinutes) }),
  ].filter(Boolean);

  return lines.length > 0 ? <Banner tone={tone} message={lines.join('\n')} /> : null;
}
