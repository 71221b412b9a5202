import type { DateRange, IsoDate } from '../../types/time';
import { addDays, getMonthRange, getWeekRange } from '../time/calendar';
import type { HoursBook } from './hoursBook';
import { clampRange, countDays } from './period';

export type ChartUnit = 'day' | 'week' | 'month' | 'year';

export interface ChartBar {
  /** The part of the day, week, month or year that lies within the chart's range. */
  range: DateRange;
  /** Negative when adjustments outweigh the other entries. */
  minutes: number;
}

export interface HoursChart {
  unit: ChartUnit;
  /** Oldest first, without gaps. */
  bars: ChartBar[];
}

const MAX_DAY_COUNTS = { day: 31, week: 92, month: 731 };

const RANGE_GETTERS: Record<ChartUnit, (date: IsoDate) => DateRange> = {
  day: date => ({ firstDate: date, lastDate: date }),
  week: getWeekRange,
  month: getMonthRange,
  year: date => ({ firstDate: `${date.slice(0, 4)}-01-01`, lastDate: `${date.slice(0, 4)}-12-31` }),
};

function chooseUnit(range: DateRange): ChartUnit {
  const dayCount = countDays(range);
  const units = ['day', 'week', 'month'] as const;
  return units.find(unit => dayCount <= MAX_DAY_COUNTS[unit]) ?? 'year';
}

export function buildHoursChart(book: HoursBook, range: DateRange): HoursChart {
  const unit = chooseUnit(range);
  const days = book.weeks.flatMap(week => week.days);
  const bars: ChartBar[] = [];
  let date = range.firstDate;
  while (date <= range.lastDate) {
    const { firstDate, lastDate } = clampRange(RANGE_GETTERS[unit](date), range);
    const minutes = days
      .filter(day => day.date >= firstDate && day.date <= lastDate)
      .reduce((sum, day) => sum + day.minutes, 0);
    bars.push({ range: { firstDate, lastDate }, minutes });
    date = addDays(lastDate, 1);
  }
  return { unit, bars };
}
