import { startPhonesWithOrder } from '../../../test/factories/testPhone';
import { markInvoiced, undoInvoicing } from '../../store/orders/orderThunks';

async function startWithInvoicedEntry() {
  const { office, employee, orderId } = await startPhonesWithOrder();
  const entry = await office.addEntry(orderId);
  await office.dispatch(markInvoiced(orderId));
  return { office, employee, orderId, entry };
}

test('refuses Mark invoiced for a handed-out order', async () => {
  const { office, orderId } = await startPhonesWithOrder();
  expect(await office.dispatch(markInvoiced(orderId))).toMatchObject({
    error: { code: 'statusChangeNotAllowed' },
  });
});

test('refuses to edit an invoiced entry', async () => {
  const { office, entry } = await startWithInvoicedEntry();
  expect(await office.tryEditEntry(entry, { end: '11:00' })).toMatchObject({
    error: { code: 'entryReadOnly' },
  });
});

test('refuses to delete an invoiced entry', async () => {
  const { office, entry } = await startWithInvoicedEntry();
  await expect(office.deleteEntry(entry)).rejects.toThrow('entryReadOnly');
});

test('restores the status and the uninvoiced hours on undo', async () => {
  const { office, orderId } = await startWithInvoicedEntry();
  await office.dispatch(undoInvoicing(orderId));
  expect(office.getOrder(orderId)).toMatchObject({
    order: { status: 'in_progress' },
    summary: { uninvoicedMinutes: 240 },
  });
});

test('undoes only the last of two invoicings at the same instant', async () => {
  const { office, employee, orderId } = await startWithInvoicedEntry();
  await employee.addEntry(orderId, { manualMinutes: '2:30' });
  await office.importText(await employee.sendTimes(orderId));
  await office.dispatch(markInvoiced(orderId));
  await office.dispatch(undoInvoicing(orderId));
  expect(office.getOrder(orderId).summary.uninvoicedMinutes).toBe(150);
});
