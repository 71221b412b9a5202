import type { IsoDate, LocalTimestamp, TimeOfDay, TimeZone, UtcTimestamp } from '../../types/time';
import { countDaysBetween, MS_PER_DAY, MS_PER_MINUTE } from './calendar';

export function getLocalDate(timestamp: LocalTimestamp): IsoDate {
  return timestamp.slice(0, 10);
}

export function getLocalTime(timestamp: LocalTimestamp): TimeOfDay {
  return timestamp.slice(11, 16);
}

/** Returns ` (+1)` for an end on the day after the start, and no text for the same day. */
export function formatDayOffset(start: LocalTimestamp, end: LocalTimestamp): string {
  const dayCount = countDaysBetween(getLocalDate(start), getLocalDate(end));
  return dayCount > 0 ? ` (+${dayCount})` : '';
}

export function getOffsetMinutes(timestamp: LocalTimestamp): number {
  return (Date.parse(`${timestamp.slice(0, 19)}Z`) - Date.parse(timestamp)) / MS_PER_MINUTE;
}

/** Returns the whole minutes since the epoch. */
export function toEpochMinutes(timestamp: string): number {
  return Math.floor(Date.parse(timestamp) / MS_PER_MINUTE);
}

export function toUtcTimestamp(epochMs: number): UtcTimestamp {
  return new Date(epochMs).toISOString();
}

function formatOffset(offsetMinutes: number): string {
  const hoursAndMinutes = toUtcTimestamp(Math.abs(offsetMinutes) * MS_PER_MINUTE).slice(11, 16);
  return `${offsetMinutes < 0 ? '-' : '+'}${hoursAndMinutes}`;
}

/** Returns the instant as `timeZone` shows it, to the second. */
export function toLocalTimestamp(epochMs: number, timeZone: TimeZone): LocalTimestamp {
  const offsetMinutes = timeZone.getUtcOffsetMinutes(epochMs);
  const wallClock = toUtcTimestamp(epochMs + offsetMinutes * MS_PER_MINUTE).slice(0, 19);
  return `${wallClock}${formatOffset(offsetMinutes)}`;
}

export function toLocalDate(epochMs: number, timeZone: TimeZone): IsoDate {
  return getLocalDate(toLocalTimestamp(epochMs, timeZone));
}

export function truncateToMinute(timestamp: LocalTimestamp): LocalTimestamp {
  return `${timestamp.slice(0, 16)}:00${timestamp.slice(-6)}`;
}

export function createFixedTimeZone(offsetMinutes: number): TimeZone {
  return { getUtcOffsetMinutes: () => offsetMinutes };
}

/**
 * Returns the instant at which `timeZone` shows `time` on `date`: the first one when a
 * daylight-saving change repeats that time, and `null` when it skips it.
 */
export function resolveLocalTime(
  date: IsoDate,
  time: TimeOfDay,
  timeZone: TimeZone,
): LocalTimestamp | null {
  const wallClock = `${date}T${time}`;
  const wallClockMs = Date.parse(`${wallClock}:00Z`);
  const offsetsAroundDate = [wallClockMs - MS_PER_DAY, wallClockMs + MS_PER_DAY].map(epochMs =>
    timeZone.getUtcOffsetMinutes(epochMs),
  );
  const candidates = offsetsAroundDate.map(offsetMinutes =>
    toLocalTimestamp(wallClockMs - offsetMinutes * MS_PER_MINUTE, timeZone),
  );
  return candidates.find(candidate => candidate.startsWith(wallClock)) ?? null;
}
