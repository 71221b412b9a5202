import type { OrderRecords } from '../../types/order';
import { isUnsentEntry, sumDurationMinutes } from '../entries/entryState';

export interface DataSummary {
  orderCount: number;
  entryCount: number;
  recordedMinutes: number;
  unsentMinutes: number;
  uninvoicedMinutes: number;
}

/** Counts what a restore brings, or what a restore or a deletion removes. */
export function summarizeData(orders: readonly OrderRecords[]): DataSummary {
  const entries = orders.flatMap(records => records.entries);
  return {
    orderCount: orders.length,
    entryCount: entries.length,
    recordedMinutes: sumDurationMinutes(entries),
    unsentMinutes: sumDurationMinutes(entries.filter(isUnsentEntry)),
    uninvoicedMinutes: sumDurationMinutes(entries.filter(entry => entry.invoicedAt === null)),
  };
}
