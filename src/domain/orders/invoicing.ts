import type { OrderRecords, WorkOrder } from '../../types/order';
import type { UtcTimestamp } from '../../types/time';
import type { TimeEntry } from '../../types/timeEntry';
import { fail } from '../../utils/result';
import { sumDurationMinutes } from '../entries/entryState';
import { planChange, type Plan, type PlanContext } from '../plan';
import { toUtcTimestamp } from '../time/timestamps';
import { getOrder, updateOrderFields } from './orderAggregate';
import { getOrderWithoutTimer } from './orderStatus';

export function canMarkInvoiced({ status }: WorkOrder): boolean {
  return status === 'done' || status === 'in_progress';
}

export function canUndoInvoicing({ status, lastInvoicing }: WorkOrder): boolean {
  return lastInvoicing !== null && status !== 'archived';
}

/** Returns the minutes that undoing the last Mark invoiced would take back. */
export function sumLastInvoicedMinutes({ order, entries }: OrderRecords): number {
  const invoicedAt = order.lastInvoicing?.invoicedAt;
  return sumDurationMinutes(entries.filter(entry => entry.invoicedAt === invoicedAt));
}

/** Undo finds an invoicing's entries by timestamp, so it differs from every earlier one. */
function createInvoicingTimestamp(entries: readonly TimeEntry[], epochMs: number): UtcTimestamp {
  const usedTimestamps = new Set(entries.map(entry => entry.invoicedAt));
  let uniqueEpochMs = epochMs;
  while (usedTimestamps.has(toUtcTimestamp(uniqueEpochMs))) {
    uniqueEpochMs += 1;
  }
  return toUtcTimestamp(uniqueEpochMs);
}

function replaceInvoicedAt(
  entries: readonly TimeEntry[],
  previous: UtcTimestamp | null,
  invoicedAt: UtcTimestamp | null,
): TimeEntry[] {
  return entries.map(entry => (entry.invoicedAt === previous ? { ...entry, invoicedAt } : entry));
}

export function planMarkInvoiced({ data, epochMs }: PlanContext, orderId: string): Plan {
  const found = getOrderWithoutTimer(data, orderId);
  if (!found.ok) {
    return found;
  }
  const { order, entries } = found.value;
  if (!canMarkInvoiced(order)) {
    return fail('statusChangeNotAllowed');
  }
  const invoicedAt = createInvoicingTimestamp(entries, epochMs);
  const invoiced = updateOrderFields(
    { ...found.value, entries: replaceInvoicedAt(entries, null, invoicedAt) },
    { status: 'invoiced', lastInvoicing: { invoicedAt, previousStatus: order.status } },
  );
  return planChange({ savedOrders: [invoiced] });
}

export function planUndoInvoicing({ data }: PlanContext, orderId: string): Plan {
  const found = getOrder(data, orderId);
  if (!found.ok) {
    return found;
  }
  const { order, entries } = found.value;
  if (order.lastInvoicing === null || !canUndoInvoicing(order)) {
    return fail('statusChangeNotAllowed');
  }
  const { invoicedAt, previousStatus } = order.lastInvoicing;
  const uninvoiced = updateOrderFields(
    { ...found.value, entries: replaceInvoicedAt(entries, invoicedAt, null) },
    { status: order.status === 'invoiced' ? previousStatus : order.status, lastInvoicing: null },
  );
  return planChange({ savedOrders: [uninvoiced] });
}
