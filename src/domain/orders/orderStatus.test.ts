import { startPhonesWithOrder } from '../../../test/factories/testPhone';
import {
  archiveOrder,
  deleteOrder,
  markDone,
  markInvoiced,
  unarchiveOrder,
} from '../../store/orders/orderThunks';
import { startTimer } from '../../store/timer/timerThunks';

test('keeps a later status when the order is handed out again', async () => {
  const { office, orderId } = await startPhonesWithOrder();
  await office.addEntry(orderId);
  await office.handOut(orderId);
  expect(office.getOrder(orderId).order.status).toBe('in_progress');
});

test('clears Mark done when a new entry is recorded', async () => {
  const { employee, orderId } = await startPhonesWithOrder();
  await employee.dispatch(markDone(orderId));
  await employee.addEntry(orderId);
  expect(employee.getOrder(orderId).order).toMatchObject({
    status: 'in_progress',
    completion: null,
  });
});

test('restores an archived order to the status that it had', async () => {
  const { office, orderId } = await startPhonesWithOrder();
  await office.dispatch(archiveOrder(orderId));
  await office.dispatch(unarchiveOrder(orderId));
  expect(office.getOrder(orderId).order.status).toBe('handed_out');
});

test('refuses an entry on an archived order', async () => {
  const { office, orderId } = await startPhonesWithOrder();
  await office.dispatch(archiveOrder(orderId));
  expect(await office.tryAddEntry(orderId)).toHaveProperty('error.code', 'orderClosed');
});

test.each([
  ['Mark done', markDone],
  ['Mark invoiced', markInvoiced],
  ['Archive', archiveOrder],
  ['Delete', deleteOrder],
])('refuses %s while the order’s timer runs', async (_name, changeOrder) => {
  const { office, orderId } = await startPhonesWithOrder();
  await office.dispatch(startTimer({ orderId, operationId: office.getOperationId(orderId) }));
  expect(await office.dispatch(changeOrder(orderId))).toHaveProperty('error.code', 'orderHasTimer');
});
