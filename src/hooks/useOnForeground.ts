import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

/** Calls `handler` each time the app returns to the foreground, but not on mount. */
export function useOnForeground(handler: () => void): void {
  const handlerRef = useRef(handler);

  useEffect(() => {
    handlerRef.current = handler;
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        handlerRef.current();
      }
    });
    return () => subscription.remove();
  }, []);
}
