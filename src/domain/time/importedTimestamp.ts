import type { LocalTimestamp, TimeZone, UtcTimestamp } from '../../types/time';
import { isValidDate } from './calendar';
import { resolveLocalTime, toLocalTimestamp, toUtcTimestamp } from './timestamps';

const TIMESTAMP_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ]((?:[01]\d|2[0-3]):[0-5]\d)(?::([0-5]\d)(?:\.(\d+))?)?(?:(Z)|([+-](?:0\d|1[0-4]))(?::?([0-5]\d))?)?$/i;

/** Accepts an existing date and time with a numeric offset, `Z` or no offset. */
export function isIsoTimestamp(text: string): boolean {
  const [, date] = TIMESTAMP_PATTERN.exec(text) ?? [];
  return date !== undefined && isValidDate(date);
}

function splitTimestamp(text: string) {
  const [, date, time, seconds = '00', fraction = '', utcDesignator, hours, minutes = '00'] =
    TIMESTAMP_PATTERN.exec(text) ?? [];
  const offset = hours && `${hours}:${minutes}`;
  return { date, time, seconds, fraction, offset, isUtc: utcDesignator !== undefined };
}

/** Rewrites the text first, because Hermes parses fewer forms than `isIsoTimestamp` accepts. */
export function normalizeUtcTimestamp(text: string): UtcTimestamp {
  const { date, time, seconds, fraction, offset = '', isUtc } = splitTimestamp(text);
  const wallClock = `${date}T${time}:${seconds}.${fraction.slice(0, 3).padEnd(3, '0')}`;
  return toUtcTimestamp(Date.parse(`${wallClock}${isUtc ? 'Z' : offset}`));
}

/**
 * Converts a timestamp that `isIsoTimestamp` accepts to whole minutes with a numeric offset. One
 * without a numeric offset is converted to `timeZone`; the result is `null` if the zone skips it.
 */
export function normalizeTimestamp(text: string, timeZone: TimeZone): LocalTimestamp | null {
  const { date, time, offset, isUtc } = splitTimestamp(text);
  if (!date || !time) {
    return null;
  }
  if (offset) {
    return `${date}T${time}:00${offset}`;
  }
  if (isUtc) {
    return toLocalTimestamp(Date.parse(`${date}T${time}:00Z`), timeZone);
  }
  return resolveLocalTime(date, time, timeZone);
}
