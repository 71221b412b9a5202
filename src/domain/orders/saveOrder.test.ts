import { buildOperationInput, buildOrderFormValues } from '../../../test/factories/formValues';
import { startOfficePhone, startPhonesWithOrder } from '../../../test/factories/testPhone';
import { deleteOrder, updateOrder } from '../../store/orders/orderThunks';
import { updateSettings } from '../../store/profile/profileThunks';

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
