import { buildOperationInput, buildOrderFormValues } from '../../../test/factories/formValues';
import {
  startOfficePhone,
  startPhonesWithOrder,
  type TestPhone,
} from '../../../test/factories/testPhone';
import { deleteOrder, updateOrder } from '../../store/orders/orderThunks';
import { updateSettings } from '../../store/profile/profileThunks';
import { toOrderFormValues } from './orderForm';

function renameOrder(office: TestPhone, orderId: string, title: string) {
  const values = toOrderFormValues(office.getOrder(orderId).order);
  return office.dispatch(updateOrder(orderId, { ...values, title }));
}

test('numbers an order from the prefix and counter in Settings', async () => {
  const office = await startOfficePhone({ orderNumberPrefix: 'A27-', nextOrderNumber: 12 });
  expect(office.getOrder(await office.createOrder()).order.number).toBe('A27-0012');
});

test('does not reuse the number of a deleted order', async () => {
  const office = await startOfficePhone();
  await office.dispatch(deleteOrder(await office.createOrder()));
  expect(office.getOrder(await office.createOrder()).order.number).toBe('WO-0002');
});

test('skips a number that an imported order has', async () => {
  const { employee } = await startPhonesWithOrder();
  expect(employee.getOrder(await employee.createOrder()).order.number).toBe('WO-0002');
});

test('refuses to lower the counter', async () => {
  const office = await startOfficePhone({ nextOrderNumber: 12 });
  expect(await office.dispatch(updateSettings({ nextOrderNumber: 11 }))).toMatchObject({
    error: { code: 'nextOrderNumberTooLow' },
  });
});

test('sets a handed-out order back to draft on saving', async () => {
  const { office, orderId } = await startPhonesWithOrder();
  await office.dispatch(updateOrder(orderId, buildOrderFormValues()));
  expect(office.getOrder(orderId).order.status).toBe('draft');
});

test('leaves a handed-out order as it is when no value changes', async () => {
  const { office, orderId } = await startPhonesWithOrder();
  const { order } = office.getOrder(orderId);
  office.services.clock.advanceMinutes(5);
  await renameOrder(office, orderId, ` ${order.title} `);
  expect(office.getOrder(orderId).order).toEqual(order);
});

test('reports an outdated hand-out when a handed-out order changes', async () => {
  const { office, orderId } = await startPhonesWithOrder();
  expect(await renameOrder(office, orderId, 'Guest bathroom')).toMatchObject({
    value: { isHandOutOutdated: true },
  });
});

test('reports no outdated hand-out when the office works on an unassigned order', async () => {
  const office = await startOfficePhone();
  const orderId = await office.createOrder({ assigneeName: '' });
  await office.addEntry(orderId);
  expect(await renameOrder(office, orderId, 'Guest bathroom')).toMatchObject({
    value: { isHandOutOutdated: false },
  });
});

test('keeps the status of an order in progress on saving', async () => {
  const { office, orderId } = await startPhonesWithOrder();
  await office.addEntry(orderId);
  const operations = [...office.getOrder(orderId).order.operations];
  await office.dispatch(updateOrder(orderId, buildOrderFormValues({ operations })));
  expect(office.getOrder(orderId).order.status).toBe('in_progress');
});

test('refuses to remove an operation that has entries', async () => {
  const { office, orderId } = await startPhonesWithOrder();
  await office.addEntry(orderId);
  const values = buildOrderFormValues({ operations: [buildOperationInput()] });
  expect(await office.dispatch(updateOrder(orderId, values))).toMatchObject({
    error: { code: 'operationHasEntries', params: { name: 'Tiling' } },
  });
});

test('lists open orders by due date, and those without one last', async () => {
  const office = await startOfficePhone();
  await office.createOrder({ dueDate: '2027-02-01' });
  await office.createOrder({ dueDate: null });
  await office.createOrder({ dueDate: '2027-01-20' });
  const dueDates = office.getData().orders.map(({ order }) => order.dueDate);
  expect(dueDates).toEqual(['2027-01-20', '2027-02-01', null]);
});
