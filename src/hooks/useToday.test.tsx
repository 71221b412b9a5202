import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { ServicesContext } from './useServices';
import { useToday } from './useToday';

const services = {
  ...createFakeServices(),
  clock: { getEpochMs: () => Date.now(), getUtcOffsetMinutes: () => 345 },
};

function ServicesProvider({ children }: { children: ReactNode }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

test('changes at midnight in a time zone with a 45-minute offset', () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-13T23:59:59+05:45') });
  const { result } = renderHook(useToday, { wrapper: ServicesProvider });

  act(() => jest.advanceTimersByTime(1_000));

  expect(result.current).toBe('2027-01-14');
});
