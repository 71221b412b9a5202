import type { DateRange, IsoDate } from '../../types/time';

export const MS_PER_SECOND = 1_000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

const ISO_DATE_PATTERN = /^(19|2\d)\d\d-\d\d-\d\d$/;

// Dates are calculated at UTC midnight, where every day has 24 hours.
function toEpochMs(date: IsoDate): number {
  return Date.parse(`${date}T00:00:00Z`);
}

function toIsoDate(epochMs: number): IsoDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** Accepts existing dates from 1900 to 2999. */
export function isValidDate(text: string): boolean {
  const epochMs = toEpochMs(text);
  return ISO_DATE_PATTERN.test(text) && !Number.isNaN(epochMs) && toIsoDate(epochMs) === text;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(toEpochMs(date) + dayCount * MS_PER_DAY);
}

/** Negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: IsoDate, toDate: IsoDate): number {
  return (toEpochMs(toDate) - toEpochMs(fromDate)) / MS_PER_DAY;
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: IsoDate): number {
  return new Date(toEpochMs(date)).getUTCDay() || 7;
}

export function getWeekRange(date: IsoDate): DateRange {
  const firstDate = addDays(date, 1 - getIsoWeekday(date));
  return { firstDate, lastDate: addDays(firstDate, 6) };
}

export function getMonthRange(date: IsoDate): DateRange {
  const firstDate = `${date.slice(0, 7)}-01`;
  const firstDateOfNextMonth = `${addDays(firstDate, 31).slice(0, 7)}-01`;
  return { firstDate, lastDate: addDays(firstDateOfNextMonth, -1) };
}

/** An ISO week belongs to the year of its Thursday. */
export function getIsoWeek(date: IsoDate): { year: number; week: number } {
  const thursday = addDays(date, 4 - getIsoWeekday(date));
  const year = thursday.slice(0, 4);
  return {
    year: Number(year),
    week: Math.floor(countDaysBetween(`${year}-01-01`, thursday) / 7) + 1,
  };
}
