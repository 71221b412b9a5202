import type { DateRange } from './time';

/** Selects entries for the book of hours and its report. A `null` field selects all. */
export interface HoursFilter {
  range: DateRange | null;
  employeeName: string | null;
  orderId: string | null;
  isUninvoicedOnly: boolean;
}

export type BoundedPeriod = { kind: 'week' | 'month' | 'custom'; range: DateRange };

export type Period = BoundedPeriod | { kind: 'allTime'; range: null };
