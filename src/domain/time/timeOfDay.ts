import type { TimeOfDay } from '../../types/time';

export type Meridiem = 'AM' | 'PM';

const TYPED_TIME_PATTERN = /^(\d{1,2}?)(?:[:.,]?([0-5]\d))?$/;

export function toTimeOfDay(hours: number, minutes: number): TimeOfDay {
  return [hours % 24, minutes].map(value => String(value).padStart(2, '0')).join(':');
}

/**
 * Parses `7:30`, `7.30`, `730` and `7`. `meridiem` applies to the hours 1 to 12; the others can only
 * be 24-hour times. Returns `null` for any other text.
 */
export function parseTimeOfDay(text: string, meridiem: Meridiem | null): TimeOfDay | null {
  const [, hoursText, minutesText = '0'] = TYPED_TIME_PATTERN.exec(text.trim()) ?? [];
  const hours = Number(hoursText);
  if (hoursText === undefined || hours > 23) {
    return null;
  }
  const isTwelveHourTime = meridiem !== null && hours >= 1 && hours <= 12;
  const meridiemHours = (hours % 12) + (meridiem === 'PM' ? 12 : 0);
  return toTimeOfDay(isTwelveHourTime ? meridiemHours : hours, Number(minutesText));
}
