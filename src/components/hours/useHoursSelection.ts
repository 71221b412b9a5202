import { useCallback, useMemo, useState } from 'react';
import { ALL_TIME, getPeriodAround } from '../../domain/hours/period';
import { findOrder } from '../../domain/orders/orderAggregate';
import { useToday } from '../../hooks/useToday';
import type { HoursFilter, Period } from '../../types/hours';
import type { OrderAggregate } from '../../types/order';

interface Choices extends Omit<HoursFilter, 'range'> {
  /** `null` follows the current week. */
  period: Period | null;
}

const NO_FILTERS = { employeeName: null, orderId: null, isUninvoicedOnly: false };

/** The period and the filters of the book of hours. */
export function useHoursSelection(orders: readonly OrderAggregate[]) {
  const today = useToday();
  const [choices, setChoices] = useState<Choices>({ ...NO_FILTERS, period: null });
  const { employeeName, isUninvoicedOnly } = choices;
  const period = useMemo(
    () => choices.period ?? getPeriodAround('week', today),
    [choices.period, today],
  );
  // The chosen order can be deleted meanwhile, which removes its filter.
  const selectedOrder = choices.orderId ? findOrder({ orders }, choices.orderId) : undefined;
  const orderId = selectedOrder?.order.id ?? null;
  const filter = useMemo<HoursFilter>(
    () => ({ range: period.range, employeeName, orderId, isUninvoicedOnly }),
    [period, employeeName, orderId, isUninvoicedOnly],
  );

  const changeSelection = useCallback(
    (changes: Partial<Choices>) => setChoices(previous => ({ ...previous, ...changes })),
    [],
  );
  const showWholeOrder = useCallback(
    (id: string) => setChoices({ ...NO_FILTERS, orderId: id, period: ALL_TIME }),
    [],
  );

  return {
    period,
    filter,
    selectedOrder,
    hasFilters: employeeName !== null || orderId !== null || isUninvoicedOnly,
    changeSelection,
    showWholeOrder,
    clearFilters: () => changeSelection(NO_FILTERS),
  };
}

export type HoursSelection = ReturnType<typeof useHoursSelection>;
