import { markInvoiced } from '../../src/store/orders/orderThunks';
import { startEmployeePhone, startPhonesWithOrder } from './testPhone';
import { unwrap } from './unwrap';

/** The office invoiced 20:00 h, and then imported 2:30 h more. */
export async function startOfficeWithLateTimes() {
  const { office, employee, orderId } = await startPhonesWithOrder();
  await employee.addEntry(orderId, { date: '2027-01-11', manualMinutes: '20:00' });
  await office.importText(await employee.sendTimes(orderId));
  unwrap(await office.dispatch(markInvoiced(orderId)));
  await employee.addEntry(orderId, { start: '08:00', end: '10:30' });
  await office.importText(await employee.sendTimes(orderId));
  return { office, orderId };
}

/** The office imported 08:00–12:00 and 11:00–13:00, which Alex recorded on two phones. */
export async function startOfficeWithOverlap() {
  const { office, employee, orderId } = await startPhonesWithOrder();
  const secondPhone = await startEmployeePhone();
  await secondPhone.importText(await office.handOut(orderId));
  await employee.addEntry(orderId);
  await secondPhone.addEntry(orderId, { start: '11:00', end: '13:00' });
  await office.importText(await employee.sendTimes(orderId));
  await office.importText(await secondPhone.sendTimes(orderId));
  return { office, orderId };
}
