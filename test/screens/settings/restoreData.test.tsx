import { screen } from '@testing-library/react-native';
import { startOfficeWithAllRecords } from '../../factories/allRecords';
import { exportText } from '../../factories/exportFiles';
import { startOfficePhone, type TestPhone } from '../../factories/testPhone';
import { pressControl } from '../../pressControl';
import { renderApp } from '../../renderApp';
import { openSettings } from './openSettings';
import { startPhoneWithEntry, startPhoneWithTimer } from './settingsPhones';

async function createExportFile() {
  return { name: 'export.json', text: await exportText(await startOfficeWithAllRecords()) };
}

async function chooseExport(phone: TestPhone) {
  phone.services.filePicker.queueFiles(await createExportFile());
  const app = await openSettings(phone);
  await pressControl(/^Restore from export/);
  return app;
}

test.each(['Orders, 2', 'Time entries, 3', 'Recorded, 7:30 h', 'Reminder, 1'])(
  'shows "%s" for the chosen export',
  async label => {
    await chooseExport(await startPhoneWithEntry());

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  },
);

test('names the hours that it replaces, and the effect on invoicing', async () => {
  await chooseExport(await startPhoneWithEntry());

  expect(
    screen.getByText(/1 order and 1 entry, with 4:00 h not sent and 4:00 h not invoiced/),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('Hours invoiced since the export will show as not invoiced.'),
  ).toBeOnTheScreen();
});

test('changes nothing when the user cancels', async () => {
  const phone = await startPhoneWithEntry();
  const app = await chooseExport(phone);

  await pressControl('Cancel');

  expect(app.getData()).toEqual(phone.getData());
});

test('shows the restored settings after the confirmation', async () => {
  await chooseExport(await startPhoneWithEntry());

  await pressControl('Replace data');

  expect(screen.getByText('Restored 2 orders')).toBeOnTheScreen();
  expect(screen.getByText('Weiß & Söhne')).toBeOnTheScreen();
});

test('warns before it discards a running timer', async () => {
  await chooseExport(await startPhoneWithTimer());

  expect(screen.getByText(/^The running timer and its time will be discarded/)).toBeOnTheScreen();
});

test('discards the running timer after the confirmation', async () => {
  const app = await chooseExport(await startPhoneWithTimer());

  await pressControl('Replace data');

  expect(app.getData().timer).toBeNull();
});

test('says where to open a work order file', async () => {
  const phone = await startOfficePhone();
  const text = await phone.handOut(await phone.createOrder());
  phone.services.filePicker.queueFiles({ name: 'WO-0001.whorder', text });
  await openSettings(phone);

  await pressControl(/^Restore from export/);

  expect(screen.getByText(/Open it under Scan, with “Choose file”/)).toBeOnTheScreen();
});

test('names the damaged value and keeps the data', async () => {
  const phone = await startPhoneWithEntry();
  const text = (await exportText(phone)).replace('"durationMin":240', '"durationMin":241');
  phone.services.filePicker.queueFiles({ name: 'export.json', text });
  const app = await openSettings(phone);

  await pressControl(/^Restore from export/);

  expect(screen.getByText(/orders\.0\.entries\.0\.durationMin.*does not match/)).toBeOnTheScreen();
  expect(app.getData()).toEqual(phone.getData());
});

async function continueWithIntactRecords() {
  const file = await createExportFile();
  const phone = await startOfficePhone();
  const text = file.text.replace('"durationMin":90', '"durationMin":98');
  phone.services.filePicker.queueFiles({ ...file, text });
  await openSettings(phone);
  await pressControl(/^Restore from export/);
  await pressControl('Continue with the intact records');
}

test('counts the damaged records of a refused export when the user continues', async () => {
  await continueWithIntactRecords();

  expect(screen.getByText(/^1 damaged record is not counted/)).toBeOnTheScreen();
});

test('restores the intact records of a refused export when the user asks for it', async () => {
  await continueWithIntactRecords();

  await pressControl('Replace data');

  expect(screen.getByText('Restored 2 orders')).toBeOnTheScreen();
});

test('offers another file after a refusal', async () => {
  const phone = await startOfficePhone();
  phone.services.filePicker.queueFiles({ name: 'notes.txt', text: 'Buy tiles' });
  await chooseExport(phone);

  await pressControl('Choose another file');

  expect(screen.getByText('Restore this export?')).toBeOnTheScreen();
});

test('leads from Welcome to the restored orders', async () => {
  const file = await createExportFile();
  const { user, services } = await renderApp();
  services.filePicker.queueFiles(file);

  await user.press(screen.getByRole('button', { name: 'Restore from export' }));
  await user.press(await screen.findByRole('button', { name: 'Restore' }));

  expect(await screen.findByText('Bathroom renovation')).toBeOnTheScreen();
});
