import type { RoundingMin } from '../../types/profile';
import type { Result } from '../../types/result';
import type { IsoDate, LocalTimestamp, TimeOfDay, TimeZone } from '../../types/time';
import type { EntryContent, EntryTimes } from '../../types/timeEntry';
import { fail, succeed } from '../../utils/result';
import { findDurationError } from '../duration';
import { addDays } from '../time/calendar';
import {
  createFixedTimeZone,
  getLocalDate,
  getOffsetMinutes,
  resolveLocalTime,
} from '../time/timestamps';
import { parseInput } from '../validation/parseInput';
import type { EntryFormValues } from './entryForm';
import { entryDetailsFormSchema, entryTimesFormSchema } from './entrySchemas';

const DURATION_ONLY_START_TIME: TimeOfDay = '12:00';

interface EntryFormContext {
  timeZone: TimeZone;
  /** Applies unless `original` has its own. */
  roundingMin: RoundingMin;
  /** The edited entry. */
  original?: EntryTimes;
}

/** Returns the `start` of a duration-only entry on the day of `timestamp`. */
export function toDurationOnlyStart(timestamp: LocalTimestamp): LocalTimestamp {
  return `${getLocalDate(timestamp)}T${DURATION_ONLY_START_TIME}:00${timestamp.slice(-6)}`;
}

/**
 * An unchanged time keeps its stored timestamp. A changed one keeps the stored offset if the work
 * was done in another time zone, so that editing on a journey does not shift the hours.
 */
function resolveEditedTime(
  date: IsoDate,
  time: TimeOfDay,
  stored: LocalTimestamp | null | undefined,
  timeZone: TimeZone,
): LocalTimestamp | null {
  if (!stored) {
    return resolveLocalTime(date, time, timeZone);
  }
  if (stored.startsWith(`${date}T${time}`)) {
    return stored;
  }
  const storedOffset = getOffsetMinutes(stored);
  const isSameZone = storedOffset === timeZone.getUtcOffsetMinutes(Date.parse(stored));
  return resolveLocalTime(date, time, isSameZone ? timeZone : createFixedTimeZone(storedOffset));
}

function resolveUncheckedTimes(
  values: EntryFormValues,
  { timeZone, original }: EntryFormContext,
): Result<Omit<EntryTimes, 'roundingMin'>> {
  const parsed = parseInput(entryTimesFormSchema, values);
  if (!parsed.ok) {
    return parsed;
  }
  const fields = parsed.value;
  if (fields.mode === 'duration') {
    const { date, manualMinutes } = fields;
    // An imported entry can have an interval beside its `manualMinutes`.
    if (original?.manualMinutes && getLocalDate(original.start) === date) {
      const { start, end, breakMin } = original;
      return succeed({ start, end, breakMin, manualMinutes });
    }
    const start = resolveEditedTime(date, DURATION_ONLY_START_TIME, original?.start, timeZone);
    return start
      ? succeed({ start, end: null, breakMin: 0, manualMinutes })
      : fail('dateInvalid', { field: 'date' });
  }
  const endDate = fields.endsNextDay ? addDays(fields.date, 1) : fields.date;
  const start = resolveEditedTime(fields.date, fields.start, original?.start, timeZone);
  const end = resolveEditedTime(endDate, fields.end, original?.end ?? original?.start, timeZone);
  if (start === null || end === null) {
    return fail('timeDoesNotExist', { field: start === null ? 'start' : 'end' });
  }
  return succeed({ start, end, breakMin: fields.breakMin, manualMinutes: null });
}

export function resolveEntryTimes(
  values: EntryFormValues,
  context: EntryFormContext,
): Result<EntryTimes> {
  const resolved = resolveUncheckedTimes(values, context);
  if (!resolved.ok) {
    return resolved;
  }
  const roundingMin = context.original?.roundingMin ?? context.roundingMin;
  const times = { ...resolved.value, roundingMin };
  const error = findDurationError(times);
  return error ? { ok: false, error } : succeed(times);
}

export function resolveEntryContent(
  values: EntryFormValues,
  context: EntryFormContext,
): Result<EntryContent> {
  const details = parseInput(entryDetailsFormSchema, values);
  if (!details.ok) {
    return details;
  }
  const times = resolveEntryTimes(values, context);
  return times.ok ? succeed({ ...details.value, ...times.value }) : times;
}
