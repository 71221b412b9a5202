import type { BoundedPeriod } from '../../types/hours';
import type { DateRange, IsoDate } from '../../types/time';
import {
  addDays,
  countDaysBetween,
  getMonthRange,
  getWeekRange,
  isValidDate,
} from '../time/calendar';

const RANGE_GETTERS = { week: getWeekRange, month: getMonthRange };

export function getPeriodAround(kind: 'week' | 'month', date: IsoDate): BoundedPeriod {
  return { kind, range: RANGE_GETTERS[kind](date) };
}

export function countDays({ firstDate, lastDate }: DateRange): number {
  return countDaysBetween(firstDate, lastDate) + 1;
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
