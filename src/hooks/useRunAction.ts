import { useCallback } from 'react';
import type { Result } from '../types/result';
import { useFeedback } from './useFeedback';

/** Returns a function that awaits a dispatched thunk, shows its failure and returns its result. */
export function useRunAction() {
  const { showError } = useFeedback();

  return useCallback(
    async <Value>(pendingResult: Promise<Result<Value>>): Promise<Result<Value>> => {
      const result = await pendingResult;
      if (!result.ok) {
        showError(result.error);
      }
      return result;
    },
    [showError],
  );
}
