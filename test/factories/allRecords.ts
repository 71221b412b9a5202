import { archiveOrder, markDone, markInvoiced } from '../../src/store/orders/orderThunks';
import { addReminder } from './reminders';
import { signOrder } from './signatures';
import { startEmployeePhone, startOfficePhone, type TestPhone } from './testPhone';
import { unwrap } from './unwrap';

/**
 * An office with every kind of record. WO-0001 has an invoiced entry of 8:00 h, its adjustment of
 * −2:00 h, a remembered deletion, a signature and a reminder. WO-0002 is archived with 1:30 h.
 */
export async function startOfficeWithAllRecords(): Promise<TestPhone> {
  const office = await startOfficePhone({ businessName: 'Weiß & Söhne', roundingMin: 15 });
  const employee = await startEmployeePhone();
  const orderId = await office.createOrder({
    customerPhone: '+49 30 123456',
    notes: 'Key\nat no. 12',
  });
  await employee.importText(await office.handOut(orderId));

  const grout = { name: 'Grout', quantity: 2.5, unit: 'kg' };
  const entry = await employee.addEntry(orderId, { end: '16:00', note: 'Öl', materials: [grout] });
  await employee.deleteEntry(await employee.addEntry(orderId, { manualMinutes: '1:00' }));
  await signOrder(employee, orderId, { path: 'M10 20L300 150' });
  unwrap(await employee.dispatch(markDone(orderId)));
  await office.importText(await employee.sendTimes(orderId));
  unwrap(await office.dispatch(markInvoiced(orderId)));
  await employee.editEntry(entry, { end: '14:00', materials: [{ ...grout, quantity: 1 }] });
  await office.importText(await employee.sendTimes(orderId));
  await addReminder(office, { repeat: 'weekdays', orderId });

  const archivedId = await office.createOrder({ title: 'Gutter repair' });
  await office.addEntry(archivedId, { manualMinutes: '1:30' });
  unwrap(await office.dispatch(markDone(archivedId)));
  unwrap(await office.dispatch(archiveOrder(archivedId)));
  return office;
}
