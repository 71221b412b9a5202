import type { LocalTimestamp, TimeZone } from '../../types/time';
import { isValidDate } from './calendar';
import { resolveLocalTime, toLocalTimestamp } from './timestamps';

const TIMESTAMP_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ]((?:[01]\d|2[0-3]):[0-5]\d)(?::[0-5]\d(?:\.\d+)?)?(?:(Z)|([+-](?:0\d|1[0-4]))(?::?([0-5]\d))?)?$/i;

/** Accepts an existing date and time with a numeric offset, `Z` or no offset. */
export function isIsoTimestamp(text: string): boolean {
  const [, date] = TIMESTAMP_PATTERN.exec(text) ?? [];
  return date !== undefined && isValidDate(date);
}

/**
 * Converts a timestamp that `isIsoTimestamp` accepts to whole minutes with a numeric offset. One
 * without a numeric offset is converted to `timeZone`; the result is `null` if the zone skips it.
 */
export function normalizeTimestamp(text: string, timeZone: TimeZone): LocalTimestamp | null {
  const [, date, time, utcDesignator, offsetHours, offsetMinutes = '00'] =
    TIMESTAMP_PATTERN.exec(text) ?? [];
  if (!date || !time) {
    return null;
  }
  if (offsetHours) {
    return `${date}T${time}:00${offsetHours}:${offsetMinutes}`;
  }
  if (utcDesignator) {
    return toLocalTimestamp(Date.parse(`${date}T${time}:00Z`), timeZone);
  }
  return resolveLocalTime(date, time, timeZone);
}
