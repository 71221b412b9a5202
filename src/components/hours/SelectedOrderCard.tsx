import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { HoursBook } from '../../domain/hours/hoursBook';
import { sumEntries } from '../../domain/hours/subtotals';
import { formatOrderHeading } from '../../domain/orders/orderHeading';
import { useFormatters } from '../../hooks/useFormatters';
import type { OrderAggregate } from '../../types/order';
import { joinDetails } from '../../utils/text';
import { Banner } from '../ui/Banner';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

interface SelectedOrderCardProps {
  aggregate: OrderAggregate;
  /** Filtered to this order. */
  book: HoursBook;
  onShowWholeOrder(): void;
}

/** Shows whom to invoice, and for how many of the selected hours. */
export function SelectedOrderCard({ aggregate, book, onShowWholeOrder }: SelectedOrderCardProps) {
  const { t } = useTranslation();
  const { formatHours } = useFormatters();
  const navigation = useNavigation();
  const { order, entries, summary } = aggregate;
  const { minutes, uninvoicedMinutes } = sumEntries(book.orders[0]?.entries ?? []);
  const hasEntries = book.entryCount > 0;

  return (
    <>
      <RowGroup hasTotalRow={hasEntries}>
        <ListRow
          title={formatOrderHeading(order)}
          subtitle={joinDetails([order.customerName, order.siteAddress])}
          onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
        />
        {minutes !== uninvoicedMinutes && (
          <ListRow title={t('hours.invoiced')} value={formatHours(minutes - uninvoicedMinutes)} />
        )}
        {hasEntries && (
          <ListRow title={t('hours.notInvoiced')} value={formatHours(uninvoicedMinutes)} />
        )}
      </RowGroup>
      {book.entryCount < entries.length && (
        <Banner
          tone="info"
          message={t('hours.partOfOrder', { hours: formatHours(summary.recordedMinutes) })}
          action={{ label: t('hours.showWholeOrder'), onPress: onShowWholeOrder }}
        />
      )}
    </>
  );
}
