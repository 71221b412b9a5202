import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { MS_PER_MINUTE } from '../domain/time/calendar';
import { toLocalDate } from '../domain/time/timestamps';
import type { IsoDate } from '../types/time';
import { useServices } from './useServices';

/** Midnight falls on a quarter hour of UTC in every time zone. */
const CHECK_INTERVAL_MS = 15 * MS_PER_MINUTE;

/** Returns the device's date, and re-renders when it changes. */
export function useToday(): IsoDate {
  const { clock } = useServices();

  const subscribe = useCallback(
    (checkDate: () => void) => {
      let timeoutId: ReturnType<typeof setTimeout> | undefined;
      function checkAndReschedule() {
        clearTimeout(timeoutId);
        const delayMs = CHECK_INTERVAL_MS - (clock.getEpochMs() % CHECK_INTERVAL_MS);
        timeoutId = setTimeout(checkAndReschedule, delayMs);
        checkDate();
      }
      checkAndReschedule();
      const subscription = AppState.addEventListener('change', checkAndReschedule);
      return () => {
        clearTimeout(timeoutId);
        subscription.remove();
      };
    },
    [clock],
  );

  return useSyncExternalStore(subscribe, () => toLocalDate(clock.getEpochMs(), clock));
}
