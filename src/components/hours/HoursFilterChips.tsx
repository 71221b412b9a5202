import { useTranslation } from 'react-i18next';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import type { HoursSelection } from './useHoursSelection';

export type HoursPicker = 'period' | 'employee' | 'order';

interface HoursFilterChipsProps {
  selection: HoursSelection;
  onOpenPicker(picker: HoursPicker): void;
}

export function HoursFilterChips({ selection, onOpenPicker }: HoursFilterChipsProps) {
  const { t } = useTranslation();
  const { period, filter, selectedOrder, changeSelection } = selection;
  const periodLabel = t(`hours.period.${period.kind}`);

  return (
    <ChipRow isScrollable>
      <Chip
        kind="dropdown"
        label={periodLabel}
        accessibilityLabel={t('hours.period.chipLabel', { period: periodLabel })}
        onPress={() => onOpenPicker('period')}
      />
      {filter.employeeName === null ? (
        <Chip
          kind="dropdown"
          label={t('hours.allEmployees')}
          onPress={() => onOpenPicker('employee')}
        />
      ) : (
        <Chip
          kind="removable"
          label={filter.employeeName}
          onPress={() => changeSelection({ employeeName: null })}
        />
      )}
      {selectedOrder ? (
        <Chip
          kind="removable"
          label={selectedOrder.order.number}
          onPress={() => changeSelection({ orderId: null })}
        />
      ) : (
        <Chip kind="dropdown" label={t('hours.allOrders')} onPress={() => onOpenPicker('order')} />
      )}
      <Chip
        label={t('hours.notInvoiced')}
        isSelected={filter.isUninvoicedOnly}
        onPress={() => changeSelection({ isUninvoicedOnly: !filter.isUninvoicedOnly })}
      />
    </ChipRow>
  );
}
