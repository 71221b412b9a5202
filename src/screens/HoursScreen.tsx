import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common/EmptyState';
import { HoursFilterChips, type HoursPicker } from '../components/hours/HoursFilterChips';
import { HoursList } from '../components/hours/HoursList';
import { listDaySections } from '../components/hours/listDaySections';
import { listTotalSections } from '../components/hours/listTotalSections';
import { NoMatchingHours } from '../components/hours/NoMatchingHours';
import { PeriodCard } from '../components/hours/PeriodCard';
import { SelectedOrderCard } from '../components/hours/SelectedOrderCard';
import { SendReportButton } from '../components/hours/SendReportButton';
import { useHoursSelection } from '../components/hours/useHoursSelection';
import { useOrdersWhileFocused } from '../components/hours/useOrdersWhileFocused';
import { Screen } from '../components/ui/layout/Screen';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { buildHoursBook } from '../domain/hours/hoursBook';
import { buildHoursTotals } from '../domain/hours/hoursTotals';
import { useAppSelector } from '../hooks/useAppStore';
import { useFormatters } from '../hooks/useFormatters';
import { useLocale } from '../hooks/useLocale';
import { selectProfile } from '../store/selectors';
import type { TabParamList } from '../types/navigation';
import { HoursFilterSheets } from './modals/hours/HoursFilterSheets';

const VIEWS = ['entries', 'totals'] as const;

export function HoursScreen({ route, navigation }: BottomTabScreenProps<TabParamList, 'Hours'>) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const formatters = useFormatters();
  const role = useAppSelector(state => selectProfile(state)?.role ?? 'office');
  const orders = useOrdersWhileFocused();
  const selection = useHoursSelection(orders);
  const { period, filter, selectedOrder, changeSelection, showWholeOrder } = selection;
  const [view, setView] = useState<(typeof VIEWS)[number]>('entries');
  const [openPicker, setOpenPicker] = useState<HoursPicker | null>(null);
  const requestedOrderId = route.params?.orderId;

  useEffect(() => {
    if (requestedOrderId) {
      showWholeOrder(requestedOrderId);
      // Clearing the parameter lets the same order be requested again.
      navigation.setParams({ orderId: undefined });
    }
  }, [requestedOrderId, showWholeOrder, navigation]);

  const book = useMemo(() => buildHoursBook(orders, filter), [orders, filter]);
  const sections = useMemo(
    () =>
      view === 'entries'
        ? listDaySections(orders, book, period, formatters)
        : listTotalSections(buildHoursTotals(book, filter), language, changeSelection),
    [view, orders, book, period, filter, formatters, language, changeSelection],
  );

  if (orders.every(({ entries }) => entries.length === 0)) {
    return (
      <Screen title={t('hours.title')}>
        <EmptyState
          icon="book-clock-outline"
          title={t('hours.empty.title')}
          message={t(`hours.empty.${role}`)}
          action={{ label: t('hours.empty.action'), onPress: () => navigation.navigate('Orders') }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('hours.title')}
      isScrollable={false}
      headerAction={<SendReportButton filter={filter} isDisabled={book.entryCount === 0} />}
    >
      <HoursList
        // Another order or employee starts at the top.
        key={`${filter.orderId}/${filter.employeeName}`}
        sections={sections}
        // The order's card already says that the filters hide its entries.
        emptyState={
          selectedOrder?.entries.length ? null : <NoMatchingHours selection={selection} />
        }
        header={
          <>
            <HoursFilterChips selection={selection} onOpenPicker={setOpenPicker} />
            <PeriodCard book={book} selection={selection} />
            {selectedOrder && (
              <SelectedOrderCard
                aggregate={selectedOrder}
                book={book}
                onShowWholeOrder={() => showWholeOrder(selectedOrder.order.id)}
              />
            )}
            {book.entryCount > 0 && (
              <SegmentedControl
                label={t('hours.views.label')}
                options={VIEWS.map(value => ({ value, label: t(`hours.views.${value}`) }))}
                value={view}
                onChange={setView}
              />
            )}
          </>
        }
      />
      <HoursFilterSheets
        openPicker={openPicker}
        orders={orders}
        selection={selection}
        onClose={() => setOpenPicker(null)}
      />
    </Screen>
  );
}
