import type { NotificationPermission } from '../../../src/services/notifications';
import type { NotificationAccess } from '../../../src/types/notification';

export interface FakeNotificationPermission extends NotificationPermission {
  access: NotificationAccess;
  /** The user's answer to the permission dialog, which appears only while `undetermined`. */
  dialogAnswer: 'granted' | 'denied';
  openedSettings: ('notifications' | 'alarms')[];
  /** Changes the phone's settings. */
  setAccess(changes: Partial<NotificationAccess>): void;
}

export function createFakeNotificationPermission(): FakeNotificationPermission {
  const fake: FakeNotificationPermission = {
    access: { permission: 'granted', isReminderChannelBlocked: false, hasExactAlarms: true },
    dialogAnswer: 'granted',
    openedSettings: [],
    setAccess(changes) {
      fake.access = { ...fake.access, ...changes };
    },
    getAccess: async () => fake.access,
    async request() {
      if (fake.access.permission === 'undetermined') {
        fake.setAccess({ permission: fake.dialogAnswer });
      }
    },
    async openSettings() {
      fake.openedSettings.push('notifications');
    },
    async openAlarmSettings() {
      fake.openedSettings.push('alarms');
    },
  };
  return fake;
}
