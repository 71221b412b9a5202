import { screen } from '@testing-library/react-native';
import { archiveOrder, markDone } from '../../../src/store/orders/orderThunks';
import { startOfficePhone, startPhonesWithOrder } from '../../factories/testPhone';
import { restartApp } from '../../renderApp';

async function renderOfficeWithThreeOrders() {
  const office = await startOfficePhone();
  await office.createOrder({
    title: 'Boiler',
    customerName: 'Harbour Café',
    dueDate: '2027-01-11',
  });
  const doneOrderId = await office.createOrder({ title: 'Roof' });
  await office.addEntry(doneOrderId);
  await office.dispatch(markDone(doneOrderId));
  await office.dispatch(archiveOrder(await office.createOrder({ title: 'Garage' })));
  return restartApp(office);
}

function listTitles() {
  return screen.queryAllByText(/^(Boiler|Roof|Garage)$/).map(title => title.props.children);
}

test('lists open orders first and no archived ones', async () => {
  await renderOfficeWithThreeOrders();
  expect(listTitles()).toEqual(['Boiler', 'Roof']);
});

test('lists archived orders under their chip', async () => {
  const { user } = await renderOfficeWithThreeOrders();
  await user.press(screen.getByRole('button', { name: 'Archived 1' }));
  expect(listTitles()).toEqual(['Garage']);
});

test('finds an order by several words, ignoring case and accents', async () => {
  const { user } = await renderOfficeWithThreeOrders();
  await user.paste(screen.getByRole('searchbox'), 'CAFE boil');
  expect(listTitles()).toEqual(['Boiler']);
});

test('leads to the archive when only an archived order matches', async () => {
  const { user } = await renderOfficeWithThreeOrders();
  await user.paste(screen.getByRole('searchbox'), 'garage');
  await user.press(screen.getByRole('button', { name: 'Show archived orders' }));
  expect(listTitles()).toEqual(['Garage']);
});

test('marks only the open order as overdue', async () => {
  await renderOfficeWithThreeOrders();
  expect(screen.getByRole('button', { name: /overdue/ })).toHaveAccessibleName(/Boiler.*2 days/);
});

test('lists the done orders when Ready to invoice is pressed', async () => {
  const { user } = await renderOfficeWithThreeOrders();
  await user.press(screen.getByRole('button', { name: 'Ready to invoice · 1 order, 4:00 h' }));
  expect(listTitles()).toEqual(['Roof']);
});

async function renderEmployeeWithEntries() {
  const { employee, orderId } = await startPhonesWithOrder();
  const operationId = employee.getOperationId(orderId, 'Strip out');
  await employee.addEntry(orderId, { date: '2027-01-10' });
  await employee.addEntry(orderId, { date: '2027-01-11' });
  await employee.addEntry(orderId, {
    date: '2027-01-13',
    start: '06:00',
    end: '07:30',
    operationId,
  });
  return { ...(await restartApp(employee)), operationId };
}

test('shows an employee the hours of today and of this week', async () => {
  await renderEmployeeWithEntries();
  expect(screen.getByText('1:30 h')).toBeOnTheScreen();
  expect(screen.getByText('5:30 h')).toBeOnTheScreen();
});

test('continues the last operation with one tap', async () => {
  const { user, getData, operationId } = await renderEmployeeWithEntries();
  await user.press(screen.getByRole('button', { name: /^Continue Strip out/ }));
  expect(getData().timer).toMatchObject({ operationId });
});

test('opens Send times from the count of unsent entries', async () => {
  const { user } = await renderEmployeeWithEntries();
  await user.press(screen.getByRole('button', { name: '3 entries not sent yet' }));
  expect(await screen.findByRole('heading', { name: 'Send times' })).toBeOnTheScreen();
});

test('offers an employee no way to create an order in the + menu', async () => {
  const { user } = await renderEmployeeWithEntries();
  await user.press(screen.getByRole('button', { name: 'Add or import' }));
  expect(screen.getByText('Scan code')).toBeOnTheScreen();
  expect(screen.queryByText('Create order')).toBeNull();
});
