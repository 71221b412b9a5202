import { AlarmType, type RepeatFrequency, type TimestampTrigger, TriggerType } from './notifee';

/** Android drops an exact alarm silently while the app lacks the permission for it. */
export function buildTrigger(
  epochMs: number,
  hasExactAlarms: boolean,
  repeatFrequency?: RepeatFrequency,
): TimestampTrigger {
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: epochMs,
    repeatFrequency,
    alarmManager: {
      type: hasExactAlarms
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  };
}
