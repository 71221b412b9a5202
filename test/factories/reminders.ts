import type { ReminderFormValues } from '../../src/domain/reminders/reminderSchemas';
import { saveReminder } from '../../src/store/reminders/reminderThunks';
import type { AppStore } from '../../src/store/storeTypes';
import type { Reminder } from '../../src/types/reminder';
import { unwrap } from './unwrap';

/** "Pick up tile adhesive", once, at 07:00 on Thursday, 2027-01-14. */
export function buildReminderFormValues(
  overrides: Partial<ReminderFormValues> = {},
): ReminderFormValues {
  return {
    title: 'Pick up tile adhesive',
    body: '',
    date: '2027-01-14',
    time: '07:00',
    repeat: 'none',
    orderId: null,
    ...overrides,
  };
}

export async function addReminder(
  { dispatch }: Pick<AppStore, 'dispatch'>,
  overrides: Partial<ReminderFormValues> = {},
): Promise<Reminder> {
  return unwrap(await dispatch(saveReminder(buildReminderFormValues(overrides))));
}

export function addReminders(
  store: Pick<AppStore, 'dispatch'>,
  count: number,
  overrides: Partial<ReminderFormValues> = {},
): Promise<Reminder[]> {
  return Promise.all(Array.from({ length: count }, () => addReminder(store, overrides)));
}
