import { act, screen } from '@testing-library/react-native';
import { createFakeNotificationServices } from '../../../dev/fakes/notifications/createFakeNotificationServices';
import { startTimer } from '../../../src/store/timer/timerThunks';
import { addReminder } from '../../factories/reminders';
import { startOfficePhone, type TestPhone } from '../../factories/testPhone';
import { advanceTimers, renderApp, restartApp } from '../../renderApp';

let phone: TestPhone;
let orderId: string;

async function deliverReminder(linkedOrderId: string | null): Promise<string> {
  const { notificationId } = await addReminder(phone, { orderId: linkedOrderId });
  await phone.services.notificationScheduler.deliverNotification(notificationId);
  return notificationId;
}

async function tapNotification(notificationId: string): Promise<void> {
  await act(() => phone.services.notificationScheduler.openNotification(notificationId));
  await advanceTimers();
}

async function pressStopAfter(minutes: number): Promise<void> {
  await phone.dispatch(startTimer({ orderId, operationId: phone.getOperationId(orderId) }));
  await restartApp(phone);
  phone.services.clock.advanceMinutes(minutes);
  await act(() => phone.services.timerNotifier.pressAction('stop'));
  await advanceTimers();
}

beforeEach(async () => {
  phone = await startOfficePhone();
  orderId = await phone.createOrder();
});

test('opens the linked order when the tap starts the app', async () => {
  const reminder = await addReminder(phone, { orderId });
  const notifications = createFakeNotificationServices(phone.services.clock);
  notifications.notificationScheduler.displayedReminders.set(reminder.notificationId, reminder);
  notifications.notificationScheduler.openNotification(reminder.notificationId);

  await renderApp({ services: { ...phone.services, ...notifications } });

  expect(screen.getByRole('heading', { name: 'WO-0001' })).toBeOnTheScreen();
});

test('opens the list for a reminder without an order', async () => {
  const notificationId = await deliverReminder(null);
  await restartApp(phone);

  await tapNotification(notificationId);

  expect(screen.getByRole('heading', { name: 'Reminders' })).toBeOnTheScreen();
});

test('keeps an open form beneath the order', async () => {
  const notificationId = await deliverReminder(orderId);
  const { user } = await restartApp(phone);
  await user.press(screen.getByRole('tab', { name: 'Reminders' }));
  await user.press(screen.getByRole('button', { name: 'Add reminder' }));
  await user.paste(screen.getByLabelText('Title'), 'Half typed');

  await tapNotification(notificationId);
  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Half typed');
});

test('confirms the entry that Stop saved', async () => {
  await pressStopAfter(75);

  expect(screen.getByText('Saved 1:15 h for Tiling')).toBeOnTheScreen();
});

test('asks for the end when Stop follows after 17 hours', async () => {
  await pressStopAfter(17 * 60);

  expect(screen.getByText('The timer ran for 17 hours. When did you finish?')).toBeOnTheScreen();
});
