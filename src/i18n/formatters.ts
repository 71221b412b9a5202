import dayjs from 'dayjs';
import 'dayjs/locale/de';
import { countDaysBetween } from '../domain/time/calendar';
import { formatMinutes } from '../domain/time/durationText';
import {
  formatDayOffset,
  getLocalDate,
  getLocalTime,
  toLocalTimestamp,
} from '../domain/time/timestamps';
import type { Language } from '../types/profile';
import type { DateRange, IsoDate, TimeOfDay, TimeZone, UtcTimestamp } from '../types/time';
import type { EntryTimes } from '../types/timeEntry';
import { formatNumber } from './formatNumber';
import { getTranslator } from './translator';

export interface FormatSettings {
  language: Language;
  today: IsoDate;
  uses24HourClock: boolean;
  timeZone: TimeZone;
}

const DATE_PATTERNS = {
  en: { day: 'D', dayMonth: 'D MMM', weekday: 'ddd', short: 'ddd D MMM', long: 'dddd D MMM' },
  de: { day: 'D.', dayMonth: 'D. MMM', weekday: 'dd', short: 'dd, D. MMM', long: 'dddd, D. MMM' },
};

const RELATIVE_DAY_KEYS = new Map<number, `common.${'yesterday' | 'today' | 'tomorrow'}`>([
  [-1, 'common.yesterday'],
  [0, 'common.today'],
  [1, 'common.tomorrow'],
]);

export function createFormatters({ language, today, uses24HourClock, timeZone }: FormatSettings) {
  const t = getTranslator(language);
  const patterns = DATE_PATTERNS[language];

  function applyPattern(date: IsoDate, pattern: string): string {
    return dayjs(date).locale(language).format(pattern);
  }

  function applyPatternWithYear(date: IsoDate, pattern: string): string {
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return applyPattern(date, isCurrentYear ? pattern : `${pattern} YYYY`);
  }

  function getRelativeDayName(date: IsoDate): string | undefined {
    const key = RELATIVE_DAY_KEYS.get(countDaysBetween(today, date));
    return key && t(key);
  }

  /** `Fri 15 Jan`, with the year when it is not the current one. */
  function formatDate(date: IsoDate): string {
    return applyPatternWithYear(date, patterns.short);
  }

  /** `Today`, `Yesterday`, `Tomorrow` or `Fri 15 Jan`. */
  function formatRelativeDate(date: IsoDate): string {
    return getRelativeDayName(date) ?? formatDate(date);
  }

  /** `11–17 Jan`, `28 Jan – 3 Feb` or `28 Dec 2026 – 3 Jan 2027`. */
  function formatDateRange({ firstDate, lastDate }: DateRange): string {
    const lastText = applyPatternWithYear(lastDate, patterns.dayMonth);
    if (firstDate === lastDate) {
      return lastText;
    }
    if (firstDate.slice(0, 7) === lastDate.slice(0, 7)) {
      return `${applyPattern(firstDate, patterns.day)}–${lastText}`;
    }
    if (firstDate.slice(0, 4) === lastDate.slice(0, 4)) {
      return `${applyPattern(firstDate, patterns.dayMonth)} – ${lastText}`;
    }
    return `${formatFullDate(firstDate)} – ${formatFullDate(lastDate)}`;
  }

  /** `15 Jan 2027`. */
  function formatFullDate(date: IsoDate): string {
    return applyPattern(date, `${patterns.dayMonth} YYYY`);
  }

  /** `16:30` or `4:30 PM`, with a no-break space. */
  function formatTime(time: TimeOfDay): string {
    if (uses24HourClock) {
      return time;
    }
    const hours = Number(time.slice(0, 2));
    return `${hours % 12 || 12}:${time.slice(3)}\u00a0${hours < 12 ? 'AM' : 'PM'}`;
  }

  return {
    formatDate,
    formatRelativeDate,
    formatFullDate,
    formatDateRange,
    formatTime,
    /** `Today, Wed 13 Jan` or `Fri 15 Jan`. */
    formatDateWithRelativeDay: (date: IsoDate) =>
      [getRelativeDayName(date), formatDate(date)].filter(Boolean).join(', '),
    /** `Friday 15 Jan`. */
    formatDayHeading: (date: IsoDate) => applyPatternWithYear(date, patterns.long),
    /** `Fri`. */
    formatWeekday: (date: IsoDate) => applyPattern(date, patterns.weekday),
    /** `January 2027`. */
    formatMonth: (date: IsoDate) => applyPattern(date, 'MMMM YYYY'),
    /** `22:00–02:30 (+1)`, and no text for a duration-only entry. */
    formatInterval({ start, end }: Pick<EntryTimes, 'start' | 'end'>) {
      if (end === null) {
        return '';
      }
      const times = [start, end].map(timestamp => formatTime(getLocalTime(timestamp)));
      return `${times.join('–')}${formatDayOffset(start, end)}`;
    },
    /** `Today, 16:30`, in the device's time zone. */
    formatTimestamp(timestamp: UtcTimestamp) {
      const local = toLocalTimestamp(Date.parse(timestamp), timeZone);
      return `${formatRelativeDate(getLocalDate(local))}, ${formatTime(getLocalTime(local))}`;
    },
    /** `1:15 h`. */
    formatHours: (minutes: number) => t('common.hours', { duration: formatMinutes(minutes) }),
    formatNumber: (value: number, fractionDigits?: number) =>
      formatNumber(value, language, fractionDigits),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
