import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls the listeners that are still subscribed to the mocked `AppState` of the Jest preset. */
export async function setAppState(state: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const subscribed = calls.filter(
    ([type], index) => type === 'change' && results[index]?.value.remove.mock.calls.length === 0,
  );
  await act(async () => subscribed.forEach(([, listener]) => listener(state)));
}
