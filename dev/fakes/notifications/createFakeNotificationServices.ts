import type { Clock } from '../../../src/services/Clock';
import { createEventChannel } from '../../../src/utils/eventChannel';
import {
  createFakeNotificationPermission,
  type FakeNotificationPermission,
} from './createFakeNotificationPermission';
import {
  createFakeNotificationScheduler,
  type FakeNotificationScheduler,
} from './createFakeNotificationScheduler';
import { createFakeTimerNotifier, type FakeTimerNotifier } from './createFakeTimerNotifier';

export interface FakeNotificationServices {
  notificationPermission: FakeNotificationPermission;
  notificationScheduler: FakeNotificationScheduler;
  timerNotifier: FakeTimerNotifier;
}

export function createFakeNotificationServices(clock: Clock): FakeNotificationServices {
  const opens = createEventChannel<string | null>();
  const timerNotifier = createFakeTimerNotifier(opens);

  return {
    notificationPermission: createFakeNotificationPermission(),
    notificationScheduler: createFakeNotificationScheduler(clock, opens, timerNotifier.clear),
    timerNotifier,
  };
}
