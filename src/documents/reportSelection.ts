import { formatOrderHeading } from '../domain/orders/orderHeading';
import type { Translator } from '../i18n/translator';
import type { HoursFilter } from '../types/hours';
import type { WorkOrder } from '../types/order';
import type { DateRange } from '../types/time';
import { joinDetails } from '../utils/text';
import { buildFileName } from './fileNames';

/** What a report covers. `order` is the one that `filter.orderId` names. */
export interface ReportSelection {
  filter: HoursFilter;
  order: WorkOrder | undefined;
  /** The filter's range, or for all time the days that have entries. */
  range: DateRange | null;
}

function listDates(range: DateRange | null): string[] {
  return range ? [...new Set([range.firstDate, range.lastDate])] : [];
}

/** Returns `2027-01-11 – 2027-01-17`. */
export function describeRange({ range }: ReportSelection, t: Translator): string {
  return listDates(range).join(' – ') || t('hours.period.allTime');
}

/** Returns `WO-0012 Bathroom renovation · Alex · Not invoiced`, or no text without filters. */
export function describeFilters(
  { filter, order }: Omit<ReportSelection, 'range'>,
  t: Translator,
): string {
  return joinDetails([
    order && formatOrderHeading(order),
    filter.employeeName,
    filter.isUninvoicedOnly && t('hours.notInvoiced'),
  ]);
}

/** Returns a name such as `hours-WO-0012-Alex-2027-01-11-2027-01-17.csv`. */
export function buildReportFileName(
  kind: 'hours' | 'materials' | 'timesheet',
  { filter, order, range }: ReportSelection,
  t: Translator,
): string {
  const parts = [t(`report.fileNames.${kind}`), order?.number ?? '', filter.employeeName ?? ''];
  return buildFileName([...parts, ...listDates(range)], kind === 'timesheet' ? 'pdf' : 'csv');
}
