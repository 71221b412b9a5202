import { addReminder } from '../../../test/factories/reminders';
import { exportText } from '../../../test/factories/exportFiles';
import { startOfficePhone, startPhone } from '../../../test/factories/testPhone';
import { unwrap } from '../../../test/factories/unwrap';
import { EMPTY_APP_DATA } from '../../domain/appData';
import { waitForNotifications } from '../notifications/syncNotifications';
import { startTimer } from '../timer/timerThunks';
import { deleteAllData } from './deleteAllData';

async function startPhoneInUse() {
  const phone = await startOfficePhone();
  const orderId = await phone.createOrder();
  await phone.addEntry(orderId);
  unwrap(await phone.dispatch(startTimer({ orderId, operationId: phone.getOperationId(orderId) })));
  await addReminder(phone, { orderId });
  await exportText(phone);
  return phone;
}

test('leaves no data after a restart', async () => {
  const phone = await startPhoneInUse();

  unwrap(await phone.dispatch(deleteAllData()));

  expect((await startPhone(phone.services)).getData()).toEqual(EMPTY_APP_DATA);
});

test('leaves no user text in storage', async () => {
  const phone = await startPhoneInUse();

  unwrap(await phone.dispatch(deleteAllData()));

  expect([...phone.services.keyValueStore.values.values()].join()).not.toMatch(
    /Dana|Miller|adhesive/,
  );
});

test('removes the cached files', async () => {
  const phone = await startPhoneInUse();

  unwrap(await phone.dispatch(deleteAllData()));

  expect(phone.services.fileStore.files.size).toBe(0);
});

test('leaves no reminder and no timer notification', async () => {
  const { dispatch, services } = await startPhoneInUse();

  unwrap(await dispatch(deleteAllData()));
  await dispatch(waitForNotifications());

  expect(await services.notificationScheduler.getNotificationIds()).toEqual([]);
  expect(services.timerNotifier.notification).toBeNull();
});

test('keeps the data and the cached files when the write fails', async () => {
  const phone = await startPhoneInUse();
  const expectedData = phone.getData();
  phone.services.keyValueStore.setWritesFailing(true);

  expect(await phone.dispatch(deleteAllData())).toMatchObject({ error: { code: 'writeFailed' } });
  expect(phone.getData()).toBe(expectedData);
  expect(phone.services.fileStore.files.size).toBe(1);
});

test('reports cached files that could not be removed', async () => {
  const phone = await startPhoneInUse();
  phone.services.fileStore.setWritesFailing(true);

  expect(await phone.dispatch(deleteAllData())).toMatchObject({
    error: { code: 'cachedFilesNotRemoved' },
  });
});
