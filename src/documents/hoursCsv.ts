import { isAdjustment } from '../domain/entries/entryState';
import { getOperationName } from '../domain/orders/operations';
import { getLocalDate, getLocalTime } from '../domain/time/timestamps';
import { encodeCsv, toNumberCell, toTextCell } from './csv';
import { toHundredthsOfHours } from './decimalHours';
import type { DocumentContext } from './documentContext';
import type { ReportRow } from './reportRows';

export const ENTRY_COLUMNS = ['orderNumber', 'operation', 'employee', 'date'] as const;

const HOURS_COLUMNS = [...ENTRY_COLUMNS, 'start', 'end', 'break', 'hours', 'note'] as const;

/** Returns the cells of `ENTRY_COLUMNS`. */
export function toEntryCells({ order, entry }: ReportRow): string[] {
  return [
    toTextCell(order.number),
    toTextCell(getOperationName(order, entry.operationId)),
    toTextCell(entry.employeeName),
    getLocalDate(entry.start),
  ];
}

/** Each hours cell is the step in the rounded running total, so the column sums to the total. */
export function buildHoursCsv(
  rows: readonly ReportRow[],
  { t, csvFormat }: DocumentContext,
  { includesNotes }: { includesNotes: boolean },
): string {
  const adjustmentLabel = t('documents.adjustment');
  let totalMinutes = 0;
  const dataRows = rows.map(row => {
    const { entry } = row;
    const previousHundredths = toHundredthsOfHours(totalMinutes);
    totalMinutes += entry.durationMin;
    const hours = (toHundredthsOfHours(totalMinutes) - previousHundredths) / 100;
    const noteParts = [isAdjustment(entry) && adjustmentLabel, includesNotes && entry.note];
    return toEntryCells(row).concat(
      entry.end === null ? '' : getLocalTime(entry.start),
      entry.end === null ? '' : getLocalTime(entry.end),
      String(entry.breakMin),
      toNumberCell(hours.toFixed(2), csvFormat),
      toTextCell(noteParts.filter(Boolean).join(': ')),
    );
  });
  const headerRow = HOURS_COLUMNS.map(column => t(`documents.columns.${column}`));
  return encodeCsv([headerRow, ...dataRows], csvFormat);
}
