import { sumDurationMinutes } from '../../domain/entries/entryState';
import type { OrderEntries } from '../../domain/hours/filterEntries';
import { sumByEmployee } from '../../domain/hours/subtotals';
import type { Letterhead } from '../../domain/orders/letterhead';
import { formatOrderHeading } from '../../domain/orders/orderHeading';
import { groupBy } from '../../utils/collections';
import { formatReportTotal } from '../decimalHours';
import { sumRowMinutes, type ReportRow } from '../reportRows';
import { html, type Html } from './html';
import { renderPage } from './page';
import type { PdfContext } from './pdfContext';
import { renderAmountTable, renderEntryTable, renderTotal } from './tables';

export interface Timesheet {
  /** The heading, such as the period. It also names the file. */
  title: string;
  /** Empty when no filter applies. */
  filterDescription: string;
  rows: readonly ReportRow[];
  includesNotes: boolean;
}

function renderOrder(
  { order, entries }: OrderEntries,
  timesheet: Timesheet,
  context: PdfContext,
): Html {
  const { t, formatters } = context;
  return html`<h3>
      ${formatOrderHeading(order)} <span class="secondary">· ${order.customerName}</span>
    </h3>
    ${renderEntryTable({ order, entries }, timesheet, context)}
    <p class="subtotal number">
      ${t('pdf.orderSubtotal', { number: order.number })}
      <strong>${formatters.formatHours(sumDurationMinutes(entries))}</strong>
    </p>`;
}

function renderEmployeeTotals(orders: readonly OrderEntries[], { t, formatters }: PdfContext) {
  return renderAmountTable(
    t('pdf.hoursByEmployee'),
    { name: t('pdf.columns.employee'), amount: t('pdf.columns.hours') },
    sumByEmployee(orders).map(({ name, minutes }) => ({
      name,
      amount: formatters.formatHours(minutes),
    })),
  );
}

export function buildTimesheetHtml(
  timesheet: Timesheet,
  letterhead: Letterhead,
  context: PdfContext,
): string {
  const { t } = context;
  const { title, filterDescription, rows } = timesheet;
  const total = formatReportTotal(sumRowMinutes(rows), context);
  const orders = [...groupBy(rows, ({ order }) => order)].map(([order, orderRows]) => ({
    order,
    entries: orderRows.map(({ entry }) => entry),
  }));
  const orderSections = orders.map(orderEntries => renderOrder(orderEntries, timesheet, context));
  const page = {
    letterhead,
    name: t('pdf.timesheet'),
    title,
    facts: [
      { label: t('pdf.selection'), value: filterDescription },
      { label: t('pdf.entries'), value: t('common.entryCount', { count: rows.length }) },
      { label: t('pdf.totalHours'), value: total },
    ],
    content: html`${orderSections} ${renderEmployeeTotals(orders, context)}
    ${renderTotal(t('pdf.totalHours'), total)}`,
  };
  return renderPage(page, context);
}
