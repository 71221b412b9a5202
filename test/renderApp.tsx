import { act, cleanupAsync, render, userEvent } from '@testing-library/react-native';
import { App } from '../App';
import { createFakeServices, type FakeServices } from '../dev/fakes/createFakeServices';
import { seedStorage, type SeedData } from '../dev/seedStorage';
import { createAppStore } from '../src/store/createAppStore';
import { startApp } from '../src/store/startup/startApp';
import { createPhoneDriver } from './factories/testPhone';

/** Longer than any transition or entrance animation, and shorter than a snackbar stays. */
const ANIMATION_DURATION_MS = 600;

export interface RenderAppOptions {
  /** What is stored before the app starts. Without it, the app is a fresh install. */
  data?: SeedData;
  /** Replaces single fakes. With all services of a test phone, the app starts on that phone's data. */
  services?: Partial<FakeServices>;
}

/** Lets time pass for timers and animations. It does not move `services.clock`. */
export async function advanceTimers(durationMs = ANIMATION_DURATION_MS): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Starts the real app on a phone made of fakes. It closes the app of any earlier call, so `screen`
 * always queries the latest phone.
 */
export async function renderApp({ data = 'fresh', services: overrides }: RenderAppOptions = {}) {
  await cleanupAsync();
  const services = createFakeServices(overrides);
  await seedStorage(services, data);
  // With real timers, an animation would update components outside `act`.
  jest.useFakeTimers({ now: services.clock.getEpochMs() });

  const store = createAppStore(services);
  const queries = render(<App store={store} services={services} />);
  await act(() => store.dispatch(startApp()));
  await advanceTimers();

  return { ...queries, ...createPhoneDriver(store, services), user: userEvent.setup() };
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/** Kills and starts the app on `phone`. Also switches back to `phone` from another one. */
export function restartApp(phone: Pick<RenderedApp, 'services'>): Promise<RenderedApp> {
  return renderApp({ services: phone.services });
}
