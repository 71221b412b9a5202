import { addDays, getIsoWeekday } from '../../src/domain/time/calendar';
import { resolveLocalTime, toLocalDate } from '../../src/domain/time/timestamps';
import type { Clock } from '../../src/services/Clock';
import type { IsoDate, TimeOfDay } from '../../src/types/time';

const FRIDAY = 5;

/** A clock that visits the weeks before the present. */
export interface DemoTimeline extends Clock {
  today: IsoDate;
  getWorkday(workdaysAgo: number): IsoDate;
  isPast(workdaysAgo: number, time: TimeOfDay): boolean;
  setTime(workdaysAgo: number, time: TimeOfDay): void;
}

export function createDemoTimeline(present: Clock): DemoTimeline {
  const today = toLocalDate(present.getEpochMs(), present);
  let epochMs = present.getEpochMs();

  function getWorkday(workdaysAgo: number): IsoDate {
    let date = today;
    for (let remaining = workdaysAgo; remaining > 0;) {
      date = addDays(date, -1);
      remaining -= getIsoWeekday(date) <= FRIDAY ? 1 : 0;
    }
    return date;
  }

  function toEpochMs(workdaysAgo: number, time: TimeOfDay): number {
    const timestamp = resolveLocalTime(getWorkday(workdaysAgo), time, present);
    if (timestamp === null) {
      throw new Error(`time ${time} does not exist on ${getWorkday(workdaysAgo)}`);
    }
    return Date.parse(timestamp);
  }

  return {
    today,
    getWorkday,
    getEpochMs: () => epochMs,
    getUtcOffsetMinutes: present.getUtcOffsetMinutes,
    isPast: (workdaysAgo, time) => toEpochMs(workdaysAgo, time) <= present.getEpochMs(),
    setTime(workdaysAgo, time) {
      epochMs = toEpochMs(workdaysAgo, time);
    },
  };
}
