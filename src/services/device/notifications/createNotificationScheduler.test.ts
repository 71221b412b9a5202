import '../../../../test/device/mockDeviceLibraries';
import { describeOnPlatform } from '../../../../test/device/describeOnPlatform';
import { notifeeMock } from '../../../../test/device/notifeeMock';
import { launchApp, startNotifeePhone } from '../../../../test/device/notifeePhone';
import { addReminder, addReminders } from '../../../../test/factories/reminders';
import type { TestPhone } from '../../../../test/factories/testPhone';
import { requireValue } from '../../../../test/factories/unwrap';
import { flushPromises } from '../../../../test/flushPromises';
import { syncNotifications } from '../../../store/notifications/syncNotifications';
import { setReminderEnabled } from '../../../store/reminders/reminderThunks';
import { AlarmType, RepeatFrequency } from './notifee';

let phone: TestPhone;

const getScheduled = () => [...notifeeMock.triggers.values()];
const getFirstScheduled = () => requireValue(getScheduled()[0]);

async function deliverFirstAt(timestamp: string): Promise<void> {
  phone.services.clock.setTime(timestamp);
  await notifeeMock.deliver(getFirstScheduled().notification.id);
}

beforeEach(async () => {
  phone = await startNotifeePhone();
});

afterEach(() => expect(phone.services.logger.errors).toEqual([]));

test('schedules a one-off reminder at its time', async () => {
  await addReminder(phone);

  expect(getScheduled()).toMatchObject([
    { trigger: { timestamp: Date.parse('2027-01-14T07:00:00+01:00'), repeatFrequency: -1 } },
  ]);
});

test('schedules a daily reminder from its next occurrence', async () => {
  await addReminder(phone, { date: '2027-01-01', repeat: 'daily' });

  expect(getFirstScheduled().trigger).toMatchObject({
    timestamp: Date.parse('2027-01-14T07:00:00+01:00'),
    repeatFrequency: RepeatFrequency.DAILY,
  });
});

test('schedules a weekday reminder as five weekly triggers', async () => {
  await addReminder(phone, { repeat: 'weekdays' });

  expect(getScheduled().map(({ trigger }) => trigger)).toMatchObject(
    [18, 19, 20, 14, 15].map(day => ({
      timestamp: Date.parse(`2027-01-${day}T07:00:00+01:00`),
      repeatFrequency: RepeatFrequency.WEEKLY,
    })),
  );
});

test('schedules nothing twice when the app starts again', async () => {
  await addReminder(phone, { repeat: 'weekdays' });

  launchApp(phone.services);
  await flushPromises();

  expect(notifeeMock.triggers.size).toBe(5);
});

test('removes the triggers and the displayed notification of a reminder turned off', async () => {
  const { id } = await addReminder(phone, { repeat: 'weekdays' });
  await addReminder(phone, { title: 'Other', date: '2027-02-01' });
  await deliverFirstAt('2027-01-18T07:00:00+01:00');

  await phone.dispatch(setReminderEnabled(id, false));

  expect(getScheduled()).toMatchObject([{ notification: { title: 'Other' } }]);
  expect(notifeeMock.displayed.size).toBe(0);
});

test('schedules a blocked reminder once the permission returns', async () => {
  Object.assign(notifeeMock, { authorizationStatus: 0, isRequestGranted: false });
  await addReminder(phone);
  const blockedCount = notifeeMock.triggers.size;

  notifeeMock.authorizationStatus = 1;
  await phone.dispatch(syncNotifications());

  expect([blockedCount, notifeeMock.triggers.size]).toEqual([0, 1]);
});

describeOnPlatform('android', () => {
  test.each`
    change       | date            | deliveredAt                    | expected
    ${'forward'} | ${'2027-03-27'} | ${'2027-03-27T07:00:00+01:00'} | ${'2027-03-28T07:00:00+02:00'}
    ${'back'}    | ${'2027-10-30'} | ${'2027-10-30T07:00:00+02:00'} | ${'2027-10-31T07:00:00+01:00'}
  `(
    'keeps 07:00 in a killed app when the clocks go $change',
    async ({ date, deliveredAt, expected }) => {
      await addReminder(phone, { date, repeat: 'daily' });
      notifeeMock.isInForeground = false;

      launchApp(phone.services);
      await deliverFirstAt(deliveredAt);

      expect(getFirstScheduled().trigger.timestamp).toBe(Date.parse(expected));
    },
  );

  test.each(['none', 'daily'] as const)('keeps a late alarm when repeat is %s', async repeat => {
    await addReminder(phone, { repeat });
    phone.services.clock.setTime('2027-01-14T07:05:00+01:00');

    await phone.dispatch(syncNotifications());

    expect(getFirstScheduled().trigger.timestamp).toBe(Date.parse('2027-01-14T07:00:00+01:00'));
  });

  test.each`
    hasExactAlarms | type
    ${true}        | ${AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE}
    ${false}       | ${AlarmType.SET_AND_ALLOW_WHILE_IDLE}
  `(
    'uses alarm type $type when hasExactAlarms is $hasExactAlarms',
    async ({ hasExactAlarms, type }) => {
      notifeeMock.hasExactAlarms = hasExactAlarms;

      await addReminder(phone);

      expect(getFirstScheduled().trigger.alarmManager).toEqual({ type });
    },
  );

  test('escapes the user’s text, which Android parses as HTML', async () => {
    await addReminder(phone, { title: '<b>Pipe</b>', body: 'A & B\nC' });

    expect(getFirstScheduled().notification).toMatchObject({
      title: '&#60;b&#62;Pipe&#60;/b&#62;',
      body: 'A &#38; B<br>C',
    });
  });

  test('uses the monochrome icon, a tap that opens the app and a channel with sound', async () => {
    await addReminder(phone);

    expect(getFirstScheduled().notification.android).toMatchObject({
      smallIcon: 'ic_notification',
      pressAction: { launchActivity: 'default' },
      channelId: 'reminders',
    });
    expect(notifeeMock.channels.get('reminders')?.sound).toBe('default');
  });

  test('leaves one of 50 triggers for the timer', async () => {
    await addReminders(phone, 50);

    expect(notifeeMock.triggers.size).toBe(49);
  });
});

describeOnPlatform('ios', () => {
  test('uses a one-off trigger for a daily reminder that starts later', async () => {
    await addReminder(phone, { date: '2027-01-20', repeat: 'daily' });

    expect(getFirstScheduled().trigger).toMatchObject({
      timestamp: Date.parse('2027-01-20T07:00:00+01:00'),
      repeatFrequency: -1,
    });
  });

  test('repeats a daily reminder once its first occurrence has passed', async () => {
    await addReminder(phone, { date: '2027-01-20', repeat: 'daily' });

    await deliverFirstAt('2027-01-20T07:00:00+01:00');

    expect(getFirstScheduled().trigger.repeatFrequency).toBe(RepeatFrequency.DAILY);
  });

  test('leaves the user’s text as it is', async () => {
    await addReminder(phone, { title: 'A & <B>' });

    expect(getFirstScheduled().notification.title).toBe('A & <B>');
  });

  test('leaves one of 64 triggers for the timer', async () => {
    await addReminders(phone, 64);

    expect(notifeeMock.triggers.size).toBe(63);
  });
});
