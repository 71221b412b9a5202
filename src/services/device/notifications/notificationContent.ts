import { Platform } from 'react-native';
import type { NotificationText } from '../../../types/notification';
import { escapeHtml } from '../../../utils/escapeHtml';
import { AndroidCategory, AndroidStyle, type Notification } from './notifee';

export const REMINDER_CHANNEL_ID = 'reminders';
export const TIMER_CHANNEL_ID = 'timer';

export const ANDROID_DEFAULTS = {
  smallIcon: 'ic_notification',
  // Without it, a tap does not open the app.
  pressAction: { id: 'default' },
};

/** Android parses the text as HTML. iOS displays it as it is. */
export function toPlatformText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text).replace(/\n/g, '<br>') : text;
}

/** Returns a notification that plays the default sound and goes when it is tapped. */
export function buildAlertingNotification(
  id: string,
  { title, body }: NotificationText,
  data: Record<string, string>,
): Notification {
  const text = toPlatformText(body);
  return {
    id,
    title: toPlatformText(title),
    body: text || undefined,
    data,
    android: {
      ...ANDROID_DEFAULTS,
      channelId: REMINDER_CHANNEL_ID,
      category: AndroidCategory.REMINDER,
      showTimestamp: true,
      // Notifee refuses this style with empty text.
      ...(text ? { style: { type: AndroidStyle.BIGTEXT, text } } : {}),
    },
    ios: { sound: 'default' },
  };
}
