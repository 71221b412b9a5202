import * as v from 'valibot';
import { LIMITS } from '../../constants/limits';
import {
  createMultilineSchema,
  createRequiredLineSchema,
  dateSchema,
  idSchema,
  localTimestampSchema,
  timeOfDaySchema,
} from '../validation/schemas';

export const REMINDER_REPEATS = ['none', 'daily', 'weekdays'] as const;

const contentEntries = {
  title: createRequiredLineSchema(
    LIMITS.maxReminderTitleLength,
    'titleRequired',
    'reminderTitleTooLong',
  ),
  body: createMultilineSchema(LIMITS.maxReminderBodyLength, 'reminderBodyTooLong'),
  repeat: v.picklist(REMINDER_REPEATS),
  orderId: v.nullable(idSchema),
};

/** A stored `Reminder`. */
export const reminderSchema = v.object({
  id: idSchema,
  ...contentEntries,
  fireAt: localTimestampSchema,
  notificationId: idSchema,
  enabled: v.boolean(),
});

export const reminderFormSchema = v.object({
  ...contentEntries,
  date: dateSchema,
  time: timeOfDaySchema,
});

export type ReminderFormValues = v.InferInput<typeof reminderFormSchema>;
