import type { BoundedPeriod, Period } from '../../types/hours';
import type { DateRange, IsoDate } from '../../types/time';
import {
  addDays,
  countDaysBetween,
  getMonthRange,
  getWeekRange,
  isValidDate,
} from '../time/calendar';

export const ALL_TIME: Period = { kind: 'allTime', range: null };

const RANGE_GETTERS = { week: getWeekRange, month: getMonthRange };

export function getPeriodAround(kind: 'week' | 'month', date: IsoDate): BoundedPeriod {
  return { kind, range: RANGE_GETTERS[kind](date) };
}

export function countDays({ firstDate, lastDate }: DateRange): number {
  return countDaysBetween(firstDate, lastDate) + 1;
}

/** Returns the part of `range` that lies within `limits`. */
export function clampRange(range: DateRange, limits: DateRange | null): DateRange {
  const { firstDate, lastDate } = limits ?? range;
  return {
    firstDate: range.firstDate > firstDate ? range.firstDate : firstDate,
    lastDate: range.lastDate < lastDate ? range.lastDate : lastDate,
  };
}

/** Returns the previous (-1) or next (1) period, or `period` at the limit of valid dates. */
export function shiftPeriod(period: BoundedPeriod, direction: -1 | 1): BoundedPeriod {
  const { kind, range } = period;
  const dayCount = direction * countDays(range);
  const firstDate = addDays(range.firstDate, dayCount);
  const lastDate = addDays(range.lastDate, dayCount);
  if (!isValidDate(firstDate) || !isValidDate(lastDate)) {
    return period;
  }
  const adjacentDate = direction === 1 ? firstDate : lastDate;
  return kind === 'custom'
    ? { kind, range: { firstDate, lastDate } }
    : getPeriodAround(kind, adjacentDate);
}
