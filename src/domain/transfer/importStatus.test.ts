import { startPhonesWithOrder } from '../../../test/factories/testPhone';
import { archiveOrder, markDone, markInvoiced } from '../../store/orders/orderThunks';

async function startWithDoneMail() {
  const { office, employee, orderId } = await startPhonesWithOrder();
  const entry = await employee.addEntry(orderId);
  await employee.dispatch(markDone(orderId));
  const doneMail = await employee.sendTimes(orderId);
  const getStatus = () => office.getOrder(orderId).order.status;
  return { office, employee, orderId, entry, doneMail, getStatus };
}

test('turns the order done when the only employee has finished', async () => {
  const { office, doneMail, getStatus } = await startWithDoneMail();
  await office.importText(doneMail);
  expect(getStatus()).toBe('done');
});

test('only says who has finished when somebody else has entries', async () => {
  const { office, orderId, doneMail } = await startWithDoneMail();
  await office.addEntry(orderId, { employeeName: 'Sam' });
  expect(await office.importText(doneMail)).toMatchObject({
    senderName: 'Alex',
    hasSenderFinished: true,
    aggregate: { order: { status: 'in_progress' } },
  });
});

test('keeps the order invoiced when the last mail is imported again', async () => {
  const { office, orderId, doneMail, getStatus } = await startWithDoneMail();
  await office.importText(doneMail);
  await office.dispatch(markInvoiced(orderId));
  await office.importText(doneMail);
  expect(getStatus()).toBe('invoiced');
});

test.each([
  ['invoiced', markInvoiced],
  ['archived', archiveOrder],
])('reopens an %s order for late times', async (_status, closeOrder) => {
  const { office, employee, orderId, doneMail } = await startWithDoneMail();
  await office.importText(doneMail);
  await office.dispatch(closeOrder(orderId));
  await employee.addEntry(orderId, { manualMinutes: '2:30' });
  expect(await office.importText(await employee.sendTimes(orderId))).toMatchObject({
    isReopened: true,
    aggregate: { order: { status: 'in_progress' } },
  });
});

test('keeps a reopened order in progress when the done mail is imported again', async () => {
  const { office, employee, orderId, doneMail, getStatus } = await startWithDoneMail();
  await office.importText(doneMail);
  await employee.addEntry(orderId, { manualMinutes: '2:30' });
  await office.importText(await employee.sendTimes(orderId));
  await office.importText(doneMail);
  expect(getStatus()).toBe('in_progress');
});

test('ignores a late done mail when the employee has worked since', async () => {
  const { office, employee, orderId, doneMail, getStatus } = await startWithDoneMail();
  await employee.addEntry(orderId, { date: '2027-01-14' });
  await office.importText(await employee.sendTimes(orderId));
  await office.importText(doneMail);
  expect(getStatus()).toBe('in_progress');
});

test('keeps the order done when a correction arrives before invoicing', async () => {
  const { office, employee, orderId, entry, doneMail, getStatus } = await startWithDoneMail();
  await office.importText(doneMail);
  await employee.editEntry(entry, { end: '11:00' });
  await office.importText(await employee.sendTimes(orderId));
  expect(getStatus()).toBe('done');
});
