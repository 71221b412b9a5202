import { useState } from 'react';
import type { Suggestion } from '../domain/suggestions/suggestions';
import type { RootState } from '../store/storeTypes';
import { useAppStore } from './useAppStore';

/** Selects once, on mount: a subscription would scan all entries again when the form is saved. */
export function useSuggestions<Value>(
  selectSuggestions: (state: RootState) => Suggestion<Value>[],
): Suggestion<Value>[] {
  const store = useAppStore();
  const [suggestions] = useState(() => selectSuggestions(store.getState()));
  return suggestions;
}
