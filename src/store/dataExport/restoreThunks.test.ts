import { startOfficeWithAllRecords } from '../../../test/factories/allRecords';
import { exportText, tryRestoreText } from '../../../test/factories/exportFiles';
import { addReminder } from '../../../test/factories/reminders';
import { startOfficePhone, startPhone, type TestPhone } from '../../../test/factories/testPhone';
import { unwrap } from '../../../test/factories/unwrap';
import { waitForNotifications } from '../notifications/syncNotifications';
import { updateSettings } from '../profile/profileThunks';
import { startTimer } from '../timer/timerThunks';
import { readExportFile } from './restoreThunks';

async function startTimerOnOrder(phone: TestPhone, orderId: string) {
  unwrap(await phone.dispatch(startTimer({ orderId, operationId: phone.getOperationId(orderId) })));
}

async function startPhoneWithTimerAfterExport() {
  const phone = await startOfficePhone();
  const text = await exportText(phone);
  await startTimerOnOrder(phone, await phone.createOrder());
  return { phone, text };
}

test('gives back every kind of record on a fresh install', async () => {
  const source = await startOfficeWithAllRecords();
  const target = await startPhone();

  unwrap(await tryRestoreText(target, await exportText(source)));

  expect(target.getData()).toEqual(source.getData());
});

test('gives back a damaged order’s text and its recovered entries', async () => {
  const original = await startOfficePhone();
  const orderId = await original.createOrder();
  await original.addEntry(orderId);
  original.services.keyValueStore.values.set(`0/order/${orderId}`, '{"title":"Bath');
  const source = await startPhone(original.services);
  const target = await startPhone();

  unwrap(await tryRestoreText(target, await exportText(source)));

  const restarted = await startPhone(target.services);
  expect(restarted.getData().damagedRecords).toEqual([
    { key: `order/${orderId}`, text: '{"title":"Bath' },
  ]);
  expect(restarted.getOrder(orderId).summary.recordedMinutes).toBe(240);
});

test('removes orders that the export lacks', async () => {
  const phone = await startOfficePhone();
  const text = await exportText(phone);
  await phone.createOrder();

  unwrap(await tryRestoreText(phone, text));

  expect((await startPhone(phone.services)).getData().orders).toEqual([]);
});

test.each([
  { name: 'phone', storedNumber: 40, exportedNumber: 7 },
  { name: 'export', storedNumber: 7, exportedNumber: 40 },
])(
  'keeps the order counter of the $name when it is higher',
  async ({ storedNumber, exportedNumber }) => {
    const text = await exportText(await startOfficePhone({ nextOrderNumber: exportedNumber }));
    const phone = await startOfficePhone();
    unwrap(await phone.dispatch(updateSettings({ nextOrderNumber: storedNumber })));

    unwrap(await tryRestoreText(phone, text));

    expect(phone.getProfile().nextOrderNumber).toBe(40);
  },
);

test('schedules the restored reminders in place of the present ones', async () => {
  const source = await startOfficePhone();
  const { notificationId } = await addReminder(source);
  const target = await startOfficePhone();
  await addReminder(target);

  unwrap(await tryRestoreText(target, await exportText(source)));
  await target.dispatch(waitForNotifications());

  expect([...target.services.notificationScheduler.scheduledReminders.keys()]).toEqual([
    notificationId,
  ]);
});

test('keeps a running timer whose operation is in the export', async () => {
  const phone = await startOfficePhone();
  const orderId = await phone.createOrder();
  const text = await exportText(phone);
  await startTimerOnOrder(phone, orderId);

  unwrap(await tryRestoreText(phone, text));

  expect((await startPhone(phone.services)).getData().timer).toMatchObject({ orderId });
});

test('refuses to discard a running timer without consent', async () => {
  const { phone, text } = await startPhoneWithTimerAfterExport();

  expect(await tryRestoreText(phone, text)).toMatchObject({
    error: { code: 'restoreDiscardsTimer' },
  });
  expect(phone.getData().timer).not.toBeNull();
});

test('discards a running timer with consent', async () => {
  const { phone, text } = await startPhoneWithTimerAfterExport();

  unwrap(await tryRestoreText(phone, text, { mayDiscardTimer: true }));

  expect(phone.getData().timer).toBeNull();
});

test('keeps the present data when the last write fails', async () => {
  const text = await exportText(await startOfficePhone());
  const phone = await startOfficeWithAllRecords();
  const expectedData = phone.getData();
  phone.services.keyValueStore.failNextWrite(1);

  expect(await tryRestoreText(phone, text)).toMatchObject({ error: { code: 'writeFailed' } });
  expect((await startPhone(phone.services)).getData()).toEqual(expectedData);
});

test('refuses a file over 100 MB without reading it', async () => {
  const { dispatch, services } = await startPhone();
  const file = services.fileStore.copyFile({ name: 'video.mp4', text: '' });
  jest.spyOn(services.fileStore, 'getByteCount').mockResolvedValue(100_000_001);
  const readText = jest.spyOn(services.fileStore, 'readText');

  expect(await dispatch(readExportFile(file))).toMatchObject({
    error: { code: 'exportFileTooLarge' },
  });
  expect(readText).not.toHaveBeenCalled();
});
