import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { HoursPicker } from '../../../components/hours/HoursFilterChips';
import type { HoursSelection } from '../../../components/hours/useHoursSelection';
import { OptionSheet } from '../../../components/ui/sheets/OptionSheet';
import { listOrdersByLastEntry } from '../../../domain/hours/filterEntries';
import { sumByEmployee } from '../../../domain/hours/subtotals';
import type { OrderAggregate } from '../../../types/order';
import { PeriodSheet } from './PeriodSheet';

interface HoursFilterSheetsProps {
  openPicker: HoursPicker | null;
  orders: readonly OrderAggregate[];
  selection: HoursSelection;
  onClose(): void;
}

function listEmployeeOptions(orders: readonly OrderAggregate[]) {
  return sumByEmployee(orders).map(({ name }) => ({ value: name, label: name }));
}

function listOrderOptions(orders: readonly OrderAggregate[]) {
  return listOrdersByLastEntry(orders).map(({ order }) => ({
    value: order.id,
    label: order.title,
    description: `${order.number} · ${order.customerName}`,
  }));
}

export function HoursFilterSheets({
  openPicker,
  orders,
  selection,
  onClose,
}: HoursFilterSheetsProps) {
  const { t } = useTranslation();
  const { period, filter, changeSelection } = selection;
  // The options come from all stored entries, so they are listed only for an open sheet.
  const employeeOptions = useMemo(
    () => (openPicker === 'employee' ? listEmployeeOptions(orders) : []),
    [openPicker, orders],
  );
  const orderOptions = useMemo(
    () => (openPicker === 'order' ? listOrderOptions(orders) : []),
    [openPicker, orders],
  );

  return (
    <>
      <PeriodSheet
        isVisible={openPicker === 'period'}
        period={period}
        onSelect={selectedPeriod => changeSelection({ period: selectedPeriod })}
        onClose={onClose}
      />
      <OptionSheet
        isVisible={openPicker === 'employee'}
        title={t('hours.employee')}
        options={[{ value: null, label: t('hours.allEmployees') }, ...employeeOptions]}
        value={filter.employeeName}
        onSelect={employeeName => changeSelection({ employeeName })}
        onClose={onClose}
      />
      <OptionSheet
        isVisible={openPicker === 'order'}
        title={t('hours.order')}
        options={[{ value: null, label: t('hours.allOrders') }, ...orderOptions]}
        value={filter.orderId}
        onSelect={orderId => changeSelection({ orderId })}
        onClose={onClose}
      />
    </>
  );
}
