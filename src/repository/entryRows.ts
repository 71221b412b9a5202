import type { TimeEntry } from '../types/timeEntry';

// Entries are stored as arrays without field names, and without the texts that repeat those of the
// row above, because parsing text takes most of the time at start. A change of the columns is a
// change of the storage format.

/** Stands for the text in the same column of the row above. */
const REPEATED = 0;

function omitRepeated<Text extends string | null>(text: Text, textAbove: Text | undefined) {
  return text !== null && text === textAbove ? REPEATED : text;
}

function toEntryRow(entry: TimeEntry, above: TimeEntry | undefined) {
  return [
    entry.id,
    omitRepeated(entry.operationId, above?.operationId),
    omitRepeated(entry.employeeName, above?.employeeName),
    entry.start,
    entry.end,
    entry.breakMin,
    entry.manualMinutes,
    entry.roundingMin,
    entry.note,
    entry.materials,
    entry.durationMin,
    omitRepeated(entry.source, above?.source),
    entry.revision,
    omitRepeated(entry.createdAt, above?.createdAt),
    omitRepeated(entry.sentAt, above?.sentAt),
    entry.wasSent,
    omitRepeated(entry.invoicedAt, above?.invoicedAt),
    entry.adjustedEntryId,
    entry.hasAdjustments,
  ] as const;
}

export function toEntryRows(entries: readonly TimeEntry[]) {
  return entries.map((entry, index) => toEntryRow(entry, entries[index - 1]));
}

type EntryRow = ReturnType<typeof toEntryRow>;

const COLUMN_COUNT: EntryRow['length'] = 19;

/** Reads by index, because destructuring an array runs its iterator for every column. */
function toEntry(row: EntryRow, orderId: string, above: TimeEntry): TimeEntry {
  return {
    id: row[0],
    orderId,
    operationId: row[1] === REPEATED ? above.operationId : row[1],
    employeeName: row[2] === REPEATED ? above.employeeName : row[2],
    start: row[3],
    end: row[4],
    breakMin: row[5],
    manualMinutes: row[6],
    roundingMin: row[7],
    note: row[8],
    materials: row[9],
    durationMin: row[10],
    source: row[11] === REPEATED ? above.source : row[11],
    revision: row[12],
    createdAt: row[13] === REPEATED ? above.createdAt : row[13],
    sentAt: row[14] === REPEATED ? above.sentAt : row[14],
    wasSent: row[15],
    invoicedAt: row[16] === REPEATED ? above.invoicedAt : row[16],
    adjustedEntryId: row[17],
    hasAdjustments: row[18],
  };
}

/** Checks the length, `start` and `durationMin`, on which sorting and totals depend. */
function isEntryRow(row: unknown): row is EntryRow {
  return (
    Array.isArray(row) &&
    row.length === COLUMN_COUNT &&
    typeof row[3] === 'string' &&
    typeof row[10] === 'number'
  );
}

function hasRepeatedText(row: EntryRow): boolean {
  return [row[1], row[2], row[11], row[13], row[14], row[16]].includes(REPEATED);
}

/** Returns `null` when `value` is not a list of rows. */
export function toEntries(value: unknown, orderId: string): TimeEntry[] | null {
  if (!Array.isArray(value)) {
    return null;
  }
  const entries: TimeEntry[] = [];
  for (let index = 0; index < value.length; index += 1) {
    const row: unknown = value[index];
    if (!isEntryRow(row) || (index === 0 && hasRepeatedText(row))) {
      return null;
    }
    // The first row repeats nothing, so it never reads the entry above.
    entries[index] = toEntry(row, orderId, entries[Math.max(0, index - 1)] as TimeEntry);
  }
  return entries;
}
