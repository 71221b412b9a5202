import {
  addReminder,
  addReminders,
  buildReminderFormValues,
} from '../../../test/factories/reminders';
import { startOfficePhone, startPhone, type TestPhone } from '../../../test/factories/testPhone';
import { EMPTY_APP_DATA } from '../../domain/appData';
import { deleteOrder } from '../orders/orderThunks';
import { saveReminder, setReminderEnabled } from '../reminders/reminderThunks';
import { startTimer } from '../timer/timerThunks';
import { replaceAllData } from '../writePath';
import { selectNotificationStatus } from './notificationsSlice';
import { syncNotifications, waitForNotifications } from './syncNotifications';

let phone: TestPhone;

const getProblems = () => selectNotificationStatus(phone.store.getState()).problems;
const getScheduledTitles = () =>
  Array.from(phone.services.notificationScheduler.scheduledReminders.values(), r => r.title);

beforeEach(async () => {
  phone = await startOfficePhone();
});

test('does not ask for the permission before the first reminder or timer', async () => {
  phone.services.notificationPermission.setAccess({ permission: 'undetermined' });

  await startPhone(phone.services);

  expect(phone.services.notificationPermission.access.permission).toBe('undetermined');
});

test('schedules the first reminder once the permission is granted', async () => {
  phone.services.notificationPermission.setAccess({ permission: 'undetermined' });

  await addReminder(phone, { title: 'Call back' });

  expect(getScheduledTitles()).toEqual(['Call back']);
});

test('replaces the notification of an edited reminder', async () => {
  const { id } = await addReminder(phone);

  await phone.dispatch(saveReminder(buildReminderFormValues({ title: 'Edited' }), id));

  expect(getScheduledTitles()).toEqual(['Edited']);
});

test('cancels only the reminder that is turned off', async () => {
  const { id } = await addReminder(phone);
  await addReminder(phone, { title: 'Other' });

  await phone.dispatch(setReminderEnabled(id, false));

  expect(getScheduledTitles()).toEqual(['Other']);
});

test('cancels the reminders of a deleted order', async () => {
  const orderId = await phone.createOrder();
  await addReminder(phone, { orderId });
  await addReminder(phone, { title: 'Unlinked' });

  await phone.dispatch(deleteOrder(orderId));
  await phone.dispatch(waitForNotifications());

  expect(getScheduledTitles()).toEqual(['Unlinked']);
});

test('leaves nothing scheduled or displayed when all data is deleted', async () => {
  const { notificationScheduler, timerNotifier } = phone.services;
  const orderId = await phone.createOrder();
  const { notificationId } = await addReminder(phone, { repeat: 'daily' });
  await notificationScheduler.deliverNotification(notificationId);
  await phone.dispatch(startTimer({ orderId, operationId: phone.getOperationId(orderId) }));

  await phone.dispatch(replaceAllData(() => EMPTY_APP_DATA));
  await phone.dispatch(waitForNotifications());

  expect(await notificationScheduler.getNotificationIds()).toEqual([]);
  expect(timerNotifier.notification).toBeNull();
});

test('asks for the permission and schedules restored reminders on a fresh install', async () => {
  await addReminder(phone, { title: 'Restored' });
  const exportedData = phone.getData();
  phone = await startPhone();
  phone.services.notificationPermission.setAccess({ permission: 'undetermined' });

  await phone.dispatch(replaceAllData(() => exportedData));
  await new Promise(setImmediate);

  expect(getScheduledTitles()).toEqual(['Restored']);
});

test('cancels nothing when storage is unreadable at start', async () => {
  await addReminder(phone, { title: 'Kept' });
  phone.services.keyValueStore.setReadsFailing(true);

  phone = await startPhone(phone.services);
  await phone.dispatch(syncNotifications());

  expect(getScheduledTitles()).toEqual(['Kept']);
});

test('keeps a delivered one-off reminder displayed', async () => {
  const { notificationId } = await addReminder(phone);
  phone.services.clock.setTime('2027-01-14T07:00:00+01:00');

  await phone.services.notificationScheduler.deliverDueNotifications();

  expect(phone.services.notificationScheduler.displayedReminders.has(notificationId)).toBe(true);
});

test('does not synchronise for a change that no notification shows', async () => {
  const status = selectNotificationStatus(phone.store.getState());

  await phone.addEntry(await phone.createOrder());
  await phone.dispatch(waitForNotifications());

  expect(selectNotificationStatus(phone.store.getState())).toBe(status);
});

test('logs a scheduling error and reports the reminder as blocked', async () => {
  phone.services.notificationScheduler.setFailing(true);

  const { id } = await addReminder(phone);

  expect(getProblems()).toEqual({ [id]: 'blocked' });
  expect(phone.services.logger.errors).toMatchObject([
    { message: `Scheduling reminder ${id} failed` },
  ]);
});

test('reports a reminder as blocked when only its channel is off', async () => {
  phone.services.notificationPermission.setAccess({ isReminderChannelBlocked: true });

  const { id } = await addReminder(phone);

  expect(getProblems()).toEqual({ [id]: 'blocked' });
});

test('reports the newest reminder when the triggers run out', async () => {
  await addReminders(phone, 9, { repeat: 'weekdays' });

  const { id } = await addReminder(phone, { repeat: 'weekdays' });

  expect(getProblems()).toEqual({ [id]: 'limitReached' });
});

test('schedules a reminder over the limit once another is turned off', async () => {
  const { id } = await addReminder(phone, { repeat: 'weekdays' });
  await addReminders(phone, 8, { repeat: 'weekdays' });
  await addReminder(phone, { title: 'Newest', repeat: 'weekdays' });

  await phone.dispatch(setReminderEnabled(id, false));

  expect(getScheduledTitles()).toContain('Newest');
});
