import type { TimeEntry } from '../types/timeEntry';

// Entries are stored as arrays, without field names. That halves the text to read and parse at
// start. A change of the columns is a change of the storage format.

export function toEntryRow(entry: TimeEntry) {
  return [
    entry.id,
    entry.operationId,
    entry.employeeName,
    entry.start,
    entry.end,
    entry.breakMin,
    entry.manualMinutes,
    entry.roundingMin,
    entry.note,
    entry.materials,
    entry.durationMin,
    entry.source,
    entry.revision,
    entry.createdAt,
    entry.sentAt,
    entry.wasSent,
    entry.invoicedAt,
    entry.adjustedEntryId,
    entry.hasAdjustments,
  ] as const;
}

export type EntryRow = ReturnType<typeof toEntryRow>;

const COLUMN_COUNT: EntryRow['length'] = 19;

/** Reads by index, because destructuring an array runs its iterator for every column. */
export function toEntry(row: EntryRow, orderId: string): TimeEntry {
  return {
    id: row[0],
    orderId,
    operationId: row[1],
    employeeName: row[2],
    start: row[3],
    end: row[4],
    breakMin: row[5],
    manualMinutes: row[6],
    roundingMin: row[7],
    note: row[8],
    materials: row[9],
    durationMin: row[10],
    source: row[11],
    revision: row[12],
    createdAt: row[13],
    sentAt: row[14],
    wasSent: row[15],
    invoicedAt: row[16],
    adjustedEntryId: row[17],
    hasAdjustments: row[18],
  };
}

/** Checks the length, `start` and `durationMin`, on which sorting and totals depend. */
function isEntryRow(row: unknown): boolean {
  return (
    Array.isArray(row) &&
    row.length === COLUMN_COUNT &&
    typeof row[3] === 'string' &&
    typeof row[10] === 'number'
  );
}

export function isEntryRowList(value: unknown): value is EntryRow[] {
  return Array.isArray(value) && value.every(isEntryRow);
}
