import { useTranslation } from 'react-i18next';
import { sumRowMinutes, type ReportRow } from '../../documents/reportRows';
import { countUnsent } from '../../domain/orderList/orderListSummary';
import { formatMinutes } from '../../domain/time/durationText';
import type { Translator } from '../../i18n/translator';
import type { OrderAggregate } from '../../types/order';
import { SummaryCard } from '../ui/SummaryCard';

interface TimesSummaryCardProps {
  orders: readonly OrderAggregate[];
  rows: readonly ReportRow[];
}

function describeUnsent(orders: readonly OrderAggregate[], t: Translator): string {
  const { entryCount, changeCount } = countUnsent(orders);
  if (entryCount > 0) {
    return t('orders.unsentEntries', { count: entryCount });
  }
  return changeCount > 0
    ? t('orders.unsentChanges', { count: changeCount })
    : t('sendTimes.summary.nothingUnsent');
}

export function TimesSummaryCard({ orders, rows }: TimesSummaryCardProps) {
  const { t } = useTranslation();
  const subject =
    orders.length === 1
      ? orders[0]?.order.number
      : t('common.orderCount', { count: orders.length });
  const sentCount = rows.filter(({ entry }) => entry.sentAt !== null).length;

  return (
    <SummaryCard
      caption={`${subject} · ${describeUnsent(orders, t)}`}
      value={formatMinutes(sumRowMinutes(rows))}
      unit={t('common.hourUnit')}
      detail={sentCount > 0 ? t('sendTimes.summary.includesSent', { count: sentCount }) : undefined}
    />
  );
}
