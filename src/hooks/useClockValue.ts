import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from './useServices';

/**
 * Derives a value from the clock at each multiple of `intervalMs` and when the app returns to the
 * foreground. The caller re-renders only when the value changes.
 */
export function useClockValue<Value extends string | number>(
  intervalMs: number,
  getValue: (epochMs: number) => Value,
): Value {
  const { clock } = useServices();

  const subscribe = useCallback(
    (checkValue: () => void) => {
      let timeoutId: ReturnType<typeof setTimeout> | undefined;
      function checkAndReschedule() {
        clearTimeout(timeoutId);
        timeoutId = setTimeout(checkAndReschedule, intervalMs - (clock.getEpochMs() % intervalMs));
        checkValue();
      }
      checkAndReschedule();
      const subscription = AppState.addEventListener('change', checkAndReschedule);
      return () => {
        clearTimeout(timeoutId);
        subscription.remove();
      };
    },
    [clock, intervalMs],
  );

  return useSyncExternalStore(subscribe, () => getValue(clock.getEpochMs()));
}
