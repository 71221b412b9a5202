import type { HoursBook } from '../domain/hours/hoursBook';
import { buildHoursTotals } from '../domain/hours/hoursTotals';
import type { Subtotal } from '../domain/hours/subtotals';
import { formatOrderHeading } from '../domain/orders/orderHeading';
import { formatMinutes } from '../domain/time/durationText';
import type { HoursFilter } from '../types/hours';
import type { OrderAggregate } from '../types/order';
import type { Material } from '../types/timeEntry';
import { joinDetails } from '../utils/text';
import { formatReportTotal } from './decimalHours';
import type { DocumentContext } from './documentContext';
import { formatQuantity } from './hoursText';
import { describeFilters, describeRange, type ReportSelection } from './reportSelection';

/** Android passes the body in an intent, which holds well under 1 MB. An order's 50 operations fit. */
export const MAX_SECTION_LINE_COUNT = 50;

/** Beyond a month, daily totals are no longer a summary. */
const MAX_DAY_COUNT = 31;

type TextContext = Pick<DocumentContext, 't' | 'language'>;

interface ReportSource {
  filter: HoursFilter;
  /** Built with `filter`. */
  book: HoursBook;
  /** The order that `filter.orderId` names. */
  aggregate: OrderAggregate | undefined;
}

/** A report's text summary, and the entries from which its attachments are written. */
export interface ReportMail {
  selection: ReportSelection;
  book: HoursBook;
  tables: ('hours' | 'materials')[];
  subject: string;
  body: string;
}

function listOrderLines(
  { order, entries, summary }: OrderAggregate,
  book: HoursBook,
  context: TextContext,
): string[] {
  const { t } = context;
  const hours = formatReportTotal(summary.recordedMinutes, context);
  return [
    t('report.mail.customer', { name: order.customerName }),
    order.siteAddress && t('report.mail.site', { address: order.siteAddress }),
    book.entryCount < entries.length ? t('report.mail.partOfOrder', { hours }) : '',
  ];
}

function listSections(book: HoursBook, filter: HoursFilter, context: TextContext): string[] {
  const { t, language } = context;
  const totals = buildHoursTotals(book, filter);
  const days = book.weeks.flatMap(week => week.days).reverse();

  function formatLine(label: string, minutes: number): string {
    return `${label}: ${formatReportTotal(minutes, context)}`;
  }

  function formatSubtotal(label: string, { minutes, uninvoicedMinutes }: Subtotal): string {
    const line = formatLine(label, minutes);
    const duration = t('common.hours', { duration: formatMinutes(uninvoicedMinutes) });
    const invoicingText =
      uninvoicedMinutes === 0
        ? t('report.mail.invoiced')
        : t('hours.partNotInvoiced', { duration });
    return minutes === uninvoicedMinutes ? line : `${line}, ${invoicingText}`;
  }

  function formatMaterial(material: Material): string {
    return `${material.name}: ${formatQuantity(material, language)}`;
  }

  function formatSection<Item>(title: string, items: Item[], formatItem: (item: Item) => string) {
    const lines = items.slice(0, MAX_SECTION_LINE_COUNT).map(formatItem);
    const omittedCount = items.length - lines.length;
    if (omittedCount > 0) {
      lines.push(t('report.mail.moreLines', { omittedCount }));
    }
    return lines.length > 0 ? [title, ...lines].join('\n') : '';
  }

  const { minutes, uninvoicedMinutes } = totals.total;
  const invoicingLines = [
    formatLine(t('hours.invoiced'), minutes - uninvoicedMinutes),
    formatLine(t('hours.notInvoiced'), uninvoicedMinutes),
  ];
  return [
    [
      formatLine(t('common.total'), minutes),
      ...(minutes === uninvoicedMinutes ? [] : invoicingLines),
    ].join('\n'),
    formatSection(t('hours.totals.operations'), totals.operations, operation =>
      formatSubtotal(operation.name, operation),
    ),
    formatSection(t('hours.totals.employees'), totals.employees, employee =>
      formatSubtotal(employee.name, employee),
    ),
    formatSection(t('hours.totals.orders'), totals.orders, ({ order, ...subtotal }) =>
      formatSubtotal(`${formatOrderHeading(order)} (${order.customerName})`, subtotal),
    ),
    formatSection(t('report.mail.byDay'), days.length <= MAX_DAY_COUNT ? days : [], day =>
      formatLine(day.date, day.minutes),
    ),
    formatSection(t('hours.totals.materials'), totals.materials, formatMaterial),
    formatSection(
      t('hours.totals.uninvoicedMaterials'),
      totals.uninvoicedMaterials,
      formatMaterial,
    ),
  ];
}

export function buildReportMail(
  { filter, book, aggregate }: ReportSource,
  context: TextContext,
): ReportMail {
  const { t } = context;
  const selection = { filter, order: aggregate?.order, range: filter.range ?? book.entryRange };
  const rangeLine = t('report.mail.heading', { dates: describeRange(selection, t) });
  const filterLine = describeFilters(selection, t);
  const orderLines = aggregate ? listOrderLines(aggregate, book, context) : [];
  const heading = [rangeLine, filterLine, ...orderLines].filter(Boolean).join('\n');
  const hasMaterials = book.orders.some(({ entries }) =>
    entries.some(entry => entry.materials.length > 0),
  );
  return {
    selection,
    book,
    tables: hasMaterials ? ['hours', 'materials'] : ['hours'],
    subject: joinDetails([rangeLine, filterLine]),
    body: [heading, ...listSections(book, filter, context)].filter(Boolean).join('\n\n'),
  };
}
