import { screen, userEvent } from '@testing-library/react-native';
import { LIMITS } from '../../../src/constants/limits';
import { editSample, readSample } from '../../factories/samples';
import { startEmployeePhone, startOfficePhone } from '../../factories/testPhone';
import { pressControl } from '../../pressControl';
import { openApp, openAppAtScan, toFile } from './transferApp';

const ORDER_FILE = toFile(readSample('order'), 'order.whorder');
const TIMES_FILE = toFile(readSample('times'), 'times.whorder');
const PHOTO_FILE = toFile('JFIF', 'site.jpg');

async function openScan() {
  return openAppAtScan(await startOfficePhone());
}

test.each([
  { name: 'a photo', text: 'JFIF', expected: 'This file is not a work order' },
  {
    name: 'a wrong v',
    text: editSample('order', { file: { v: 2 } }),
    expected: 'This file is not a work order',
  },
  { name: 'a file over 5 MB', text: ' '.repeat(5_000_001), expected: /over the limit of 5 MB/ },
  { name: 'a file that cannot be copied', text: null, expected: /could not be read/ },
  {
    name: 'a negative break',
    text: editSample('times', { firstEntry: { breakMin: -1 } }),
    expected: /^Entry 1, field “breakMin”/,
  },
])('refuses $name with its cause', async ({ text, expected }) => {
  const app = await openScan();

  await app.chooseFiles({ name: 'attachment.whorder', text });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('shows the number and hours beneath the refusal of times for an unknown order', async () => {
  const app = await openScan();

  await app.chooseFiles(TIMES_FILE);

  expect(screen.getByRole('alert')).toHaveTextContent(
    /^Order not found on this device\s*WO-0012 Bathroom renovation · 11:15 h/,
  );
});

test('opens no sheet when the picker is cancelled', async () => {
  const app = await openScan();

  await app.chooseFiles();

  expect(screen.getByRole('heading', { name: 'Scan or import' })).toBeOnTheScreen();
});

test('shows an error when the picker fails', async () => {
  const app = await openScan();
  app.services.filePicker.setFailing(true);

  await app.chooseFiles();

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be read/);
});

describe('several files', () => {
  test('are refused when they exceed the limit', async () => {
    const app = await openScan();

    await app.chooseFiles(...Array(LIMITS.maxTransferFileCount + 1).fill(ORDER_FILE));

    expect(screen.getByText('Choose up to 50 files at a time')).toBeOnTheScreen();
  });

  test('name the refused one in the preview', async () => {
    const app = await openScan();

    await app.chooseFiles(ORDER_FILE, PHOTO_FILE);

    expect(screen.getByRole('alert')).toHaveTextContent(/site\.jpg/);
  });

  test('are imported with one result despite a refused one', async () => {
    const app = await openScan();
    await app.chooseFiles(TIMES_FILE, PHOTO_FILE, ORDER_FILE);

    await pressControl('Import');

    expect(screen.getByText('3 added, 0 already present')).toBeOnTheScreen();
    expect(screen.getByText('1 order imported')).toBeOnTheScreen();
  });

  test('lead to Orders when they hold several orders', async () => {
    const office = await startOfficePhone();
    const secondFile = toFile(await office.handOut(await office.createOrder({ title: 'Roof' })));
    const app = await openAppAtScan(await startEmployeePhone());
    await app.chooseFiles(ORDER_FILE, secondFile);
    await pressControl('Import');

    await pressControl('Done');

    expect(screen.getByRole('tab', { name: 'Orders', selected: true })).toBeOnTheScreen();
  });
});

describe('Choose file in the menu of Orders', () => {
  async function importFromMenu() {
    const office = await startOfficePhone();
    await office.createOrder();
    const app = await openApp(office);
    app.services.filePicker.queueFiles(ORDER_FILE);
    await pressControl('Add or import');
    await pressControl(/^Choose file/);
    return app;
  }

  test('opens the picker at once', async () => {
    await importFromMenu();

    expect(screen.getByText('New work order · WO-0012')).toBeOnTheScreen();
  });

  test('does not ask for the camera', async () => {
    const app = await importFromMenu();

    expect(app.services.qrScanner.getPermissionRequestCount()).toBe(0);
  });
});

describe('when 20 files are chosen', () => {
  async function chooseTwentyFiles() {
    const { services } = await openAppAtScan(await startOfficePhone());
    services.filePicker.queueFiles(...Array(20).fill(ORDER_FILE));
    await userEvent.press(screen.getByRole('button', { name: 'Choose file' }));
  }

  test('shows progress before the preview', async () => {
    await chooseTwentyFiles();

    expect(await screen.findByText('Checking the import')).toBeOnTheScreen();
  });

  test('replaces the progress with the preview', async () => {
    await chooseTwentyFiles();

    expect(await screen.findByText('20 files')).toBeOnTheScreen();
  });
});
