import { act, screen } from '@testing-library/react-native';
import type { OrderFormValues } from '../../../src/domain/orders/orderSchemas';
import { deleteOrder } from '../../../src/store/orders/orderThunks';
import { buildOperationInput } from '../../factories/formValues';
import { startOfficeWithLateTimes } from '../../factories/importedTimes';
import { signOrder } from '../../factories/signatures';
import { startOfficePhone, startPhonesWithOrder } from '../../factories/testPhone';
import { pressControl } from '../../pressControl';
import { openOrder } from './openOrder';

async function openNewOrder(values: Partial<OrderFormValues> = {}) {
  const office = await startOfficePhone();
  const orderId = await office.createOrder(values);
  return { ...(await openOrder(office)), orderId };
}

test.each([
  { name: 'status', text: 'Draft' },
  { name: 'title', text: 'Bathroom renovation' },
  { name: 'customer', text: 'Miller family' },
  { name: 'due date', text: 'Due Fri 15 Jan' },
  { name: 'assignee', text: 'Assigned to Alex' },
  { name: 'notes', text: 'Key under the mat' },
])('shows the $name in the header', async ({ text }) => {
  await openNewOrder({ notes: 'Key under the mat' });

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('counts the days when the order is overdue', async () => {
  await openNewOrder({ dueDate: '2027-01-11' });

  expect(screen.getByText('Due Mon 11 Jan\n2 days overdue')).toBeOnTheScreen();
});

test('opens the dialer with the customer’s number', async () => {
  const { services } = await openNewOrder({ customerPhone: '020 7946 0958' });

  await pressControl('Call Miller family');

  expect(services.systemLinks.openedLinks).toEqual([
    { app: 'dialer', phoneNumber: '020 7946 0958' },
  ]);
});

test('opens the map app with the site address', async () => {
  const { user, services } = await openNewOrder();

  await user.press(screen.getByRole('link', { name: 'Show 14 Linden Road on the map' }));

  expect(services.systemLinks.openedLinks).toEqual([{ app: 'map', address: '14 Linden Road' }]);
});

test('says so when the phone has no map app', async () => {
  const { user, services } = await openNewOrder();
  services.systemLinks.setFailing(true);

  await user.press(screen.getByRole('link', { name: /14 Linden Road/ }));

  expect(screen.getByText('No app on this phone can show maps')).toBeOnTheScreen();
});

test('shows all lines of long notes after Show more', async () => {
  const notes = 'Sign in at the gate.\n'.repeat(10).trim();
  await openNewOrder({ notes });

  await pressControl('Show more');

  expect(screen.getByText(notes)).not.toHaveProp('numberOfLines', 3);
});

test('shows an operation’s description', async () => {
  await openNewOrder({ operations: [buildOperationInput({ description: 'Walls up to 2 m' })] });

  expect(screen.getByText('Walls up to 2 m')).toBeOnTheScreen();
});

test('shows recorded against planned hours for the operation and the order', async () => {
  const { employee, orderId } = await startPhonesWithOrder();
  await employee.addEntry(orderId);

  await openOrder(employee);

  expect(screen.getByText('4:00 of 12:00 h')).toBeOnTheScreen();
  expect(screen.getByText('4:00 of 22:00 h')).toBeOnTheScreen();
});

test('flags an operation that is over plan', async () => {
  const { employee, orderId } = await startPhonesWithOrder();
  await employee.addEntry(orderId, { manualMinutes: '12:01' });

  await openOrder(employee);

  expect(screen.getByRole('progressbar', { name: 'Tiling is over plan' })).toBeOnTheScreen();
});

test('shows no progress bar for an operation without planned hours', async () => {
  await openNewOrder({ operations: [buildOperationInput()] });

  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('splits the hours when the order is partly invoiced', async () => {
  await openOrder((await startOfficeWithLateTimes()).office);

  expect(screen.getByText('20:00 h invoiced, 2:30 h not invoiced')).toBeOnTheScreen();
});

test('sums materials by name and unit', async () => {
  const { employee, orderId } = await startPhonesWithOrder();
  const grout = { name: 'Grout', quantity: 2.5, unit: 'kg' };
  await employee.addEntry(orderId, { materials: [grout, { ...grout, unit: 'bags' }] });
  await employee.addEntry(orderId, {
    manualMinutes: '1',
    materials: [{ ...grout, name: 'grout' }],
  });

  await openOrder(employee);

  expect(screen.getByText('5 kg')).toBeOnTheScreen();
  expect(screen.getByText('2.5 bags')).toBeOnTheScreen();
});

test('shows the sixth material after Show all', async () => {
  const { employee, orderId } = await startPhonesWithOrder();
  const names = ['Tiles', 'Grout', 'Primer', 'Spacers', 'Trim', 'Silicone'];
  await employee.addEntry(orderId, {
    materials: names.map(name => ({ name, quantity: 1, unit: '' })),
  });
  await openOrder(employee);

  await pressControl('Show all 6');

  expect(screen.getByText('Silicone')).toBeOnTheScreen();
});

test('shows who signed the order', async () => {
  const { employee, orderId } = await startPhonesWithOrder();
  await employee.addEntry(orderId);
  await signOrder(employee, orderId);

  await openOrder(employee);

  expect(screen.getByLabelText('Signature of Kim Miller')).toBeOnTheScreen();
});

test('says so when the order no longer exists', async () => {
  const { dispatch, orderId } = await openNewOrder();

  await act(() => dispatch(deleteOrder(orderId)));

  expect(screen.getByText('This order no longer exists')).toBeOnTheScreen();
});
