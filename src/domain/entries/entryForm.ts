import type { OrderRecords } from '../../types/order';
import type { Profile, RoundingMin } from '../../types/profile';
import type { Result } from '../../types/result';
import type { IsoDate, LocalTimestamp, TimeOfDay, TimeZone } from '../../types/time';
import type { EntryContent, EntryTimes, Material } from '../../types/timeEntry';
import { fail, succeed } from '../../utils/result';
import { findDurationError } from '../duration';
import { addDays } from '../time/calendar';
import { formatMinutes } from '../time/durationText';
import {
  createFixedTimeZone,
  getLocalDate,
  getLocalTime,
  getOffsetMinutes,
  resolveLocalTime,
} from '../time/timestamps';
import { parseInput } from '../validation/parseInput';
import { entryDetailsFormSchema, entryTimesFormSchema } from './entrySchemas';

const DURATION_ONLY_START_TIME: TimeOfDay = '12:00';

/** The time entry editor's fields, as typed. An `AppError.field` names one of them. */
export interface EntryFormValues {
  mode: 'interval' | 'duration';
  operationId: string;
  employeeName: string;
  date: IsoDate;
  start: TimeOfDay | null;
  end: TimeOfDay | null;
  endsNextDay: boolean;
  breakMin: string;
  manualMinutes: string;
  note: string;
  materials: Material[];
}

export interface EntryFormContext {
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

export function canEndNextDay({ start, end }: Pick<EntryFormValues, 'start' | 'end'>): boolean {
  return start !== null && end !== null && end <= start;
}

/** A new entry continues the order's latest operation. The default break only prefills the form. */
export function createEntryFormValues(
  { order, entries }: OrderRecords,
  profile: Profile,
  today: IsoDate,
): EntryFormValues {
  return {
    mode: 'interval',
    operationId: entries[entries.length - 1]?.operationId ?? order.operations[0]?.id ?? '',
    employeeName: profile.displayName,
    date: today,
    start: null,
    end: null,
    endsNextDay: false,
    breakMin: String(profile.defaultBreakMin),
    manualMinutes: '',
    note: '',
    materials: [],
  };
}

export function toEntryFormValues(entry: EntryContent): EntryFormValues {
  const { start, end, manualMinutes } = entry;
  return {
    mode: manualMinutes === null ? 'interval' : 'duration',
    operationId: entry.operationId,
    employeeName: entry.employeeName,
    date: getLocalDate(start),
    start: end === null ? null : getLocalTime(start),
    end: end === null ? null : getLocalTime(end),
    endsNextDay: end !== null && getLocalDate(end) > getLocalDate(start),
    breakMin: String(entry.breakMin),
    manualMinutes: manualMinutes === null ? '' : formatMinutes(manualMinutes),
    note: entry.note,
    materials: [...entry.materials],
  };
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
