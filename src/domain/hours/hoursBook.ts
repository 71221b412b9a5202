import type { HoursFilter } from '../../types/hours';
import type { OrderAggregate } from '../../types/order';
import type { DateRange, IsoDate } from '../../types/time';
import type { TimeEntry } from '../../types/timeEntry';
import { sumBy } from '../../utils/collections';
import { getWeekRange } from '../time/calendar';
import { getLocalDate } from '../time/timestamps';
import { filterEntries, type OrderEntries } from './filterEntries';

export interface HoursDay {
  date: IsoDate;
  minutes: number;
  /** Unsorted: `getDayDetails` sorts the few days that are shown. */
  entries: TimeEntry[];
}

export interface HoursWeek {
  range: DateRange;
  minutes: number;
  /** Newest first. */
  days: HoursDay[];
}

export interface HoursBook {
  minutes: number;
  entryCount: number;
  /** From the first to the last day that has entries; `null` without entries. */
  entryRange: DateRange | null;
  /** Newest first. Weeks and days without entries are omitted. */
  weeks: HoursWeek[];
  orders: OrderEntries[];
}

/** Returns the days newest first. */
function groupByDay(orders: readonly OrderEntries[]): HoursDay[] {
  const daysByDate = new Map<IsoDate, HoursDay>();
  orders.forEach(({ entries }) =>
    entries.forEach(entry => {
      const date = getLocalDate(entry.start);
      const day = daysByDate.get(date);
      if (day) {
        day.minutes += entry.durationMin;
        day.entries.push(entry);
      } else {
        daysByDate.set(date, { date, minutes: entry.durationMin, entries: [entry] });
      }
    }),
  );
  return [...daysByDate.values()].sort((left, right) => (left.date < right.date ? 1 : -1));
}

/** `days` must be newest first. */
function groupByWeek(days: readonly HoursDay[]): HoursWeek[] {
  const weeks: HoursWeek[] = [];
  days.forEach(day => {
    const week = weeks[weeks.length - 1];
    if (week && day.date >= week.range.firstDate) {
      week.minutes += day.minutes;
      week.days.push(day);
    } else {
      weeks.push({ range: getWeekRange(day.date), minutes: day.minutes, days: [day] });
    }
  });
  return weeks;
}

export function buildHoursBook(orders: readonly OrderAggregate[], filter: HoursFilter): HoursBook {
  const matchingOrders = filterEntries(orders, filter);
  const days = groupByDay(matchingOrders);
  const lastDay = days[0];
  const firstDay = days[days.length - 1];
  return {
    minutes: sumBy(days, day => day.minutes),
    entryCount: sumBy(days, day => day.entries.length),
    entryRange: firstDay && lastDay ? { firstDate: firstDay.date, lastDate: lastDay.date } : null,
    weeks: groupByWeek(days),
    orders: matchingOrders,
  };
}
