import { getTimeZone } from 'react-native-localize';
import { MS_PER_MINUTE } from '../../domain/time/calendar';
import type { Clock } from '../Clock';

function calculateUtcOffsetMinutes(epochMs: number, timeZone: string): number {
  const wallClockText = new Date(epochMs).toLocaleString('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  const [month = NaN, day, year = NaN, hour = NaN, minute] = wallClockText.split(/\D+/).map(Number);
  // `hour12: false` writes the hour after midnight as 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs / MS_PER_MINUTE - Math.floor(epochMs / MS_PER_MINUTE);
}

export function createClock(): Clock {
  const launchTimeZone = getTimeZone();

  return {
    getEpochMs: () => Date.now(),

    // Hermes's `Date` keeps the zone of the launch until the app restarts. `Intl` can follow a
    // phone across a border, but is far slower.
    getUtcOffsetMinutes(epochMs) {
      const timeZone = getTimeZone();
      return timeZone === launchTimeZone
        ? 0 - new Date(epochMs).getTimezoneOffset()
        : calculateUtcOffsetMinutes(epochMs, timeZone);
    },
  };
}
