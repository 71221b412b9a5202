import { Linking, Platform } from 'react-native';
import type { NotificationAccess } from '../../../types/notification';
import type { NotificationPermission } from '../../notifications';
import { AndroidNotificationSetting, AuthorizationStatus, notifee } from './notifee';
import { REMINDER_CHANNEL_ID } from './notificationContent';

const PERMISSIONS: Record<AuthorizationStatus, NotificationAccess['permission']> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

export const notificationPermission: NotificationPermission = {
  async getAccess() {
    const { authorizationStatus, android } = await notifee.getNotificationSettings();
    return {
      permission: PERMISSIONS[authorizationStatus],
      isReminderChannelBlocked: await notifee.isChannelBlocked(REMINDER_CHANNEL_ID),
      hasExactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
    };
  },

  async request() {
    await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
  },

  // Notifee's method does nothing on iOS.
  openSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
};
