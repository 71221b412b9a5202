import { markInvoiced } from '../../src/store/orders/orderThunks';
import { startPhonesWithOrder } from './testPhone';
import { unwrap } from './unwrap';

/**
 * An office that invoiced 8:00 h of Tiling with 5 kg of Grout on 2027-01-12. The employee then
 * corrected the hours to 6:00, and added 0:30 h of Fit fixtures with 2 kg of Grout on 2027-01-11.
 */
export async function startOfficeWithAdjustment() {
  const { office, employee, orderId } = await startPhonesWithOrder();
  const entry = await employee.addEntry(orderId, {
    start: '08:00',
    end: '16:00',
    materials: [{ name: 'Grout', quantity: 5, unit: 'kg' }],
  });
  await office.importText(await employee.sendTimes(orderId));
  unwrap(await office.dispatch(markInvoiced(orderId)));
  await employee.editEntry(entry, { end: '14:00' });
  await employee.addEntry(orderId, {
    operationId: employee.getOperationId(orderId, 'Fit fixtures'),
    date: '2027-01-11',
    manualMinutes: '0:30',
    materials: [{ name: 'Grout', quantity: 2, unit: 'kg' }],
  });
  await office.importText(await employee.sendTimes(orderId));
  return { office, orderId };
}
