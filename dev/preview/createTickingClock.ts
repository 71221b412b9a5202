import { MS_PER_MINUTE } from '../../src/domain/time/calendar';
import { createFakeClock, type FakeClock } from '../fakes/createFakeClock';

const OFFSET_KEY = 'clockOffsetMs';

function readOffsetMs(): number {
  return Number(localStorage.getItem(OFFSET_KEY));
}

function writeOffsetMs(offsetMs: number): void {
  localStorage.setItem(OFFSET_KEY, String(offsetMs));
}

/** Runs with the computer's clock, at an offset that survives a reload. */
export function createTickingClock(): FakeClock {
  return {
    ...createFakeClock({ timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone }),
    getEpochMs: () => Date.now() + readOffsetMs(),
    setTime: timestamp => writeOffsetMs(Date.parse(timestamp) - Date.now()),
    advanceMinutes: minutes => writeOffsetMs(readOffsetMs() + minutes * MS_PER_MINUTE),
  };
}
