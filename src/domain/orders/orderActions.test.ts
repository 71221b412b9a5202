import { startPhonesWithOrder } from '../../../test/factories/testPhone';
import type { OrderStatus } from '../../types/order';
import type { Role } from '../../types/profile';
import { listOrderActions, type OrderAction, requiresSending } from './orderActions';
import { updateOrderFields } from './orderAggregate';

async function listActionsWithEntry(role: Role, status: OrderStatus) {
  const { [role]: phone, orderId } = await startPhonesWithOrder();
  await phone.addEntry(orderId);
  const actions = listOrderActions(updateOrderFields(phone.getOrder(orderId), { status }), role);
  return { ...actions, allActions: [...actions.footerActions, ...actions.menuActions] };
}

test.each<{ role: Role; status: OrderStatus; expected: OrderAction[] }>([
  { role: 'office', status: 'draft', expected: ['edit', 'handOut'] },
  { role: 'office', status: 'handed_out', expected: ['edit', 'handOut'] },
  { role: 'office', status: 'in_progress', expected: ['markDone', 'markInvoiced'] },
  { role: 'office', status: 'done', expected: ['markInvoiced'] },
  { role: 'office', status: 'invoiced', expected: ['archive'] },
  { role: 'office', status: 'archived', expected: ['unarchive'] },
  { role: 'employee', status: 'received', expected: ['markDone', 'addEntry'] },
  { role: 'employee', status: 'in_progress', expected: ['markDone', 'sendTimes'] },
  { role: 'employee', status: 'done', expected: ['sendTimes'] },
  { role: 'employee', status: 'archived', expected: ['unarchive'] },
])('puts $expected in the footer for $role and $status', async ({ role, status, expected }) => {
  expect((await listActionsWithEntry(role, status)).footerActions).toEqual(expected);
});

test.each<OrderStatus>(['received', 'in_progress', 'done', 'invoiced', 'archived'])(
  'offers the office every action of an employee when the status is %s',
  async status => {
    const office = await listActionsWithEntry('office', status);
    const employee = await listActionsWithEntry('employee', status);
    expect(office.allActions).toEqual(expect.arrayContaining(employee.allActions));
  },
);

test.each<OrderAction>(['edit', 'handOut', 'markInvoiced', 'duplicate'])(
  'does not offer %s to an employee',
  async action => {
    expect((await listActionsWithEntry('employee', 'done')).allActions).not.toContain(action);
  },
);

test.each<OrderStatus>(['invoiced', 'archived'])(
  'does not offer addEntry when the status is %s',
  async status => {
    expect((await listActionsWithEntry('office', status)).allActions).not.toContain('addEntry');
  },
);

test('offers sendTimes when everything is already sent', async () => {
  const { employee, orderId } = await startPhonesWithOrder();
  await employee.addEntry(orderId);
  await employee.sendTimes(orderId);
  const { footerActions } = listOrderActions(employee.getOrder(orderId), 'employee');
  expect(footerActions).toContain('sendTimes');
});

test('offers sendTimes when the only entry was deleted', async () => {
  const { employee, orderId } = await startPhonesWithOrder();
  await employee.deleteEntry(await employee.addEntry(orderId));
  const { footerActions } = listOrderActions(employee.getOrder(orderId), 'employee');
  expect(footerActions).toContain('sendTimes');
});

test('does not offer sendTimes when all entries were imported', async () => {
  const { office, employee, orderId } = await startPhonesWithOrder();
  await employee.addEntry(orderId);
  await office.importText(await employee.sendTimes(orderId));
  const { menuActions } = listOrderActions(office.getOrder(orderId), 'office');
  expect(menuActions).not.toContain('sendTimes');
});

test('requires sending for an imported order after a switch to the office role', async () => {
  const { employee, orderId } = await startPhonesWithOrder();
  expect(requiresSending(employee.getOrder(orderId).order, 'office')).toBe(true);
});

test('moves the secondary action to the menu when maxFooterCount is 1', async () => {
  const { employee, orderId } = await startPhonesWithOrder();
  expect(listOrderActions(employee.getOrder(orderId), 'employee', 1)).toEqual({
    footerActions: ['addEntry'],
    menuActions: expect.arrayContaining(['markDone']),
  });
});
