import { isAdjustment } from '../domain/entries/entryState';
import { getOperationName } from '../domain/orders/operations';
import { formatOrderHeading } from '../domain/orders/orderHeading';
import { formatMinutes } from '../domain/time/durationText';
import { formatDayOffset, getLocalDate, getLocalTime } from '../domain/time/timestamps';
import { formatNumber } from '../i18n/formatNumber';
import type { Language } from '../types/profile';
import type { Material } from '../types/timeEntry';
import { groupBy } from '../utils/collections';
import { memoize } from '../utils/memoize';
import { normalizeName } from '../utils/text';
import type { DocumentContext } from './documentContext';
import { sumRowMinutes, type ReportRow } from './reportRows';

const INDENT = '  ';

/** Returns `2.5 m²`, or `3` without a unit. */
export function formatQuantity({ quantity, unit }: Material, language: Language): string {
  return `${formatNumber(quantity, language)} ${unit}`.trim();
}

/** Returns `6.5 m² Floor tiles · 2 bags Tile adhesive`. */
export function formatMaterials(materials: readonly Material[], language: Language): string {
  return materials
    .map(material => `${formatQuantity(material, language)} ${material.name}`)
    .join(' · ');
}

/** Its lines read `WO-0012 Bathroom renovation – Tiling: 2024-05-06 07:30–12:00, break 30, 4:00 h`. */
function createLineFormatter({ t }: DocumentContext) {
  // Translating takes most of a line's time, and thousands of entries share a few values.
  const formatHours = memoize((minutes: number) =>
    t('common.hours', { duration: formatMinutes(minutes) }),
  );
  const formatBreak = memoize((minutes: number) => t('common.breakMinutes', { minutes }));

  return ({ order, entry }: ReportRow): string => {
    const { start, end } = entry;
    const subject = `${formatOrderHeading(order)} – ${getOperationName(order, entry.operationId)}`;
    const hours = formatHours(entry.durationMin);
    if (end === null) {
      return `${subject}: ${getLocalDate(start)}, ${hours}`;
    }
    const interval = `${getLocalTime(start)}–${getLocalTime(end)}${formatDayOffset(start, end)}`;
    return `${subject}: ${getLocalDate(start)} ${interval}, ${formatBreak(entry.breakMin)}, ${hours}`;
  };
}

export function formatEntryLine(row: ReportRow, context: DocumentContext): string {
  return createLineFormatter(context)(row);
}

/** Returns the lines that stand indented beneath an entry's line. */
export function listEntryDetails({ entry }: ReportRow, context: DocumentContext): string[] {
  return [
    ...(isAdjustment(entry) ? [context.t('documents.adjustment')] : []),
    ...entry.note.split('\n').filter(line => line.trim() !== ''),
    ...entry.materials.map(
      material => `+ ${formatQuantity(material, context.language)} ${material.name}`,
    ),
  ];
}

export function formatTotalLine(rows: readonly ReportRow[], { t }: DocumentContext): string {
  return t('documents.total', { duration: formatMinutes(sumRowMinutes(rows)) });
}

/** Returns the text form: a heading and the lines of each employee, and then the total. */
export function buildHoursText(rows: readonly ReportRow[], context: DocumentContext): string {
  const formatLine = createLineFormatter(context);
  const rowsByEmployee = groupBy(rows, ({ entry }) => normalizeName(entry.employeeName));
  const sections = [...rowsByEmployee.values()].map(employeeRows =>
    [
      context.t('documents.employeeHeading', { name: employeeRows[0]?.entry.employeeName }),
      ...employeeRows.flatMap(row => [
        formatLine(row),
        ...listEntryDetails(row, context).map(line => `${INDENT}${line}`),
      ]),
    ].join('\n'),
  );
  return [...sections, formatTotalLine(rows, context)].join('\n\n');
}
