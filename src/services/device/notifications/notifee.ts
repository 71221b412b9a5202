// Notifee is no longer maintained. Its drop-in fork, react-native-notify-kit, needs only this file changed.
export {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  default as notifee,
  RepeatFrequency,
  TriggerType,
  type Event,
  type EventDetail,
  type Notification,
  type TimestampTrigger,
} from '@notifee/react-native';
