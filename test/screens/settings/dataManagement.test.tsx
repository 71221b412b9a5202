import { screen } from '@testing-library/react-native';
import { startTimer } from '../../../src/store/timer/timerThunks';
import { startOfficeWithAllRecords } from '../../factories/allRecords';
import { exportText } from '../../factories/exportFiles';
import { startOfficePhone, type TestPhone } from '../../factories/testPhone';
import { pressControl } from '../../pressControl';
import { renderApp, restartApp } from '../../renderApp';
import { openSettings } from './openSettings';

/** One order with 4:00 h that are neither sent nor invoiced. */
async function startPhoneWithEntry(): Promise<TestPhone> {
  const phone = await startOfficePhone();
  await phone.addEntry(await phone.createOrder());
  return phone;
}

async function startPhoneWithTimer(): Promise<TestPhone> {
  const phone = await startOfficePhone();
  const orderId = await phone.createOrder();
  await phone.dispatch(startTimer({ orderId, operationId: phone.getOperationId(orderId) }));
  return phone;
}

async function createExportFile() {
  return { name: 'export.json', text: await exportText(await startOfficeWithAllRecords()) };
}

describe('Export all data', () => {
  test('shows the date of the export after the file is saved', async () => {
    await openSettings(await startPhoneWithEntry());

    await pressControl('Export all data, Not exported yet');

    expect(screen.getByText('Export saved')).toBeOnTheScreen();
    expect(screen.getByText('Last exported today')).toBeOnTheScreen();
  });

  test('shows progress until the dialog is answered', async () => {
    const app = await openSettings(await startPhoneWithEntry());
    jest.spyOn(app.services.filePicker, 'saveFile').mockReturnValue(new Promise(() => {}));

    await pressControl(/^Export all data/);

    expect(screen.getByRole('progressbar', { name: 'Exporting your data' })).toBeOnTheScreen();
  });

  test('claims no export when the dialog is cancelled', async () => {
    const app = await openSettings(await startPhoneWithEntry());
    app.services.filePicker.cancelNextDialog();

    await pressControl(/^Export all data/);

    expect(screen.queryByText('Export saved')).not.toBeOnTheScreen();
    expect(screen.getByText('Not exported yet')).toBeOnTheScreen();
  });

  test('says that a running timer is not in the export', async () => {
    await openSettings(await startPhoneWithTimer());

    await pressControl(/^Export all data/);

    expect(screen.getByText('Export saved. The running timer is not in it')).toBeOnTheScreen();
  });

  test('removes the prompt on Orders once Office has exported', async () => {
    const phone = await startPhoneWithEntry();
    phone.services.clock.setTime('2027-02-12T08:00:00+01:00');
    const { user, services } = await restartApp(phone);

    await user.press(screen.getByRole('button', { name: 'Export now' }));

    expect(await screen.findByText('Export saved')).toBeOnTheScreen();
    expect(services.filePicker.savedFiles).toHaveLength(1);
    expect(screen.queryByRole('button', { name: 'Export now' })).not.toBeOnTheScreen();
  });
});

describe('Restore from export', () => {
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
    const app = await chooseExport(await startPhoneWithTimer());
    expect(screen.getByText(/^The running timer and its time will be discarded/)).toBeOnTheScreen();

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

    expect(
      screen.getByText(/orders\.0\.entries\.0\.durationMin.*does not match/),
    ).toBeOnTheScreen();
    expect(app.getData()).toEqual(phone.getData());
  });

  test('restores the intact records of a refused export when the user asks for it', async () => {
    const file = await createExportFile();
    const phone = await startOfficePhone();
    const text = file.text.replace('"durationMin":90', '"durationMin":98');
    phone.services.filePicker.queueFiles({ ...file, text });
    await openSettings(phone);
    await pressControl(/^Restore from export/);

    await pressControl('Continue with the intact records');
    expect(screen.getByText(/^1 damaged record is not counted/)).toBeOnTheScreen();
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
});

describe('Delete all data', () => {
  async function openDeleteSheet(phone: TestPhone) {
    const app = await openSettings(phone);
    await pressControl(/^Delete all data/);
    return app;
  }

  test('names the unsent and the uninvoiced hours', async () => {
    await openDeleteSheet(await startOfficeWithAllRecords());

    expect(screen.getByLabelText('Not sent, 1:30 h')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Not invoiced, [−-]0:30 h$/)).toBeOnTheScreen();
  });

  test('names a running timer', async () => {
    await openDeleteSheet(await startPhoneWithTimer());

    expect(screen.getByText('The running timer and its time are deleted too.')).toBeOnTheScreen();
  });

  test.each(['', 'DELET', 'delete'])('stays disabled when "%s" is typed', async text => {
    const app = await openDeleteSheet(await startPhoneWithEntry());

    await app.replaceText('Type “DELETE” to confirm', text);

    expect(screen.getByRole('button', { name: 'Delete all' })).toBeDisabled();
  });

  test('shows Welcome after DELETE is typed and confirmed', async () => {
    const app = await openDeleteSheet(await startPhoneWithTimer());

    await app.replaceText('Type “DELETE” to confirm', 'DELETE');
    await pressControl('Delete all');

    expect(screen.getByRole('button', { name: 'Restore from export' })).toBeOnTheScreen();
    expect(app.getData()).toMatchObject({ profile: null, orders: [], timer: null });
  });

  test('shows the failure and keeps the data when the write fails', async () => {
    const app = await openDeleteSheet(await startPhoneWithEntry());
    app.services.keyValueStore.setWritesFailing(true);

    await app.replaceText('Type “DELETE” to confirm', 'DELETE');
    await pressControl('Delete all');

    expect(screen.getByText(/^Could not save, and nothing was changed/)).toBeOnTheScreen();
    expect(app.getData().orders).toHaveLength(1);
  });

  test('exports first without closing the question', async () => {
    const app = await openDeleteSheet(await startPhoneWithEntry());

    await pressControl('Export first');

    expect(app.services.filePicker.savedFiles).toHaveLength(1);
    expect(screen.getByText('Delete all data?')).toBeOnTheScreen();
  });
});
