import type { OrderEntries } from '../domain/hours/filterEntries';
import type { WorkOrder } from '../types/order';
import type { TimeEntry } from '../types/timeEntry';
import { compareStrings } from '../utils/collections';

export interface ReportRow {
  order: WorkOrder;
  entry: TimeEntry;
}

/** Returns the rows of a text, table or timesheet, sorted by order number and then by start. */
export function listReportRows(groups: readonly OrderEntries[]): ReportRow[] {
  return [...groups]
    .sort((left, right) => compareStrings(left.order.number, right.order.number))
    .flatMap(({ order, entries }) => entries.map(entry => ({ order, entry })));
}

export function sumRowMinutes(rows: readonly ReportRow[]): number {
  return rows.reduce((sum, { entry }) => sum + entry.durationMin, 0);
}
