import { MS_PER_MINUTE } from '../domain/time/calendar';
import { toLocalDate } from '../domain/time/timestamps';
import type { IsoDate } from '../types/time';
import { useClockValue } from './useClockValue';
import { useServices } from './useServices';

/** Midnight falls on a quarter hour of UTC in every time zone. */
const CHECK_INTERVAL_MS = 15 * MS_PER_MINUTE;

/** Returns the device's date, and re-renders when it changes. */
export function useToday(): IsoDate {
  const { clock } = useServices();
  return useClockValue(CHECK_INTERVAL_MS, epochMs => toLocalDate(epochMs, clock));
}
