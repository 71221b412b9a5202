import { screen } from '@testing-library/react-native';
import { LIMITS } from '../../../src/constants/limits';
import { startEmployeePhone, startOfficePhone } from '../../factories/testPhone';
import { pressControl } from '../../pressControl';
import { openApp, openAppAtScan } from './transferApp';

/** The employee has one unsent hour on each order, and one more order without entries. */
async function openSendAll(orderCount: number) {
  const office = await startOfficePhone();
  const employee = await startEmployeePhone();
  await employee.importText(await office.handOut(await office.createOrder()));
  for (let index = 0; index < orderCount; index += 1) {
    const orderId = await office.createOrder();
    await employee.importText(await office.handOut(orderId));
    await employee.addEntry(orderId, { manualMinutes: '1:00' });
  }
  const app = await openApp(employee);
  await pressControl(/entries not sent yet/);
  const listTimesFiles = () =>
    app.services.mailer.getLastDraft().attachments.filter(({ name }) => name.endsWith('.whorder'));
  return { ...app, office, listTimesFiles };
}

test('attaches one times file for each order with unsent changes', async () => {
  const app = await openSendAll(2);

  await pressControl('Send e-mail');

  expect(
    app
      .listTimesFiles()
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['WO-0002-times-Alex.whorder', 'WO-0003-times-Alex.whorder']);
});

test('marks the entries of all orders as sent after Yes', async () => {
  const app = await openSendAll(2);
  await pressControl('Send e-mail');

  await pressControl('Yes');

  expect(app.getData().orders.map(({ summary }) => summary.unsentChangeCount)).toEqual([0, 0, 0]);
});

test('gives the office one result for all files of the mail', async () => {
  const app = await openSendAll(2);
  await pressControl('Send e-mail');
  const office = await openAppAtScan(app.office);

  await office.chooseFiles(...app.listTimesFiles());
  await pressControl('Import');

  expect(screen.getByText('2 added, 0 already present')).toBeOnTheScreen();
});

test('offers no code for several orders', async () => {
  await openSendAll(2);

  expect(screen.queryByRole('button', { name: 'Show code' })).toBeNull();
});

describe('with two orders more than one mail holds', () => {
  const ORDER_COUNT = LIMITS.maxTransferFileCount + 2;

  test('says how many follow in the next mail', async () => {
    await openSendAll(ORDER_COUNT);

    expect(screen.getByText(/2 more follow in the next mail/)).toBeOnTheScreen();
  });

  test('attaches as many times files as the office can choose at once', async () => {
    const app = await openSendAll(ORDER_COUNT);

    await pressControl('Send e-mail');

    expect(app.listTimesFiles()).toHaveLength(LIMITS.maxTransferFileCount);
  });

  test('offers the remaining orders after Yes', async () => {
    await openSendAll(ORDER_COUNT);
    await pressControl('Send e-mail');

    await pressControl('Yes');

    expect(screen.getByText('2 orders · 2 entries not sent yet')).toBeOnTheScreen();
  });
});
