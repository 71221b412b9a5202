import { act, screen } from '@testing-library/react-native';
import { startOfficePhone } from '../factories/testPhone';
import { requireValue } from '../factories/unwrap';
import { pickTime } from '../pickers';
import { advanceTimers, restartApp } from '../renderApp';

test('a reminder set one minute ahead is delivered, and a tap opens the linked order', async () => {
  const phone = await startOfficePhone();
  await phone.createOrder({ title: 'Roof repair' });
  const { user, services } = await restartApp(phone);
  const { clock, notificationScheduler } = services;

  await user.press(screen.getByRole('tab', { name: 'Reminders' }));
  await user.press(screen.getByRole('button', { name: 'Add reminder' }));
  await user.type(screen.getByLabelText('Title'), 'Order tiles');
  await pickTime('Time', '08:01');
  await user.press(screen.getByRole('button', { name: 'Linked order, No order' }));
  await user.press(screen.getByRole('radio', { name: /WO-0001 Roof repair/ }));
  await user.press(await screen.findByRole('button', { name: 'Save' }));
  await screen.findByText('Reminder set: Today, 08:01');

  clock.advanceMinutes(1);
  await act(() => notificationScheduler.deliverDueNotifications());
  const delivered = requireValue([...notificationScheduler.displayedReminders.values()][0]);
  expect(delivered.title).toBe('Order tiles');

  await act(() => notificationScheduler.openNotification(delivered.notificationId));
  await advanceTimers();
  expect(screen.getByRole('heading', { name: 'WO-0001' })).toBeOnTheScreen();
});
