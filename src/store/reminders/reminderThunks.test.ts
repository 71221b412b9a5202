import { addReminder, buildReminderFormValues } from '../../../test/factories/reminders';
import { startOfficePhone } from '../../../test/factories/testPhone';
import { saveReminder, setReminderEnabled } from './reminderThunks';

test.each`
  code                      | values
  ${'titleRequired'}        | ${{ title: '  ' }}
  ${'reminderTitleTooLong'} | ${{ title: 'x'.repeat(81) }}
  ${'reminderBodyTooLong'}  | ${{ body: 'x'.repeat(501) }}
  ${'reminderInPast'}       | ${{ date: '2027-01-13', time: '08:00' }}
  ${'timeDoesNotExist'}     | ${{ date: '2027-03-28', time: '02:30' }}
  ${'orderNotFound'}        | ${{ orderId: crypto.randomUUID() }}
`('refuses a reminder with $code', async ({ code, values }) => {
  const phone = await startOfficePhone();

  const result = await phone.dispatch(saveReminder(buildReminderFormValues(values)));

  expect(result).toMatchObject({ ok: false, error: { code } });
});

test('saves a repeating reminder whose time has passed today', async () => {
  const phone = await startOfficePhone();

  const reminder = await addReminder(phone, { date: '2027-01-13', repeat: 'daily' });

  expect(phone.getData().reminders).toEqual([reminder]);
});

test('refuses to turn on a one-off reminder whose time has passed', async () => {
  const phone = await startOfficePhone();
  const { id } = await addReminder(phone);
  await phone.dispatch(setReminderEnabled(id, false));
  phone.services.clock.setTime('2027-01-14T07:00:00+01:00');

  const result = await phone.dispatch(setReminderEnabled(id, true));

  expect(result).toMatchObject({ ok: false, error: { code: 'reminderInPast' } });
});

test('schedules nothing when the write fails', async () => {
  const phone = await startOfficePhone();
  phone.services.keyValueStore.setWritesFailing(true);

  await phone.dispatch(saveReminder(buildReminderFormValues()));

  expect(phone.services.notificationScheduler.scheduledReminders.size).toBe(0);
});
