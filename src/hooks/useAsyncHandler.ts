import { useRef, useState } from 'react';

/** Wraps `handler` so that calls are ignored while the promise of an earlier call is pending. */
export function useAsyncHandler<Args extends unknown[]>(handler: (...args: Args) => unknown) {
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the render that `setIsPending` schedules.
  const isPendingRef = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    const result = handler(...args);
    if (!(result instanceof Promise)) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}
