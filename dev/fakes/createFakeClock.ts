import { MS_PER_MINUTE } from '../../src/domain/time/calendar';
import type { Clock } from '../../src/services/Clock';

export const DEFAULT_NOW = '2027-01-13T08:00:00+01:00';
export const DEFAULT_TIME_ZONE = 'Europe/Berlin';

/** Time zones change their offset only at a multiple of this interval. */
const OFFSET_INTERVAL_MS = 15 * MS_PER_MINUTE;
const OFFSET_PATTERN = /GMT([+-])(\d\d):(\d\d)/;

export interface FakeClockOptions {
  /** ISO 8601 with an offset. */
  now?: string;
  /** An IANA name. */
  timeZone?: string;
}

/** Stands still until it is set or advanced. */
export interface FakeClock extends Clock {
  setTime(timestamp: string): void;
  advanceMinutes(minutes: number): void;
  setTimeZone(timeZone: string): void;
}

// Intl is slow, so all clocks share its formatters and results.
const formatByTimeZone = new Map<string, Intl.DateTimeFormat>();
const offsetMinutesByInterval = new Map<string, number>();

function calculateOffsetMinutes(timeZone: string, epochMs: number): number {
  const format =
    formatByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  formatByTimeZone.set(timeZone, format);

  const [, sign, hours = 0, minutes = 0] = OFFSET_PATTERN.exec(format.format(epochMs)) ?? [];
  const magnitude = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? -magnitude : magnitude;
}

function getOffsetMinutes(timeZone: string, epochMs: number): number {
  const key = `${timeZone} ${Math.floor(epochMs / OFFSET_INTERVAL_MS)}`;
  const offsetMinutes =
    offsetMinutesByInterval.get(key) ?? calculateOffsetMinutes(timeZone, epochMs);
  offsetMinutesByInterval.set(key, offsetMinutes);
  return offsetMinutes;
}

function parseTimestamp(timestamp: string): number {
  const epochMs = Date.parse(timestamp);
  if (Number.isNaN(epochMs)) {
    throw new Error(`timestamp "${timestamp}" is not ISO 8601`);
  }
  return epochMs;
}

export function createFakeClock({
  now = DEFAULT_NOW,
  timeZone = DEFAULT_TIME_ZONE,
}: FakeClockOptions = {}): FakeClock {
  let currentEpochMs = parseTimestamp(now);
  let currentTimeZone = timeZone;

  return {
    getEpochMs: () => currentEpochMs,
    getUtcOffsetMinutes: epochMs => getOffsetMinutes(currentTimeZone, epochMs),
    setTime(timestamp) {
      currentEpochMs = parseTimestamp(timestamp);
    },
    advanceMinutes(minutes) {
      currentEpochMs += Math.round(minutes * MS_PER_MINUTE);
    },
    setTimeZone(nextTimeZone) {
      currentTimeZone = nextTimeZone;
    },
  };
}
