import type { RoundingMin } from '../../types/profile';
import type { Result } from '../../types/result';
import type { TimeZone } from '../../types/time';
import type { EntryContent } from '../../types/timeEntry';
import type { TransferEntry } from '../../types/transfer';
import { fail, succeed } from '../../utils/result';
import { findDurationError } from '../duration';
import { toDurationOnlyStart } from '../entries/resolveEntryForm';
import { normalizeTimestamp } from '../time/importedTimestamp';

/** Converts the entry at `index` of a payload to the stored form, and checks its duration. */
export function toImportedContent(
  entry: TransferEntry,
  index: number,
  defaults: { timeZone: TimeZone; roundingMin: RoundingMin },
): Result<EntryContent> {
  const record = { type: 'entry', index } as const;
  const start = normalizeTimestamp(entry.start, defaults.timeZone);
  const end = entry.end === null ? null : normalizeTimestamp(entry.end, defaults.timeZone);
  if (start === null || (entry.end !== null && end === null)) {
    return fail('timeDoesNotExist', { record, field: start === null ? 'start' : 'end' });
  }
  const content: EntryContent = {
    operationId: entry.operationId,
    employeeName: entry.employeeName,
    start: end === null ? toDurationOnlyStart(start) : start,
    end,
    breakMin: end === null ? 0 : entry.breakMin,
    manualMinutes: entry.manualMinutes,
    roundingMin: entry.roundingMin ?? defaults.roundingMin,
    note: entry.note,
    materials: entry.materials ?? [],
  };
  const error = findDurationError(content);
  return error ? { ok: false, error: { ...error, record } } : succeed(content);
}
