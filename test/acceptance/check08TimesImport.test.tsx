import { screen } from '@testing-library/react-native';
import { startPhonesWithOrder } from '../factories/testPhone';
import { pressControl } from '../pressControl';
import { openApp, openAppAtScan } from '../screens/transfer/transferApp';

async function importMailedTimes() {
  const phones = await startPhonesWithOrder();
  await phones.employee.addEntry(phones.orderId, { start: '08:00', end: '12:00' });
  await phones.employee.addEntry(phones.orderId, { start: '13:00', end: '15:00' });
  const employee = await openApp(phones.employee);
  await employee.openSendTimes();
  await pressControl('Send e-mail');
  const attachment = employee.services.mailer.getLastAttachment('.whorder');

  const office = await openAppAtScan(phones.office);
  await office.chooseFiles(attachment);
  await pressControl('Import');
  return { office, attachment, orderId: phones.orderId };
}

test('adds the entries when the office imports the file for the first time', async () => {
  const { office, orderId } = await importMailedTimes();

  expect(screen.getByText('2 added, 0 already present')).toBeOnTheScreen();
  expect(office.getOrder(orderId).entries).toHaveLength(2);
});

test('reports "0 added, 2 already present" when the office imports it again', async () => {
  const { office, attachment, orderId } = await importMailedTimes();
  await pressControl('Done');
  await pressControl('Back');
  await office.openScan();

  await office.chooseFiles(attachment);
  await pressControl('Import');

  expect(screen.getByText('0 added, 2 already present')).toBeOnTheScreen();
  expect(office.getOrder(orderId).entries).toHaveLength(2);
});
