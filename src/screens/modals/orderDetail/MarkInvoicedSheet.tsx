import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { OperationTotals } from '../../../components/orderDetail/OperationTotals';
import { Banner } from '../../../components/ui/Banner';
import { BottomSheet } from '../../../components/ui/sheets/BottomSheet';
import { SlideToConfirm } from '../../../components/ui/SlideToConfirm';
import { findOverlappingEntryIds } from '../../../domain/entries/overlap';
import { getLocalDate } from '../../../domain/time/timestamps';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectOrders } from '../../../store/selectors';
import type { OrderAggregate } from '../../../types/order';
import type { TimeEntry } from '../../../types/timeEntry';

const MAX_LISTED_OVERLAP_COUNT = 3;

interface MarkInvoicedSheetProps {
  aggregate: OrderAggregate;
  onConfirm(): Promise<void>;
  onClose(): void;
}

export function MarkInvoicedSheet({ aggregate, onConfirm, onClose }: MarkInvoicedSheetProps) {
  const { t } = useTranslation();
  const { formatDate, formatHours, formatInterval } = useFormatters();
  const orders = useAppSelector(selectOrders);
  const { order, entries, summary } = aggregate;
  const uninvoicedEntries = useMemo(
    () => entries.filter(entry => entry.invoicedAt === null),
    [entries],
  );
  const overlappingEntries = useMemo(() => {
    const overlappingIds = findOverlappingEntryIds(orders, uninvoicedEntries);
    return uninvoicedEntries.filter(({ id }) => overlappingIds.has(id));
  }, [orders, uninvoicedEntries]);

  const describeEntry = (entry: TimeEntry) =>
    [entry.employeeName, formatDate(getLocalDate(entry.start)), formatInterval(entry)].join(' · ');
  const overlapLines = [
    ...overlappingEntries.slice(0, MAX_LISTED_OVERLAP_COUNT).map(describeEntry),
    t('orderDetail.markInvoiced.overlapAdvice'),
  ];

  return (
    <BottomSheet
      isVisible
      title={t('orderDetail.markInvoiced.title')}
      message={t('orderDetail.markInvoiced.message', { number: order.number })}
      onClose={onClose}
      footer={<SlideToConfirm label={t('orderDetail.markInvoiced.slide')} onConfirm={onConfirm} />}
    >
      {overlappingEntries.length > 0 && (
        <Banner
          tone="warning"
          title={t('orderDetail.markInvoiced.overlaps', { count: overlappingEntries.length })}
          message={overlapLines.join('\n')}
        />
      )}
      <OperationTotals order={order} entries={uninvoicedEntries} />
      {uninvoicedEntries.length < entries.length && (
        <Banner
          message={t('orderDetail.markInvoiced.invoicedEarlier', {
            hours: formatHours(summary.recordedMinutes - summary.uninvoicedMinutes),
          })}
        />
      )}
    </BottomSheet>
  );
}
