import { act, fireEvent, screen } from '@testing-library/react-native';
import { addReminder, addReminders } from '../../factories/reminders';
import { startOfficePhone, type TestPhone } from '../../factories/testPhone';
import { restartApp } from '../../renderApp';
import { setAppState } from '../../setAppState';

const BLOCKED_TEXT = 'Off – notifications blocked';

let phone: TestPhone;

async function openReminders() {
  const app = await restartApp(phone);
  await app.user.press(screen.getByRole('tab', { name: 'Reminders' }));
  return app;
}

async function swipeToDelete(): Promise<void> {
  const card = screen.getByRole('button', { name: /^Pick up tile adhesive/ });
  await act(async () => fireEvent(card, 'accessibilityAction'));
}

beforeEach(async () => {
  phone = await startOfficePhone();
});

test('offers to add a reminder when there is none', async () => {
  await openReminders();

  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
});

test('lists reminders by their next time, with past ones last', async () => {
  await addReminder(phone, { title: 'Past', date: '2027-01-13', time: '09:00' });
  await addReminder(phone, { title: 'Adhesive', orderId: await phone.createOrder() });
  await addReminder(phone, { title: 'Times', date: '2027-01-01', time: '16:30', repeat: 'daily' });
  phone.services.clock.setTime('2027-01-13T13:37:00+01:00');

  await openReminders();

  const cards = screen.getAllByRole('button', { name: /^\w+, \d\d:\d\d/ });
  expect(cards.map(card => card.props.accessibilityLabel)).toEqual([
    'Times, 16:30, Daily, Next: today',
    'Adhesive, 07:00, Tomorrow, WO-0001 Bathroom renovation',
    'Past, 09:00, Today, Time has passed',
  ]);
});

test('shows Monday as the next time of a weekday reminder on Friday', async () => {
  await addReminder(phone, { repeat: 'weekdays' });
  phone.services.clock.setTime('2027-01-15T07:01:00+01:00');

  await openReminders();

  expect(screen.getByText('Next: Mon 18 Jan')).toBeOnTheScreen();
});

test('cancels the notification when the switch is turned off', async () => {
  await addReminder(phone);
  const { user, services } = await openReminders();

  await user.press(screen.getByRole('switch', { name: 'Pick up tile adhesive' }));

  expect(await screen.findByText('Off')).toBeOnTheScreen();
  expect(services.notificationScheduler.scheduledReminders.size).toBe(0);
});

test('deletes a swiped reminder', async () => {
  await addReminder(phone);
  await openReminders();

  await swipeToDelete();

  expect(await screen.findByText('No reminders yet')).toBeOnTheScreen();
});

test('schedules a deleted reminder again on Undo', async () => {
  await addReminder(phone);
  const { user, services } = await openReminders();
  await swipeToDelete();

  await user.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await screen.findByText('Pick up tile adhesive')).toBeOnTheScreen();
  expect(services.notificationScheduler.scheduledReminders.size).toBe(1);
});

describe('when notifications are denied', () => {
  beforeEach(async () => {
    phone.services.notificationPermission.setAccess({ permission: 'denied' });
    await addReminder(phone);
  });

  test('keeps the reminder enabled and shows it as blocked', async () => {
    await openReminders();

    expect(screen.getByText(BLOCKED_TEXT)).toBeOnTheScreen();
    expect(screen.getByRole('switch')).toBeChecked();
  });

  test('opens the phone’s settings', async () => {
    const { user, services } = await openReminders();

    await user.press(screen.getByRole('button', { name: 'Open Settings' }));

    expect(services.notificationPermission.openedSettings).toEqual(['notifications']);
  });

  test('recovers when the app returns with the permission', async () => {
    const { services } = await openReminders();

    services.notificationPermission.setAccess({ permission: 'granted' });
    await setAppState('active');

    expect(screen.queryByText(BLOCKED_TEXT)).not.toBeOnTheScreen();
    expect(services.notificationScheduler.scheduledReminders.size).toBe(1);
  });
});

test('offers the alarm settings when alarms are inexact', async () => {
  phone.services.notificationPermission.setAccess({ hasExactAlarms: false });
  await addReminder(phone);
  const { user, services } = await openReminders();

  await user.press(screen.getByRole('button', { name: 'Allow alarms' }));

  expect(services.notificationPermission.openedSettings).toEqual(['alarms']);
});

test('says so when the phone holds no more reminders', async () => {
  await addReminders(phone, 10, { repeat: 'weekdays' });

  await openReminders();

  expect(screen.getByText('Too many reminders')).toBeOnTheScreen();
});
