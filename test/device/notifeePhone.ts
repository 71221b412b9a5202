import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { createNotificationServices } from '../../src/services/device/notifications/createNotificationServices';
import { createAppStore } from '../../src/store/createAppStore';
import { createProfile } from '../../src/store/profile/profileThunks';
import { startApp } from '../../src/store/startup/startApp';
import { createPhoneDriver, type TestPhone } from '../factories/testPhone';

/** Resolves when all promises that are already under way have settled. */
/** Does what the entry point does, with the real notification adapter. The data is not loaded yet. */
export function launchApp(services: FakeServices): TestPhone {
  const { clock, logger } = services;
  // Notifee compares each trigger with `Date.now`.
  jest.spyOn(Date, 'now').mockImplementation(clock.getEpochMs);
  const store = createAppStore({ ...services, ...createNotificationServices(clock, logger) });
  store.dispatch(startApp());
  return createPhoneDriver(store, services);
}

export async function startNotifeePhone(): Promise<TestPhone> {
  const phone = launchApp(createFakeServices());
  await phone.dispatch(createProfile({ role: 'office', displayName: 'Dana' }));
  return phone;
}
