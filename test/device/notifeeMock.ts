import type * as Notifee from '@notifee/react-native';
import { NativeModules, Platform } from 'react-native';

// Replaces only the native module, so Notifee's own JavaScript validates every call.

type Notification = Notifee.Notification & { id: string };
type EventHandler = (event: Notifee.Event) => unknown;

const PRESS = 1;
const ACTION_PRESS = 2;
const DELIVERED = 3;
const AUTHORIZED = 1;
const NO_REPEAT = -1;
const EXACT_ALARM_TYPES = [2, 3, 4];
const CANCEL_TYPES = { all: 0, displayed: 1, trigger: 2 };
const isAndroid = Platform.OS === 'android';
const MAX_TRIGGER_COUNT = isAndroid ? 50 : 64;

const createState = () => ({
  /** -1 is not determined, 0 denied, 1 authorized. */
  authorizationStatus: AUTHORIZED,
  isRequestGranted: true,
  hasExactAlarms: true,
  isInForeground: true,
  blockedChannelIds: [] as string[],
  channels: new Map<string, Notifee.AndroidChannel>(),
  triggers: new Map<string, { notification: Notification; trigger: Notifee.TimestampTrigger }>(),
  displayed: new Map<string, Notification>(),
  initialNotification: null as Notifee.EventDetail | null,
  openedSettings: [] as string[],
  foregroundHandler: undefined as EventHandler | undefined,
  backgroundHandler: undefined as EventHandler | undefined,
});

export const notifeeMock = {
  ...createState(),
  reset: (): unknown => Object.assign(notifeeMock, createState()),

  /** Resolves when the handler has finished. */
  async emit(event: Notifee.Event): Promise<void> {
    const { isInForeground, foregroundHandler, backgroundHandler } = notifeeMock;
    await (isInForeground ? foregroundHandler : backgroundHandler)?.(event);
  },

  /** Fires a trigger. iOS reports that only in the foreground. */
  async deliver(id: string): Promise<void> {
    const scheduled = notifeeMock.triggers.get(id);
    if (!scheduled) {
      throw new Error(`trigger ${id} is not scheduled`);
    }
    const { notification, trigger } = scheduled;
    if (trigger.repeatFrequency === NO_REPEAT) {
      notifeeMock.triggers.delete(id);
    }
    notifeeMock.displayed.set(id, notification);
    if (isAndroid || notifeeMock.isInForeground) {
      await notifeeMock.emit({ type: DELIVERED, detail: { notification } });
    }
  },

  /** Returns the event for a tap on a displayed notification, or on its button `actionId`. */
  createPressEvent(id: string, actionId?: string): Notifee.Event {
    const notification = notifeeMock.displayed.get(id);
    const { actions = [], pressAction: tapAction } = notification?.android ?? {};
    const pressAction = actionId
      ? actions.find(action => action.pressAction.id === actionId)?.pressAction
      : isAndroid
        ? tapAction
        : { id: 'default' };
    if (!notification || !pressAction) {
      throw new Error(`notification ${id} is not displayed with action ${actionId ?? 'default'}`);
    }
    return { type: actionId ? ACTION_PRESS : PRESS, detail: { notification, pressAction } };
  },
};

function assertDeliverable({ android }: Notification): void {
  if (isAndroid && !notifeeMock.channels.has(android?.channelId ?? '')) {
    throw new Error(`channel ${android?.channelId} does not exist`);
  }
  if (!isAndroid && notifeeMock.authorizationStatus !== AUTHORIZED) {
    throw new Error('Source is not authorized');
  }
}

function isExact({ alarmManager }: Notifee.TimestampTrigger): boolean {
  return typeof alarmManager === 'object' && EXACT_ALARM_TYPES.includes(alarmManager.type ?? 0);
}

async function cancelByIds(ids: string[], type = CANCEL_TYPES.all): Promise<void> {
  if (type !== CANCEL_TYPES.displayed) {
    ids.forEach(id => notifeeMock.triggers.delete(id));
  }
  if (type !== CANCEL_TYPES.trigger) {
    ids.forEach(id => notifeeMock.displayed.delete(id));
  }
}

async function getNotificationSettings() {
  const { authorizationStatus, hasExactAlarms } = notifeeMock;
  return { authorizationStatus, android: { alarm: Number(hasExactAlarms) }, ios: {} };
}

const nativeModule = {
  ANDROID_API_LEVEL: 36,
  addListener() {},
  removeListeners() {},
  getNotificationSettings,
  async requestPermission() {
    notifeeMock.authorizationStatus = Number(notifeeMock.isRequestGranted);
    return getNotificationSettings();
  },
  openNotificationSettings: async () => notifeeMock.openedSettings.push('notifications'),
  openAlarmPermissionSettings: async () => notifeeMock.openedSettings.push('alarms'),
  isChannelBlocked: async (id: string) => notifeeMock.blockedChannelIds.includes(id),
  createChannels: async (channels: Notifee.AndroidChannel[]) =>
    channels.forEach(channel => notifeeMock.channels.set(channel.id, channel)),

  async displayNotification(notification: Notification) {
    assertDeliverable(notification);
    notifeeMock.displayed.set(notification.id, notification);
    notifeeMock.emit({ type: DELIVERED, detail: { notification } });
  },
  async createTriggerNotification(notification: Notification, trigger: Notifee.TimestampTrigger) {
    assertDeliverable(notification);
    const { triggers, hasExactAlarms } = notifeeMock;
    if (!triggers.has(notification.id) && triggers.size >= MAX_TRIGGER_COUNT) {
      throw new Error(`the platform holds ${MAX_TRIGGER_COUNT} triggers`);
    }
    if (!isAndroid || hasExactAlarms || !isExact(trigger)) {
      triggers.set(notification.id, { notification, trigger });
    }
  },

  getInitialNotification: async () => notifeeMock.initialNotification,
  getTriggerNotificationIds: async () => [...notifeeMock.triggers.keys()],
  getTriggerNotifications: async () => [...notifeeMock.triggers.values()],
  getDisplayedNotifications: async () =>
    Array.from(notifeeMock.displayed, ([id, notification]) => ({ id, notification })),

  cancelAllNotificationsWithIds: cancelByIds,
  cancelNotification: (id: string) => cancelByIds([id]),
  cancelDisplayedNotification: (id: string) => cancelByIds([id], CANCEL_TYPES.displayed),
  cancelAllNotifications: () =>
    cancelByIds([...notifeeMock.triggers.keys(), ...notifeeMock.displayed.keys()]),
};

/** Returns `@notifee/react-native` on top of the mocked native module. */
export function createNotifeeModule(): typeof Notifee {
  NativeModules.NotifeeApiModule = nativeModule;
  const module = jest.requireActual<typeof Notifee>('@notifee/react-native');
  Object.assign(module.default, {
    onForegroundEvent: (handler: EventHandler) => (notifeeMock.foregroundHandler = handler),
    onBackgroundEvent: (handler: EventHandler) => (notifeeMock.backgroundHandler = handler),
  });
  return module;
}
